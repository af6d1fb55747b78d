import { plantTones } from '../../theme/artColors';
import { arrangeAlongStems, type StemLayout } from '../foliage/arrangements';
import { OVAL_EDGE, traceEdge } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeaves, type LeafGroup } from '../foliage/leaves';
import type { PlantDrawing } from './plantDrawing';

const LEAFLETS: StemLayout = { nodeCount: 4, start: 0.4, angles: [50, 38], lengths: [23, 25, 22] };

const STEMS: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -9, y: 6, angle: -12, length: 112, bend: -28 },
      { x: 17, y: 6, angle: 26, length: 82, bend: 38 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 9, y: 6, angle: 10, length: 112, bend: 28 },
      { x: -17, y: 6, angle: -28, length: 78, bend: -38 },
    ],
  },
  { tone: plantTones.grass, poses: [{ x: 0, y: 6, angle: -4, length: 121, bend: 8 }] },
];

export function drawZzPlant(): PlantDrawing {
  const stemEdge = traceEdge([4.2, 2.6, 1.5, 1, 0.6]);
  return {
    back: STEMS.flatMap(({ tone, poses }) => {
      const leaflets = arrangeAlongStems(poses, LEAFLETS).map(pose => ({
        ...pose,
        widthScale: 0.8,
      }));
      return [
        drawFlatLeaves(stemEdge, tone.shade, poses),
        ...drawLeaves({ edge: OVAL_EDGE }, tone, leaflets),
      ];
    }),
  };
}
