import { plantTones } from '../../theme/artColors';
import { traceEdge } from '../foliage/leafTemplates';
import { drawFlatLeaves, drawLeaves, type LeafGroup } from '../foliage/leaves';
import { tracePolyline } from '../geometry/path';
import { createRange, getJitter } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const HALF_WIDTHS = [4, 6.5, 8.5, 9.5, 9, 6.5, 0];

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -17, y: 8, angle: -9, length: 104, bend: -24, widthScale: 1.15 },
      { x: 2, y: 8, angle: 5, length: 146, bend: -12, widthScale: 0.95 },
      { x: 19, y: 8, angle: 10, length: 96, bend: 26, widthScale: 1.2 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: -9, y: 8, angle: -12, length: 126, bend: 10, widthScale: 1.05 },
      { x: 10, y: 8, angle: 4, length: 120, bend: 12, widthScale: 1.1 },
    ],
  },
  {
    tone: plantTones.pine,
    poses: [{ x: 0, y: 8, angle: -5, length: 88, bend: 12, widthScale: 1.45 }],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: -13, y: 9, angle: -12, length: 60, bend: -26, widthScale: 1.8 },
      { x: 13, y: 9, angle: 12, length: 54, bend: 30, widthScale: 1.9 },
    ],
  },
];

function traceCrossBands(): string {
  const bands = createRange(-18, -82, 9).map((y, bandIndex) => {
    const halfWidth = 7.2 - Math.abs(y + 54) ** 2 / 400;
    return tracePolyline(
      createRange(-halfWidth, halfWidth, 5).map((x, index) => ({
        x,
        y: y + (-1) ** index + 0.8 * getJitter(bandIndex * 5 + index),
      })),
    );
  });
  return bands.join('');
}

export function drawSnakePlant(): PlantDrawing {
  const marginEdge = traceEdge(HALF_WIDTHS);
  const blade = {
    edge: traceEdge(HALF_WIDTHS.map(halfWidth => Math.max(0, halfWidth - 1.9))),
    veins: traceCrossBands(),
    veinWidth: 1.7,
  };
  return {
    back: LEAVES.flatMap(({ tone, poses }) => [
      drawFlatLeaves(marginEdge, plantTones.yellow.detail, poses),
      ...drawLeaves(blade, tone, poses),
    ]),
  };
}
