import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { drawFronds, type FrondShape } from '../foliage/fronds';
import type { PlantDrawing } from './plantDrawing';

const FROND: FrondShape = {
  leafletEdge: 'M0 0C38 -10 26 -80 0 -100',
  layout: { nodeCount: 13, start: 0.26, angles: [84, 62], lengths: [9, 14, 4.5] },
  stemWidth: 1.1,
};
const HANGING_FRONDS = [
  { x: -6, y: 2, angle: -52, length: 82, bend: -122 },
  { x: 6, y: 2, angle: 54, length: 76, bend: 118 },
];

export function drawBostonFern(): PlantDrawing {
  return {
    back: drawFronds(FROND, [
      {
        tone: plantTones.pine,
        poses: arrangeFan({ count: 6, spread: 34, lengths: [142, 88], bend: 84, baseWidth: 20 }),
      },
      {
        tone: plantTones.forest,
        poses: arrangeFan({ count: 5, spread: 26, lengths: [118, 98], bend: 68, baseWidth: 16 }),
      },
      {
        tone: plantTones.lime,
        poses: arrangeFan({ count: 3, spread: 18, lengths: [82, 76], bend: 56, baseWidth: 10 }),
      },
    ]),
    front: drawFronds(FROND, [{ tone: plantTones.grass, poses: HANGING_FRONDS }]),
  };
}
