import { type PlantDraft, prefillDetails, type SpeciesProfile } from '@sunsill/core';

import { DEFAULT_POT_ID, POT_IDS } from '../../shared/art';
import type { PlantFormValues } from './plantForm.schema';
import { SUGGESTION_SOURCES } from './suggestionSources';

export function createFormValues(plant: PlantDraft, collectionIds: string[]): PlantFormValues {
  return { plant, collectionIds, waterIntervalDays: null, lastWateredOn: null };
}

export function createNewPlantValues(
  profile: SpeciesProfile,
  photoFileName: string | null = null,
  plantCount = 0,
): PlantFormValues {
  const plant: PlantDraft = {
    ...prefillDetails(profile, SUGGESTION_SOURCES),
    roomId: null,
    origin: 'unknown',
    acquiredOn: null,
    // Cycles through the pots, so that a shelf of defaults is varied.
    potId: POT_IDS[plantCount % POT_IDS.length] ?? DEFAULT_POT_ID,
    displayMode: 'illustration',
    photoFileName,
  };
  return createFormValues(plant, []);
}
