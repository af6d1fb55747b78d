import { findSpeciesById, getPlantTypeCare, type Species } from '../catalog';
import type { Suggestion } from '../identification';
import type { CareBasics, PetSafety, PlantType } from '../plant';
import type { Plant } from '../records';

/** The fields of a plant that say which species it is and how certain that is. */
export const IDENTITY_FIELDS = [
  'speciesId',
  'scientificName',
  'commonName',
  'isPhotoMatch',
  'toxicLookalikeId',
] as const;
export type PlantIdentity = Pick<Plant, (typeof IDENTITY_FIELDS)[number]>;

/** A species or plant type that the user selected, with the values that it suggests. */
export type SpeciesProfile = PlantIdentity & CareBasics & { plantType: PlantType };

export function findPlantSpecies({ speciesId }: Pick<Plant, 'speciesId'>): Species | undefined {
  return speciesId === null ? undefined : findSpeciesById(speciesId);
}

function suggestPetSafety(petSafe: PetSafety, toxicLookalikeId: string | null): PetSafety {
  return petSafe === 'safe' && toxicLookalikeId !== null ? 'unknown' : petSafe;
}

function suggestCare(care: CareBasics, toxicLookalikeId: string | null): CareBasics {
  const { light, watering, petSafe } = care;
  return { light, watering, petSafe: suggestPetSafety(petSafe, toxicLookalikeId) };
}

export function createCatalogProfile(species: Species): SpeciesProfile {
  return {
    speciesId: species.speciesId,
    scientificName: species.scientificName,
    commonName: species.commonNames[0],
    isPhotoMatch: false,
    toxicLookalikeId: null,
    plantType: species.plantType,
    ...suggestCare(species, null),
  };
}

/** Takes names and care from `suggestion`, because the server's catalog can be the newer one. */
export function createPhotoProfile(
  suggestion: Suggestion,
  toxicLookalikeId: string | null,
): SpeciesProfile {
  return {
    speciesId: suggestion.speciesId,
    scientificName: suggestion.scientificName,
    commonName: suggestion.commonName,
    isPhotoMatch: true,
    toxicLookalikeId: suggestion.petSafe === 'toxic' ? null : toxicLookalikeId,
    plantType: findPlantSpecies(suggestion)?.plantType ?? 'other',
    ...suggestCare(suggestion, toxicLookalikeId),
  };
}

/** `commonName` is a name outside the catalog. Nothing is inferred from it. */
export function createTypeProfile(
  plantType: PlantType,
  commonName: string | null = null,
): SpeciesProfile {
  return {
    speciesId: null,
    scientificName: null,
    commonName,
    isPhotoMatch: false,
    toxicLookalikeId: null,
    plantType,
    ...getPlantTypeCare(plantType),
  };
}

/** Returns the profile of `plant`'s species, without the user's overrides. */
export function deriveProfile(plant: SpeciesProfile): SpeciesProfile {
  const { speciesId, scientificName, commonName, isPhotoMatch, toxicLookalikeId } = plant;
  const source = findPlantSpecies(plant) ?? createTypeProfile(plant.plantType);
  return {
    speciesId,
    scientificName,
    commonName,
    isPhotoMatch,
    toxicLookalikeId,
    plantType: source.plantType,
    ...suggestCare(source, toxicLookalikeId),
  };
}
