import { plantTones } from '../../theme/artColors';
import { arrangePalmately } from '../foliage/arrangements';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import type { PlantDrawing } from './plantDrawing';

const SEGMENT_EDGE = 'M0 0C4 -20 8 -42 10 -60C8 -74 4 -88 0 -100';

const FANS: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -46, y: -62, angle: -46, length: 46 },
      { x: 52, y: -42, angle: 66, length: 43 },
    ],
  },
  { tone: plantTones.forest, poses: [{ x: 12, y: -88, angle: 12, length: 51 }] },
  { tone: plantTones.grass, poses: [{ x: -10, y: -36, angle: -12, length: 40 }] },
];

export function drawFanPalm(): PlantDrawing {
  const segments = FANS.map(({ tone, poses }) => ({
    tone,
    poses: arrangePalmately(poses, 13, 106),
  }));
  return {
    back: [
      drawStalks(getAllPoses(FANS), plantTones.grass.shade, 2.4),
      ...drawLeafGroups({ edge: SEGMENT_EDGE, veins: 'M0 0L0 -62', veinWidth: 0.6 }, segments),
    ],
  };
}
