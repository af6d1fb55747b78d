import { plantTones, type Tone } from '../../theme/artColors';
import { drawStems } from '../foliage/stems';
import { fillPath, type Layer } from '../geometry/layer';
import { type Point, traceEllipse } from '../geometry/path';
import { getAxisPoint, type Pose } from '../geometry/pose';
import { createRange, getJitter } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const PEARL_RADIUS = 5.4;
const PEARL_SPACING = 8.8;
const MOUND = 'M-34 6C-64 -46 64 -46 34 6Z';

const BACK_STRANDS = [
  { x: -4, y: -38, angle: -86, length: 94, bend: -104 },
  { x: 6, y: -38, angle: 90, length: 110, bend: 106 },
  { x: -24, y: -12, angle: 50, length: 54, bend: 84 },
  { x: -26, y: -1, angle: 84, length: 52, bend: 12 },
];
const FRONT_STRANDS = [
  { x: -8, y: -27, angle: -104, length: 94, bend: -96 },
  { x: 10, y: -27, angle: 108, length: 72, bend: 82 },
  { x: -9, y: -10, angle: -150, length: 46, bend: -40 },
  { x: 1, y: -20, angle: 140, length: 46, bend: 46 },
];

function getPearlCenters(strand: Pose): Point[] {
  return createRange(0, 1, Math.round(strand.length / PEARL_SPACING)).map((fraction, index) => {
    const node = getAxisPoint(strand, fraction);
    return getAxisPoint({ ...node, angle: node.angle + 90 * (-1) ** index, length: 2.2 }, 1);
  });
}

function drawStrands(strands: Pose[], tone: Tone): Layer[] {
  const centers = strands.flatMap(getPearlCenters);
  const traceDiscs = (offset: number, radius: number) =>
    centers
      .map(({ x, y }, index) =>
        traceEllipse({ x: x - offset, y: y - offset }, radius * (1 + 0.12 * getJitter(index))),
      )
      .join('');
  return [
    drawStems(strands, plantTones.forest.base, 1.1),
    fillPath(traceDiscs(0, PEARL_RADIUS), tone.shade),
    fillPath(traceDiscs(1.7, 1.5), tone.detail),
  ];
}

export function drawStringOfPearls(): PlantDrawing {
  return {
    back: [fillPath(MOUND, plantTones.pine.shade), ...drawStrands(BACK_STRANDS, plantTones.grass)],
    front: drawStrands(FRONT_STRANDS, plantTones.lime),
  };
}
