import type { Layer } from './geometry/layer';
import { DEFAULT_ILLUSTRATION_ID, ILLUSTRATION_IDS, ILLUSTRATIONS } from './plants/illustrations';
import type { PlantDrawing } from './plants/plantDrawing';
import { DEFAULT_POT_ID, POT_IDS, POTS } from './pots/pots';
import { POT_HEIGHT, type PotDrawing } from './pots/potDrawing';

/** Plants and pots share one coordinate system, whose origin is the center of the pot's opening. */
export const POTTED_PLANT_BOUNDS = { left: -100, top: POT_HEIGHT - 200, side: 200 };

const plantCache = new Map<() => PlantDrawing, PlantDrawing>();
const potCache = new Map<() => PotDrawing, PotDrawing>();

function getCachedDrawing<Drawing>(cache: Map<() => Drawing, Drawing>, draw: () => Drawing) {
  const drawing = cache.get(draw) ?? draw();
  cache.set(draw, drawing);
  return drawing;
}

/** Unknown ids, which a record synced from a later release may hold, resolve to the defaults. */
export function getPottedPlantLayers(illustrationId: string, potId: string): Layer[] {
  const knownIllustrationId =
    ILLUSTRATION_IDS.find(id => id === illustrationId) ?? DEFAULT_ILLUSTRATION_ID;
  const knownPotId = POT_IDS.find(id => id === potId) ?? DEFAULT_POT_ID;
  const plant = getCachedDrawing(plantCache, ILLUSTRATIONS[knownIllustrationId]);
  const pot = getCachedDrawing(potCache, POTS[knownPotId]);
  return [...pot.opening, ...plant.back, ...pot.body, ...(plant.front ?? [])];
}
