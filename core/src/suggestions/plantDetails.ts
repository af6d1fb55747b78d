import type { PlantType } from '../plant';
import { type Plant, plantSchema, SUGGESTED_FIELDS } from '../records';
import { deriveProfile, type PlantIdentity, type SpeciesProfile } from './speciesProfile';

export type SuggestedField = (typeof SUGGESTED_FIELDS)[number];
export type SuggestedValues = Pick<Plant, SuggestedField>;

/** A plant's species together with every field that follows from it. */
export type PlantDetails = PlantIdentity & SuggestedValues & Pick<Plant, 'overriddenFields'>;

/** The suggestions that depend on the app's drawings and translations. */
export interface SuggestionSources {
  suggestIllustrationId(profile: SpeciesProfile): string;
  getFallbackNickname(plantType: PlantType): string;
}

function suggestValues(profile: SpeciesProfile, sources: SuggestionSources): SuggestedValues {
  const { plantType, light, watering, petSafe } = profile;
  // A typed species name can be longer than a nickname may be.
  const nickname =
    plantSchema.shape.nickname.safeParse(profile.commonName).data ??
    sources.getFallbackNickname(plantType);
  const illustrationId = sources.suggestIllustrationId(profile);
  return { nickname, plantType, light, watering, petSafe, illustrationId };
}

export function getSuggestedValues(
  details: PlantDetails,
  sources: SuggestionSources,
): SuggestedValues {
  return suggestValues(deriveProfile(details), sources);
}

export function prefillDetails(profile: SpeciesProfile, sources: SuggestionSources): PlantDetails {
  return { ...profile, ...suggestValues(profile, sources), overriddenFields: [] };
}

/** Refreshes the suggested values from `profile` and keeps the overridden ones. */
export function changeSpecies<Details extends PlantDetails>(
  details: Details,
  profile: SpeciesProfile,
  sources: SuggestionSources,
): Details {
  // Without a species, the profile's plant type is itself the user's latest choice.
  const overriddenFields = details.overriddenFields.filter(
    field => field !== 'plantType' || profile.speciesId !== null,
  );
  const overrides = Object.fromEntries(overriddenFields.map(field => [field, details[field]]));
  return { ...details, ...prefillDetails(profile, sources), ...overrides, overriddenFields };
}

/** Sets `field` as the user's own value. Setting the suggested value removes the override. */
export function setSuggestedField<Details extends PlantDetails, Field extends SuggestedField>(
  details: Details,
  field: Field,
  value: SuggestedValues[Field],
  sources: SuggestionSources,
): Details {
  const edited = { ...details, [field]: value };
  if (field === 'plantType' && details.speciesId === null) {
    return changeSpecies(details, deriveProfile(edited), sources);
  }

  const isOverride = value !== getSuggestedValues(details, sources)[field];
  const overriddenFields = SUGGESTED_FIELDS.filter(candidate =>
    candidate === field ? isOverride : details.overriddenFields.includes(candidate),
  );
  return { ...edited, overriddenFields };
}
