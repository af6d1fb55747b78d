import { plantTones } from '../../theme/artColors';
import { traceMidrib } from '../foliage/leafTemplates';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { addReflection } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const ARROW_EDGE = [
  'M0 6C5 14 10 30 21 36C30 26 35 12 35 0',
  'C31 -8 31 -16 33 -25C26 -32 24 -42 25 -52C18 -58 14 -66 13 -76C7 -82 3 -90 0 -100',
].join('');
const SIDE_VEINS =
  'M0 -2Q14 10 20 29M0 -2Q16 2 30 0M0 -14Q16 -16 28 -24M0 -36Q12 -41 21 -51M0 -60Q6 -66 10 -74';
const VEIN_COLOR = plantTones.mint.base;

const LEAVES: LeafGroup[] = [
  {
    tone: { ...plantTones.forest, detail: VEIN_COLOR },
    poses: [
      { x: -48, y: -66, angle: -128, length: 58, bend: -18 },
      { x: 50, y: -72, angle: 128, length: 58, bend: 20 },
    ],
  },
  {
    tone: { ...plantTones.pine, detail: VEIN_COLOR },
    poses: [
      { x: -2, y: -78, angle: -4, length: 62, bend: 14, widthScale: 1.1 },
      { x: 16, y: -36, angle: 140, length: 44, bend: 16 },
    ],
  },
];

export function drawAlocasia(): PlantDrawing {
  const leaf = {
    edge: ARROW_EDGE,
    veins: traceMidrib() + addReflection(SIDE_VEINS),
    veinWidth: 1.6,
  };
  return {
    back: [drawStalks(getAllPoses(LEAVES), plantTones.lime.shade, 3)],
    front: drawLeafGroups(leaf, LEAVES),
  };
}
