import { plantTones } from '../../theme/artColors';
import { tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups, type LeafGroup } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import type { PlantDrawing } from './plantDrawing';

const FIDDLE_EDGE =
  'M0 0C8 3 19 -3 20 -17C21 -28 18 -34 23 -44C28 -53 36 -60 35 -73C34 -84 28 -92 19 -96C12 -99 6 -99 0 -100';
const TRUNK = 'M0 6C-4 -30 4 -56 0 -94M-1 -24L-9 -29M0 -34L9 -39M1 -56L-8 -62M1 -64L9 -70';

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: 0, y: -88, angle: -24, length: 54, bend: -22 },
      { x: 8, y: -69, angle: 52, length: 64, bend: 26 },
      { x: -8, y: -28, angle: -66, length: 58, bend: -36 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: -7, y: -61, angle: -54, length: 66, bend: -24 },
      { x: 8, y: -38, angle: 74, length: 60, bend: 34 },
    ],
  },
  { tone: plantTones.grass, poses: [{ x: 0, y: -92, angle: 18, length: 49, bend: 18 }] },
];

export function drawFiddleLeafFig(): PlantDrawing {
  const leaf = {
    edge: FIDDLE_EDGE,
    veins: tracePinnateVeins([14, 15, 24, 24], 17),
    veinWidth: 1.1,
  };
  return { back: [strokePath(TRUNK, plantTones.bark.base, 4), ...drawLeafGroups(leaf, LEAVES)] };
}
