import { drawFacePot, drawRibbedPot, drawSpeckledPot, drawTerracottaPot } from './clayPots';
import { drawGlazedPot, drawPorcelainPot, drawTeacupPot } from './glazedPots';
import type { PotDrawing } from './potDrawing';
import { drawCopperPot, drawStandPot } from './raisedPots';
import { drawBasketPot, drawConcretePot, drawSlatePot } from './texturedPots';

/** In display order. Plant records store these ids, so never rename or remove one. */
export const POT_IDS = [
  'terracotta',
  'ribbed',
  'basket',
  'glazed',
  'speckled',
  'concrete',
  'stand',
  'copper',
  'porcelain',
  'face',
  'teacup',
  'slate',
] as const;
export type PotId = (typeof POT_IDS)[number];

export const DEFAULT_POT_ID: PotId = 'terracotta';

export const POTS: Record<PotId, () => PotDrawing> = {
  terracotta: drawTerracottaPot,
  ribbed: drawRibbedPot,
  basket: drawBasketPot,
  glazed: drawGlazedPot,
  speckled: drawSpeckledPot,
  concrete: drawConcretePot,
  stand: drawStandPot,
  copper: drawCopperPot,
  porcelain: drawPorcelainPot,
  face: drawFacePot,
  teacup: drawTeacupPot,
  slate: drawSlatePot,
};
