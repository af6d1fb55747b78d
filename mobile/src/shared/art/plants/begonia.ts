import { plantTones } from '../../theme/artColors';
import { arrangeWhorls } from '../foliage/arrangements';
import { PADDLE_EDGE } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { fillPath } from '../geometry/layer';
import { traceEllipse } from '../geometry/path';
import { getJitter } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const WING_EDGE = 'M0 0C6 16 28 12 29 -18C30 -50 12 -76 0 -100';
const DOT_CENTERS = [
  { x: 14, y: -2 },
  { x: -15, y: -6 },
  { x: 20, y: -22 },
  { x: -8, y: -22 },
  { x: 8, y: -34 },
  { x: -18, y: -36 },
  { x: 14, y: -52 },
  { x: -8, y: -54 },
  { x: 5, y: -70 },
];
const FLOWERS = [
  { x: 36, y: -120, angle: 0, length: 8 },
  { x: 49, y: -112, angle: 30, length: 8 },
  { x: 50, y: -127, angle: 60, length: 7 },
];
const DOT_COLOR = plantTones.white.shade;

const LEAVES: LeafGroup[] = [
  { tone: plantTones.burgundy, poses: [{ x: -26, y: -62, angle: -84, length: 62, bend: -40 }] },
  {
    tone: { ...plantTones.pine, detail: DOT_COLOR },
    poses: [
      { x: -6, y: -100, angle: -52, length: 62, bend: -44 },
      { x: 28, y: -38, angle: 96, length: 58, bend: 44 },
    ],
  },
  {
    tone: { ...plantTones.forest, detail: DOT_COLOR },
    poses: [
      { x: 18, y: -78, angle: 70, length: 68, bend: 44 },
      { x: -10, y: -32, angle: -104, length: 52, bend: -36 },
    ],
  },
];

export function drawBegonia(): PlantDrawing {
  const dots = DOT_CENTERS.map((center, index) =>
    traceEllipse(center, 3.4 + 0.7 * getJitter(index)),
  );
  return {
    back: [
      drawStalks(FLOWERS.slice(0, 1), plantTones.burgundy.detail, 1.4),
      drawStalks(getAllPoses(LEAVES), plantTones.grass.shade, 2.6),
      drawFlatLeaves(PADDLE_EDGE, plantTones.pink.shade, arrangeWhorls(FLOWERS, 5)),
      fillPath(FLOWERS.map(center => traceEllipse(center, 2)).join(''), plantTones.yellow.base),
    ],
    front: drawLeafGroups({ edge: WING_EDGE, variegation: dots.join('') }, LEAVES),
  };
}
