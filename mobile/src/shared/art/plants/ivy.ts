import { plantTones } from '../../theme/artColors';
import type { LeafGroup } from '../foliage/leaves';
import { drawVine } from '../foliage/vines';
import type { PlantDrawing } from './plantDrawing';

const LOBED_EDGE =
  'M0 0C10 12 26 16 40 10C40 0 36 -6 36 -14C46 -22 54 -36 56 -50C42 -54 32 -50 22 -52C20 -70 12 -86 0 -100';
const LOBE_VEINS = 'M0 -6L0 -76M0 -6L40 -41M0 -6L-40 -41M0 -6L27 4M0 -6L-27 4';

const CROWN: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -30, y: -52, angle: -40, length: 32 },
      { x: 32, y: -40, angle: 56, length: 34 },
      { x: -12, y: -10, angle: -40, length: 34 },
      { x: 14, y: -10, angle: 36, length: 34 },
      { x: -10, y: -82, angle: -14, length: 28 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 12, y: -54, angle: 16, length: 33 },
      { x: -42, y: -30, angle: -66, length: 31 },
    ],
  },
  {
    tone: plantTones.sage,
    poses: [
      { x: -6, y: -30, angle: -10, length: 35 },
      { x: 36, y: -80, angle: 40, length: 22 },
    ],
  },
];
const STEMS = [
  { x: -12, y: -10, angle: -58, length: 92, bend: -130 },
  { x: 14, y: -10, angle: 66, length: 84, bend: 130 },
];

export function drawIvy(): PlantDrawing {
  return drawVine({
    leaf: { edge: LOBED_EDGE, veins: LOBE_VEINS },
    stemColor: plantTones.bark.base,
    crown: CROWN,
    stems: STEMS,
    layout: {
      nodeCount: 5,
      start: 0.2,
      angles: [80, 62],
      lengths: [25, 24, 18],
      isAlternate: true,
    },
    tones: [plantTones.forest, plantTones.sage],
  });
}
