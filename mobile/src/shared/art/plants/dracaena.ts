import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { traceEdge } from '../foliage/leafTemplates';
import { drawFlatLeaves } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import type { Layer } from '../geometry/layer';
import type { Point } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const CROWNS = [
  { x: 14, y: -84 },
  { x: -36, y: -46 },
];

function drawCrown(origin: Point): Layer[] {
  const edge = traceEdge([1.5, 5, 6, 4.5, 0]);
  const outerLeaves = arrangeFan({ origin, count: 12, spread: 98, lengths: [55, 48], bend: 55 });
  const middleLeaves = arrangeFan({ origin, count: 9, spread: 72, lengths: [50, 48], bend: 42 });
  const innerLeaves = arrangeFan({ origin, count: 6, spread: 44, lengths: [36, 34], bend: 30 });
  return [
    drawFlatLeaves(edge, plantTones.pine.base, outerLeaves),
    drawFlatLeaves(edge, plantTones.grass.shade, middleLeaves),
    drawFlatLeaves(edge, plantTones.lime.base, innerLeaves),
  ];
}

export function drawDracaena(): PlantDrawing {
  return { back: [drawStalks(CROWNS, plantTones.bark.base, 6), ...CROWNS.flatMap(drawCrown)] };
}
