import { type PlantDraft, prefillDetails, type SpeciesProfile } from '@sunsill/core';

import { DEFAULT_POT_ID } from '../../shared/art';
import type { PlantFormValues } from './plantForm.schema';
import { SUGGESTION_SOURCES } from './suggestionSources';

export function createFormValues(plant: PlantDraft, collectionIds: string[]): PlantFormValues {
  return { plant, collectionIds, waterIntervalDays: null, lastWateredOn: null };
}

export function createNewPlantValues(
  profile: SpeciesProfile,
  photoFileName: string | null = null,
): PlantFormValues {
  const plant: PlantDraft = {
    ...prefillDetails(profile, SUGGESTION_SOURCES),
    roomId: null,
    origin: 'unknown',
    acquiredOn: null,
    potId: DEFAULT_POT_ID,
    displayMode: 'illustration',
    photoFileName,
  };
  return createFormValues(plant, []);
}
