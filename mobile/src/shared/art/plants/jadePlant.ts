import { plantTones } from '../../theme/artColors';
import { drawLeafGroups } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import type { PlantDrawing } from './plantDrawing';

const TRUNK = 'M0 8C3 -4 -3 -14 -1 -26';
const BRANCHES = [
  'M-3 -26C-8 -46 -28 -54 -34 -78',
  'M0 -26C8 -52 0 -80 6 -104',
  'M2 -28C16 -44 38 -50 44 -74',
  'M-2 -12C-18 -26 -38 -22 -52 -36',
  'M2 -10C20 -22 38 -16 52 -28',
].join('');
const BRANCH_TIPS = [
  { x: -34, y: -78, angle: -28 },
  { x: 6, y: -104, angle: 8 },
  { x: 44, y: -74, angle: 30 },
  { x: -52, y: -36, angle: -54 },
  { x: 52, y: -28, angle: 56 },
  { x: 4, y: -54, angle: -4 },
];
const LEAF_EDGE = 'M0 0C16 -10 31 -34 31 -60C31 -84 16 -100 0 -100';
const GLOSS = 'M-12 -48C-14 -62 -12 -74 -7 -85C-21 -78 -23 -60 -12 -48Z';

/** The leaves at each branch tip. `angles` are relative to the branch. */
const LEAF_CLUSTER = [
  { tone: plantTones.pine, angles: [-104, 100], length: 23 },
  { tone: plantTones.grass, angles: [-46, 48], length: 28 },
  { tone: plantTones.lime, angles: [0], length: 23 },
];

export function drawJadePlant(): PlantDrawing {
  const leaves = LEAF_CLUSTER.map(({ tone, angles, length }) => ({
    tone,
    poses: BRANCH_TIPS.flatMap(tip =>
      angles.map(angle => ({ ...tip, angle: tip.angle + angle, length })),
    ),
  }));
  return {
    back: [
      strokePath(BRANCHES, plantTones.bark.base, 6),
      strokePath(TRUNK, plantTones.bark.base, 12),
      ...drawLeafGroups({ edge: LEAF_EDGE, variegation: GLOSS }, leaves),
    ],
  };
}
