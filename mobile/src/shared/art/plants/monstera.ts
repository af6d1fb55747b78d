import { plantTones } from '../../theme/artColors';
import { traceMidrib } from '../foliage/leafTemplates';
import { drawLeaves, type LeafShape } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { addReflection } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

// Each row is one lobe and the split that follows it.
const SPLIT_EDGE = [
  'M0 0C4 16 20 26 36 18C44 14 50 6 52 -2C42 -5 28 -5 19 -8C14 -10 16 -16 21 -16C32 -16 44 -13 55 -10',
  'C57 -18 57 -27 55 -35C44 -30 30 -27 17 -28C12 -29 13 -35 18 -36C30 -37 42 -39 53 -43',
  'C51 -51 47 -59 42 -66C35 -57 25 -50 15 -47C10 -47 10 -53 14 -55C23 -59 31 -65 37 -72',
  'C33 -77 29 -81 24 -84C21 -77 16 -71 11 -68C7 -67 6 -71 9 -74C13 -78 16 -82 18 -88',
  'C12 -92 5 -95 0 -102',
].join('');
const LOBE_VEINS = 'M0 -3Q18 8 38 8M0 -14Q22 -25 47 -22M0 -34Q24 -43 41 -53M0 -55Q16 -62 26 -73';

const BACK_LEAVES = [
  { x: -30, y: -84, angle: -42, length: 52, bend: -12 },
  { x: 48, y: -58, angle: 70, length: 48, bend: 16 },
];
const MIDDLE_LEAVES = [
  { x: 18, y: -86, angle: 24, length: 56, bend: 10 },
  { x: -46, y: -44, angle: -98, length: 50, bend: -16 },
];
const FRONT_LEAVES = [{ x: 8, y: -48, angle: 140, length: 52, bend: 12 }];

export function drawMonstera(): PlantDrawing {
  const leaf: LeafShape = { edge: SPLIT_EDGE, veins: traceMidrib() + addReflection(LOBE_VEINS) };
  return {
    back: [
      drawStalks([...BACK_LEAVES, ...MIDDLE_LEAVES, ...FRONT_LEAVES], plantTones.grass.shade, 2.6),
      ...drawLeaves(leaf, plantTones.pine, BACK_LEAVES),
      ...drawLeaves(leaf, plantTones.forest, MIDDLE_LEAVES),
    ],
    front: drawLeaves(leaf, plantTones.grass, FRONT_LEAVES),
  };
}
