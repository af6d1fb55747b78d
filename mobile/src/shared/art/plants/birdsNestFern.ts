import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { traceEdge, traceMidrib } from '../foliage/leafTemplates';
import { drawLeafGroups } from '../foliage/leaves';
import type { PlantDrawing } from './plantDrawing';

/** Alternating widths give the frond its rippled edge. */
const HALF_WIDTHS = [2, 3, 3.5, 6, 5.8, 9, 8, 11.2, 9.4, 12, 9.2, 10.4, 6.6, 5.8, 0];

export function drawBirdsNestFern(): PlantDrawing {
  const frond = { edge: traceEdge(HALF_WIDTHS), veins: traceMidrib(80), veinWidth: 1.2 };
  const detail = plantTones.pine.shade;
  return {
    back: drawLeafGroups(frond, [
      {
        tone: { ...plantTones.forest, detail },
        poses: arrangeFan({ count: 5, spread: 44, lengths: [138, 90], bend: 56, baseWidth: 20 }),
      },
      {
        tone: { ...plantTones.grass, detail },
        poses: arrangeFan({ count: 4, spread: 32, lengths: [116, 90], bend: 34, baseWidth: 18 }),
      },
      {
        tone: { ...plantTones.lime, detail },
        poses: arrangeFan({ count: 3, spread: 24, lengths: [80, 64], bend: 36, baseWidth: 12 }),
      },
    ]),
  };
}
