import { plantTones } from '../../theme/artColors';
import { OVAL_EDGE, traceEdge, tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups, drawLeaves, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { strokePath } from '../geometry/layer';
import { traceSymmetricOutline } from '../geometry/path';
import { placeTemplate } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const SPADIX = 'M0 -10L0 -50';
const FLOWERS = [
  { x: -30, y: -84, angle: -16, length: 40, bend: -14, widthScale: 1.1 },
  { x: 4, y: -96, angle: 2, length: 43, bend: 16, widthScale: 1.1 },
  { x: 38, y: -76, angle: 22, length: 37, bend: 16, widthScale: 1.1 },
];

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -24, y: -36, angle: -28, length: 66, bend: -40 },
      { x: -4, y: -34, angle: -4, length: 62, bend: -14 },
      { x: 26, y: -32, angle: 32, length: 66, bend: 42 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: -26, y: -20, angle: -56, length: 64, bend: -60 },
      { x: 8, y: -20, angle: 10, length: 62, bend: 24 },
      { x: 28, y: -16, angle: 62, length: 60, bend: 60 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: -5, y: -4, angle: -16, length: 58, bend: -34 },
      { x: 8, y: -2, angle: 30, length: 48, bend: 44 },
    ],
  },
];

export function drawPeaceLily(): PlantDrawing {
  const leaf = {
    edge: traceEdge([0, 15, 20, 17, 9, 0]),
    veins: tracePinnateVeins([11, 15, 13, 8], 16),
  };
  const spathe = { edge: OVAL_EDGE, veins: traceSymmetricOutline(OVAL_EDGE) };
  return {
    back: [
      drawStalks([...getAllPoses(LEAVES), ...FLOWERS], plantTones.grass.shade, 1.9),
      ...drawLeafGroups(leaf, LEAVES),
      ...drawLeaves(spathe, plantTones.white, FLOWERS),
      strokePath(placeTemplate(SPADIX, FLOWERS), plantTones.yellow.base, 4.2),
    ],
  };
}
