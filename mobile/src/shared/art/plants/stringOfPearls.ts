import { plantTones, type Tone } from '../../theme/artColors';
import { drawStems } from '../foliage/stems';
import { fillPath, type Layer } from '../geometry/layer';
import { traceEllipse, type Point } from '../geometry/path';
import { getAxisPoint, type Pose } from '../geometry/pose';
import { createRange, getJitter } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const PEARL_RADIUS = 4.6;
const PEARL_SPACING = 8.6;

const BACK_STRANDS = [
  { x: -8, y: -14, angle: -24, length: 100, bend: -172 },
  { x: 8, y: -16, angle: 22, length: 92, bend: 172 },
  { x: -26, y: 0, angle: -8, length: 84, bend: 196 },
  { x: -14, y: -2, angle: 10, length: 42, bend: 160 },
  { x: -4, y: -24, angle: -8, length: 34, bend: -50 },
  { x: 4, y: -24, angle: 0, length: 44, bend: 60 },
];
const FRONT_STRANDS = [
  { x: -8, y: -14, angle: -84, length: 88, bend: -116 },
  { x: 8, y: -18, angle: 84, length: 84, bend: 112 },
  { x: -8, y: -4, angle: -136, length: 46, bend: -56 },
  { x: 10, y: -6, angle: 140, length: 58, bend: 50 },
  { x: 0, y: -20, angle: 172, length: 38, bend: 14 },
];

function getPearlCenters(strand: Pose): Point[] {
  return createRange(0, 1, Math.round(strand.length / PEARL_SPACING)).map((fraction, index) => {
    const node = getAxisPoint(strand, fraction);
    return getAxisPoint({ ...node, angle: node.angle + 90 * (-1) ** index, length: 2.6 }, 1);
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
    fillPath(traceDiscs(0.6, PEARL_RADIUS - 1), tone.base),
    fillPath(traceDiscs(1.6, 1.1), tone.detail),
  ];
}

export function drawStringOfPearls(): PlantDrawing {
  return {
    back: drawStrands(BACK_STRANDS, plantTones.forest),
    front: drawStrands(FRONT_STRANDS, plantTones.lime),
  };
}
