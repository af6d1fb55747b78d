import { plantTones } from '../../theme/artColors';
import { PADDLE_EDGE } from '../foliage/leafTemplates';
import { drawLeafGroups } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import type { PlantDrawing } from './plantDrawing';

const TRUNK = 'M0 8C2 -6 -3 -16 -1 -30';
const BRANCHES = [
  'M-2 -28C-6 -46 -26 -54 -32 -76',
  'M0 -28C6 -52 2 -76 6 -98',
  'M2 -36C18 -46 36 -52 42 -70',
  'M-2 -14C-18 -26 -38 -24 -50 -36',
  'M2 -12C20 -22 38 -18 50 -28',
].join('');
const BRANCH_TIPS = [
  { x: -32, y: -76, angle: -24 },
  { x: 6, y: -98, angle: 6 },
  { x: 42, y: -70, angle: 30 },
  { x: -50, y: -36, angle: -52 },
  { x: 50, y: -28, angle: 58 },
  { x: 3, y: -56, angle: -4 },
];
const LEAF_PAIRS = [
  { tone: plantTones.pine, spread: 104, length: 25 },
  { tone: plantTones.forest, spread: 22, length: 31 },
  { tone: plantTones.grass, spread: 62, length: 27 },
  { tone: plantTones.lime, spread: 24, length: 17 },
];
const RED_TIP = 'M30 -83C24 -94 13 -100 0 -100C-13 -100 -24 -94 -30 -83C-14 -97 14 -97 30 -83Z';

export function drawJadePlant(): PlantDrawing {
  const leaves = LEAF_PAIRS.map(({ tone, spread, length }) => ({
    tone: { ...tone, detail: plantTones.red.base },
    poses: BRANCH_TIPS.flatMap(tip =>
      [-spread, spread].map(turn => ({ ...tip, angle: tip.angle + turn, length })),
    ),
  }));
  return {
    back: [
      strokePath(BRANCHES, plantTones.bark.base, 6),
      strokePath(TRUNK, plantTones.bark.base, 13),
      ...drawLeafGroups({ edge: PADDLE_EDGE, variegation: RED_TIP }, leaves),
    ],
  };
}
