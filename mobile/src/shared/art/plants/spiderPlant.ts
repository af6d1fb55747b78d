import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { traceEdge } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeaves, type LeafGroup } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import { traceSymmetricOutline } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const RUNNER = 'M4 0C24 -50 72 -40 72 34';
const PLANTLET_BASE = { x: 72, y: 38 };

const BACK_LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -4, y: 6, angle: 2, length: 140, bend: -76 },
      { x: 6, y: 6, angle: 2, length: 128, bend: 108 },
      { x: -10, y: 6, angle: -16, length: 106, bend: -140 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 2, y: 6, angle: -6, length: 136, bend: 56 },
      { x: -6, y: 6, angle: -4, length: 122, bend: -116 },
      { x: 10, y: 6, angle: 14, length: 106, bend: 138 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: -2, y: 6, angle: 4, length: 96, bend: -62, widthScale: 1.25 },
      { x: 4, y: 6, angle: 4, length: 82, bend: 96, widthScale: 1.35 },
    ],
  },
];
const HANGING_LEAVES: LeafGroup = {
  tone: plantTones.grass,
  poses: [
    { x: -5, y: 2, angle: -34, length: 94, bend: -160, widthScale: 1.2 },
    { x: 5, y: 2, angle: 40, length: 72, bend: 154, widthScale: 1.45 },
  ],
};

export function drawSpiderPlant(): PlantDrawing {
  const leaf = {
    edge: traceEdge([1.5, 3, 4, 4.5, 4.5, 3.9, 2.6, 0]),
    variegation: traceSymmetricOutline(traceEdge([0.3, 0.8, 1.2, 1.4, 1.4, 1.1, 0.5, 0])),
  };
  const drawStripedLeaves = ({ tone, poses }: LeafGroup) =>
    drawLeaves(leaf, { ...tone, detail: plantTones.lime.detail }, poses);
  const plantlet = arrangeFan({
    origin: PLANTLET_BASE,
    count: 4,
    spread: 34,
    lengths: [24, 24],
    bend: 130,
  });
  return {
    back: [
      strokePath(RUNNER, plantTones.lime.shade, 1.3),
      drawFlatLeaves(traceEdge([3, 8, 9, 7, 0]), plantTones.grass.base, plantlet),
      ...BACK_LEAVES.flatMap(drawStripedLeaves),
    ],
    front: drawStripedLeaves(HANGING_LEAVES),
  };
}
