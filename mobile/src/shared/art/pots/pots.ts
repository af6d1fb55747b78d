import { drawTerracottaPot } from './clayPots';
import type { PotDrawing } from './potDrawing';

export const POT_IDS = ['terracotta'] as const;
export type PotId = (typeof POT_IDS)[number];

export const DEFAULT_POT_ID: PotId = 'terracotta';

export const POTS: Record<PotId, () => PotDrawing> = {
  terracotta: drawTerracottaPot,
};
