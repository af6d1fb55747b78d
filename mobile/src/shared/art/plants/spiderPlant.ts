import { plantTones, type Tone } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { NEEDLE_EDGE, traceEdge } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeaves } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import { traceSymmetricOutline } from '../geometry/path';
import type { Pose } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const RUNNER = 'M4 0C24 -56 78 -44 78 32';
const PLANTLET_BASE = { x: 78, y: 36 };
const HANGING_LEAVES = [
  { x: -6, y: 2, angle: -36, length: 72, bend: -150, widthScale: 1.3 },
  { x: 6, y: 2, angle: 38, length: 64, bend: 150, widthScale: 1.4 },
];

export function drawSpiderPlant(): PlantDrawing {
  const leaf = {
    edge: traceEdge([1.5, 3.2, 4.2, 4.6, 4.5, 3.8, 2.4, 0]),
    variegation: traceSymmetricOutline(traceEdge([0.4, 1, 1.5, 1.6, 1.5, 1.1, 0.5, 0])),
  };
  const drawStripedLeaves = (tone: Tone, poses: Pose[]) =>
    drawLeaves(leaf, { ...tone, detail: plantTones.white.shade }, poses);
  const backLeaves = arrangeFan({
    count: 6,
    spread: 26,
    lengths: [128, 112],
    bend: 125,
    baseWidth: 20,
  });
  const middleLeaves = arrangeFan({
    count: 5,
    spread: 20,
    lengths: [104, 104],
    bend: 100,
    baseWidth: 16,
  });
  const innerLeaves = arrangeFan({
    count: 4,
    spread: 20,
    lengths: [70, 66],
    bend: 95,
    baseWidth: 8,
  });
  const plantlet = arrangeFan({
    origin: PLANTLET_BASE,
    count: 6,
    spread: 70,
    lengths: [24, 19],
    bend: 70,
  });
  return {
    back: [
      strokePath(RUNNER, plantTones.lime.shade, 1.3),
      drawFlatLeaves(NEEDLE_EDGE, plantTones.grass.base, plantlet),
      ...drawStripedLeaves(plantTones.forest, backLeaves),
      ...drawStripedLeaves(plantTones.grass, middleLeaves),
      ...drawStripedLeaves(plantTones.lime, innerLeaves),
    ],
    front: drawStripedLeaves(plantTones.grass, HANGING_LEAVES),
  };
}
