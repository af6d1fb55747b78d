import { plantTones } from '../../theme/artColors';
import { arrangeWhorls } from '../foliage/arrangements';
import { OVAL_EDGE, PADDLE_EDGE, traceEdge, traceMidrib } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeafGroups, type LeafGroup } from '../foliage/leaves';
import { fillPath, strokePath } from '../geometry/layer';
import { addReflection, traceEllipse } from '../geometry/path';
import { placeTemplate } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const STAKE = 'M-13 4L-17 -84';
const SPIKE = 'M-4 4C-12 -40 -34 -96 -4 -118C20 -134 58 -112 72 -68';
const SIDE_PETAL = 'M0 0C30 46 98 46 98 -10C98 -66 30 -60 0 0Z';
const LIP = 'M0 -10C-30 -10 -34 22 -14 26C-14 40 -6 50 0 54C6 50 14 40 14 26C34 22 30 -10 0 -10Z';
const BUDS = [
  { x: 69, y: -80, angle: 100, length: 13, widthScale: 1.3 },
  { x: 72, y: -69, angle: 168, length: 11, widthScale: 1.3 },
];
const FLOWERS = [
  { x: -28, y: -74, angle: -20, length: 22 },
  { x: -18, y: -112, angle: -12, length: 23 },
  { x: 24, y: -117, angle: 12, length: 21 },
  { x: 48, y: -88, angle: 24, length: 19 },
];

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -2, y: 4, angle: -38, length: 62, bend: -44 },
      { x: 0, y: 3, angle: 54, length: 72, bend: 56 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 0, y: 2, angle: -62, length: 66, bend: -58 },
      { x: -2, y: 3, angle: 22, length: 54, bend: 44 },
    ],
  },
];

export function drawMothOrchid(): PlantDrawing {
  const { pink, yellow } = plantTones;
  const leaf = { edge: traceEdge([3, 11, 16, 18, 18, 14, 0]), veins: traceMidrib() };
  return {
    back: [
      strokePath(STAKE, plantTones.bark.detail, 1.8),
      strokePath(SPIKE, plantTones.grass.shade, 2.4),
      drawFlatLeaves(OVAL_EDGE, plantTones.lime.base, BUDS),
      drawFlatLeaves(PADDLE_EDGE, pink.shade, arrangeWhorls(FLOWERS, 3)),
      fillPath(placeTemplate(addReflection(SIDE_PETAL), FLOWERS), pink.base),
      fillPath(placeTemplate(LIP, FLOWERS), pink.detail),
      fillPath(placeTemplate(traceEllipse({ x: 0, y: 2 }, 10), FLOWERS), yellow.base),
    ],
    front: drawLeafGroups(leaf, LEAVES),
  };
}
