import { plantTones } from '../../theme/artColors';
import { HEART_EDGE } from '../foliage/leafTemplates';
import type { LeafGroup } from '../foliage/leaves';
import { drawVine } from '../foliage/vines';
import type { PlantDrawing } from './plantDrawing';

const MARBLING = [
  'M-4 -14Q-14 -36 -33 -32Q-22 -16 -4 -14Z',
  'M-3 -42Q-6 -60 -18 -62Q-16 -48 -3 -42Z',
  'M4 -28Q22 -30 28 -48Q10 -46 4 -28Z',
  'M8 -8Q22 -2 33 -14Q20 -16 8 -8Z',
].join('');
const GOLDEN_TONE = { ...plantTones.grass, detail: plantTones.yellow.detail };

const CROWN: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -24, y: -58, angle: -36, length: 40, bend: -16 },
      { x: 36, y: -44, angle: 56, length: 42, bend: 16 },
      { x: -14, y: -14, angle: -50, length: 38 },
      { x: 14, y: -12, angle: 40, length: 38 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 12, y: -64, angle: 16, length: 42, bend: 20 },
      { x: -40, y: -36, angle: -66, length: 40, bend: -18 },
    ],
  },
  { tone: GOLDEN_TONE, poses: [{ x: -2, y: -30, angle: -6, length: 44, bend: 16 }] },
];
const STEMS = [
  { x: -10, y: 1, angle: -50, length: 82, bend: -135 },
  { x: 12, y: 1, angle: 42, length: 80, bend: 125 },
];

export function drawPothos(): PlantDrawing {
  return drawVine({
    leaf: { edge: HEART_EDGE, variegation: MARBLING },
    stemColor: plantTones.lime.shade,
    crown: CROWN,
    stems: STEMS,
    layout: {
      nodeCount: 5,
      start: 0.14,
      angles: [70, 56],
      lengths: [30, 28, 23],
      bend: -20,
      isAlternate: true,
    },
    tones: [plantTones.forest, GOLDEN_TONE, plantTones.lime],
  });
}
