import { plantTones } from '../../theme/artColors';
import { traceMidrib } from '../foliage/leafTemplates';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { addReflection } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

// Each row is one lobe and the split that follows it.
const SPLIT_EDGE = [
  'M0 0C4 16 20 26 36 18C44 14 50 6 53 -4C42 -7 30 -5 22 -8C17 -10 19 -16 24 -16C34 -16 44 -13 55 -10',
  'C57 -18 57 -27 55 -37C44 -32 30 -28 21 -29C16 -30 17 -36 22 -37C30 -38 42 -39 53 -43',
  'C51 -51 47 -59 41 -67C35 -59 25 -51 17 -49C12 -48 12 -54 16 -56C23 -59 31 -65 37 -72',
  'C33 -77 29 -81 23 -85C20 -78 16 -72 12 -70C8 -69 7 -73 10 -75C13 -78 16 -82 18 -88',
  'C12 -92 5 -95 0 -100',
].join('');
const LOBE_VEINS = 'M0 -3Q18 8 38 8M0 -14Q22 -25 47 -22M0 -34Q24 -43 41 -53M0 -55Q16 -62 26 -73';

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -28, y: -88, angle: -42, length: 52, bend: -12 },
      { x: 48, y: -56, angle: 76, length: 49, bend: 16 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 22, y: -88, angle: 28, length: 56, bend: 10 },
      { x: -48, y: -42, angle: -102, length: 50, bend: -16 },
    ],
  },
  { tone: plantTones.grass, poses: [{ x: -4, y: -62, angle: 152, length: 54, bend: 12 }] },
];

export function drawMonstera(): PlantDrawing {
  const leaf = { edge: SPLIT_EDGE, veins: traceMidrib() + addReflection(LOBE_VEINS) };
  const stalks = drawStalks(getAllPoses(LEAVES), plantTones.forest.base, 2.6);
  return { back: [stalks, ...drawLeafGroups(leaf, LEAVES)] };
}
