import type { PlantType } from '@sunsill/core';

import { drawMonstera } from './monstera';
import type { PlantDrawing } from './plantDrawing';

export const ILLUSTRATION_IDS = ['monstera'] as const;
export type IllustrationId = (typeof ILLUSTRATION_IDS)[number];

export const DEFAULT_ILLUSTRATION_ID: IllustrationId = 'monstera';

interface Illustration {
  plantType: PlantType;
  draw: () => PlantDrawing;
}

export const ILLUSTRATIONS: Record<IllustrationId, Illustration> = {
  monstera: { plantType: 'other', draw: drawMonstera },
};
