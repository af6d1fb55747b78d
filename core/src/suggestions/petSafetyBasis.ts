import type { Plant } from '../records';
import { findPlantSpecies, type PlantIdentity } from './speciesProfile';

/** A plant record, a form's values or a `SpeciesProfile`. */
export type PetSafetySubject = PlantIdentity &
  Pick<Plant, 'petSafe'> &
  Partial<Pick<Plant, 'overriddenFields'>>;

/**
 * What a `petSafe` value rests on:
 * - `user`: the user set it.
 * - `photo_match`: it is `safe` only if the identification is right.
 * - `toxic_lookalike`: the species is safe, but the photo may show a toxic one.
 * - `species`: the species alone decides it.
 * - `no_species`: the plant has no catalog species.
 */
export type PetSafetyBasis = 'user' | 'photo_match' | 'toxic_lookalike' | 'species' | 'no_species';

export function getPetSafetyBasis(plant: PetSafetySubject): PetSafetyBasis {
  if (plant.overriddenFields?.includes('petSafe')) return 'user';
  if (plant.petSafe === 'safe' && plant.isPhotoMatch) return 'photo_match';
  if (plant.speciesId === null) return 'no_species';

  const isSafeWithheld = plant.petSafe === 'unknown' && findPlantSpecies(plant)?.petSafe === 'safe';
  return isSafeWithheld && plant.toxicLookalikeId !== null ? 'toxic_lookalike' : 'species';
}

/**
 * Returns the catalog's statement on the species. A warning is returned whatever `plant.petSafe`
 * is; a non-toxic listing only when the plant is marked `safe`.
 */
export function findPetSafetyAuthority(plant: PetSafetySubject): string | null {
  const species = findPlantSpecies(plant);
  if (!species || (species.petSafe === 'safe' && plant.petSafe !== 'safe')) return null;
  return species.petSafetyAuthority;
}
