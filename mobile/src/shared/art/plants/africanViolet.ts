import { plantTones } from '../../theme/artColors';
import { arrangeWhorls } from '../foliage/arrangements';
import { PADDLE_EDGE, tracePinnateVeins } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { fillPath, type Layer } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import type { Pose } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const ROUND_EDGE = 'M0 0C20 6 42 -14 42 -44C42 -74 20 -94 0 -100';
const BACK_FLOWERS = [
  { x: -34, y: -58, angle: 10, length: 15 },
  { x: -10, y: -80, angle: -14, length: 16 },
  { x: 36, y: -56, angle: 30, length: 15 },
  { x: 2, y: -44, angle: 0, length: 15 },
];
const FRONT_FLOWERS = [
  { x: -14, y: -56, angle: -10, length: 17 },
  { x: 18, y: -70, angle: 20, length: 17 },
];

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -26, y: -26, angle: -58, length: 48 },
      { x: -8, y: -22, angle: -16, length: 48 },
      { x: 8, y: -22, angle: 20, length: 48 },
      { x: 26, y: -24, angle: 60, length: 48 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: -28, y: -16, angle: -92, length: 48, bend: -16, widthScale: 0.85 },
      { x: 28, y: -14, angle: 92, length: 48, bend: 16, widthScale: 0.85 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: -8, y: -22, angle: -138, length: 40 },
      { x: 10, y: -22, angle: 142, length: 38 },
    ],
  },
];

function drawFlowers(flowers: Pose[], color: string): Layer[] {
  const petals = arrangeWhorls(flowers, 5).map(pose => ({ ...pose, widthScale: 1.25 }));
  return [
    drawFlatLeaves(PADDLE_EDGE, color, petals),
    fillPath(flowers.map(center => traceEllipse(center, 3)).join(''), plantTones.yellow.base),
  ];
}

export function drawAfricanViolet(): PlantDrawing {
  const leaf = { edge: ROUND_EDGE, veins: tracePinnateVeins([26, 30, 20], 18) };
  return {
    back: [drawStalks([...getAllPoses(LEAVES), ...BACK_FLOWERS], plantTones.forest.base, 2.2)],
    front: [
      ...drawLeafGroups(leaf, LEAVES),
      ...drawFlowers(BACK_FLOWERS, plantTones.violet.base),
      ...drawFlowers(FRONT_FLOWERS, plantTones.violet.detail),
    ],
  };
}
