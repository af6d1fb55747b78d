import { plantTones } from '../../theme/artColors';
import { tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups } from '../foliage/leaves';
import { drawStems } from '../foliage/stems';
import { getAxisPoint } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const LEAF_EDGE = 'M0 0C22 -2 33 -20 32 -42C31 -68 14 -88 0 -100';
const MAIN_STEM = { x: 0, y: 6, angle: -4, length: 104, bend: 10 };
const SIDE_STEMS = [
  { x: -8, y: 6, angle: -26, length: 78, bend: -18 },
  { x: 8, y: 6, angle: 30, length: 72, bend: 18 },
];

/** Opposite leaves at `fraction` of each stem, from back to front. */
const LEAF_PAIRS = [
  { stems: [MAIN_STEM], tone: plantTones.pine, fraction: 0.54, spread: 28, length: 46 },
  { stems: SIDE_STEMS, tone: plantTones.pine, fraction: 0.4, spread: 46, length: 46 },
  { stems: SIDE_STEMS, tone: plantTones.forest, fraction: 0.84, spread: 46, length: 37 },
  { stems: SIDE_STEMS, tone: plantTones.lime, fraction: 1, spread: 22, length: 20 },
  { stems: [MAIN_STEM], tone: plantTones.grass, fraction: 0.4, spread: 66, length: 45 },
  { stems: [MAIN_STEM], tone: plantTones.grass, fraction: 0.8, spread: 52, length: 42 },
  { stems: [MAIN_STEM], tone: plantTones.lime, fraction: 1, spread: 24, length: 27 },
];

export function drawBasil(): PlantDrawing {
  const leaf = { edge: LEAF_EDGE, veins: tracePinnateVeins([20, 22, 14], 18) };
  const leaves = LEAF_PAIRS.map(({ stems, tone, fraction, spread, length }) => ({
    tone,
    poses: stems.flatMap(stem => {
      const node = getAxisPoint(stem, fraction);
      return [-1, 1].map(side => ({
        ...node,
        angle: node.angle + side * spread,
        length,
        bend: side * 44,
      }));
    }),
  }));
  const stems = drawStems([MAIN_STEM, ...SIDE_STEMS], plantTones.lime.shade, 3);
  return { back: [stems, ...drawLeafGroups(leaf, leaves)] };
}
