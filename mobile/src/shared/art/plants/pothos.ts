import { plantTones } from '../../theme/artColors';
import { HEART_EDGE } from '../foliage/leafTemplates';
import type { LeafGroup } from '../foliage/leaves';
import { drawVine } from '../foliage/vines';
import type { PlantDrawing } from './plantDrawing';

const MARBLING = [
  'M-2 -12Q-12 -38 -39 -40Q-32 -16 -2 -12Z',
  'M-2 -40Q-5 -60 -17 -70Q-20 -50 -2 -40Z',
  'M2 -26Q26 -32 29 -56Q10 -48 2 -26Z',
  'M3 -10Q26 -4 41 -20Q22 -16 3 -10Z',
].join('');
const GOLDEN_TONE = { ...plantTones.grass, detail: plantTones.yellow.detail };

const CROWN: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -26, y: -70, angle: -36, length: 40, bend: -16 },
      { x: 38, y: -54, angle: 56, length: 42, bend: 16 },
      { x: -8, y: -10, angle: -36, length: 42 },
      { x: 14, y: -8, angle: 24, length: 42 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 12, y: -78, angle: 16, length: 42, bend: 20 },
      { x: -44, y: -42, angle: -66, length: 40, bend: -18 },
    ],
  },
  { tone: GOLDEN_TONE, poses: [{ x: -2, y: -40, angle: -10, length: 44, bend: 16 }] },
];
const STEMS = [
  { x: -14, y: -10, angle: -64, length: 80, bend: -130 },
  { x: 14, y: -18, angle: 58, length: 96, bend: 134 },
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
      angles: [62, 56],
      lengths: [30, 26, 20],
      bend: -20,
      isAlternate: true,
    },
    tones: [plantTones.forest, GOLDEN_TONE, plantTones.lime],
  });
}
