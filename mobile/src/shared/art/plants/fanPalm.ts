import { plantTones } from '../../theme/artColors';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import type { Pose } from '../geometry/pose';
import { createRange } from '../geometry/sequences';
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

function arrangeSegments(fan: Pose): Pose[] {
  return createRange(-1, 1, 13).map(offset => ({
    ...fan,
    angle: fan.angle + offset * 106,
    length: fan.length * (1 - 0.2 * offset ** 2),
  }));
}

export function drawFanPalm(): PlantDrawing {
  const segments = FANS.map(({ tone, poses }) => ({ tone, poses: poses.flatMap(arrangeSegments) }));
  return {
    back: [
      drawStalks(getAllPoses(FANS), plantTones.grass.shade, 2.4),
      ...drawLeafGroups({ edge: SEGMENT_EDGE, veins: 'M0 0L0 -62', veinWidth: 0.6 }, segments),
    ],
  };
}
