import type { PlantType } from '@sunsill/core';

import {
  DEFAULT_ILLUSTRATION_ID,
  ILLUSTRATION_IDS,
  ILLUSTRATIONS,
  type IllustrationId,
} from './plants/illustrations';

interface PlantIdentity {
  scientificName?: string | null;
  plantType: PlantType;
}

export function suggestIllustrationId({ plantType }: PlantIdentity): IllustrationId {
  return (
    ILLUSTRATION_IDS.find(id => ILLUSTRATIONS[id].plantType === plantType) ??
    DEFAULT_ILLUSTRATION_ID
  );
}
