import { plantTones } from '../../theme/artColors';
import { tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups, type LeafGroup } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import type { PlantDrawing } from './plantDrawing';

const FIDDLE_EDGE =
  'M0 0C8 2 20 -3 21 -18C22 -30 20 -36 26 -46C32 -55 41 -62 39 -78C36 -96 14 -100 0 -100';
const TRUNK = 'M0 6C-4 -30 4 -56 0 -92M-1 -28L-9 -32M0 -36L9 -39';

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -1, y: -82, angle: -36, length: 56, bend: -14 },
      { x: 2, y: -58, angle: 56, length: 64, bend: 20 },
      { x: -8, y: -31, angle: -72, length: 54, bend: -30 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 1, y: -82, angle: 34, length: 56, bend: 16 },
      { x: -1, y: -56, angle: -50, length: 64, bend: -20 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: 0, y: -90, angle: -4, length: 49, bend: 8 },
      { x: 8, y: -39, angle: 76, length: 54, bend: 32 },
    ],
  },
];

export function drawFiddleLeafFig(): PlantDrawing {
  const leaf = { edge: FIDDLE_EDGE, veins: tracePinnateVeins([15, 17, 28, 28], 17), veinWidth: 1 };
  return { back: [strokePath(TRUNK, plantTones.bark.base, 4.2), ...drawLeafGroups(leaf, LEAVES)] };
}
