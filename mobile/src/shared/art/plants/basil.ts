import { plantTones } from '../../theme/artColors';
import { tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups } from '../foliage/leaves';
import { drawStems } from '../foliage/stems';
import { getAxisPoint } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const LEAF_EDGE = 'M0 0C22 -2 34 -20 33 -42C32 -68 14 -88 0 -100';
const STEMS = [
  { x: -10, y: 6, angle: -18, length: 76, bend: -24 },
  { x: 10, y: 6, angle: 20, length: 70, bend: 26 },
  { x: 0, y: 6, angle: -2, length: 108, bend: 8 },
];
const LEAF_PAIRS = [
  { tone: plantTones.pine, fraction: 0.4, spread: 62, length: 38 },
  { tone: plantTones.forest, fraction: 0.66, spread: 60, length: 38 },
  { tone: plantTones.grass, fraction: 0.88, spread: 50, length: 33 },
  { tone: plantTones.lime, fraction: 1, spread: 24, length: 21 },
];

export function drawBasil(): PlantDrawing {
  const leaf = { edge: LEAF_EDGE, veins: tracePinnateVeins([20, 22, 14], 18), veinWidth: 0.7 };
  const leaves = LEAF_PAIRS.map(({ tone, fraction, spread, length }) => ({
    tone,
    poses: STEMS.flatMap(stem => {
      const node = getAxisPoint(stem, fraction);
      return [-1, 1].map(side => ({
        ...node,
        angle: node.angle + side * spread,
        length,
        bend: side * 36,
      }));
    }),
  }));
  return { back: [drawStems(STEMS, plantTones.lime.shade, 2.8), ...drawLeafGroups(leaf, leaves)] };
}
