import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { traceEdge } from '../foliage/leafTemplates';
import { drawLeaves } from '../foliage/leaves';
import { fillPath } from '../geometry/layer';
import { addReflection, traceEllipse } from '../geometry/path';
import { placeTemplate, TEMPLATE_LENGTH } from '../geometry/pose';
import { createRange, interpolateNumber } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const HALF_WIDTHS = [10, 10.5, 9, 6.8, 3.8, 0];

function traceTeeth(): string {
  const spacing = TEMPLATE_LENGTH / (HALF_WIDTHS.length - 1);
  const teeth = HALF_WIDTHS.slice(0, -1).flatMap((halfWidth, index) =>
    [0, 0.5].map(fraction => ({
      x: interpolateNumber(halfWidth, HALF_WIDTHS[index + 1] ?? 0, fraction) - 0.8,
      y: -(index + fraction) * spacing,
      angle: 70,
      length: 3,
    })),
  );
  return addReflection(placeTemplate('M60 0L0 -100L-60 0Z', teeth));
}

function traceSpots(): string {
  return createRange(-18, -74, 9)
    .map((y, index) => traceEllipse({ x: (-1) ** index * (5.5 + y / 18), y }, 0.8, 1.5))
    .join('');
}

export function drawAloe(): PlantDrawing {
  const leaf = { edge: traceEdge(HALF_WIDTHS), variegation: traceSpots() };
  const teeth = traceTeeth();
  const groups = [
    {
      tone: plantTones.teal,
      poses: arrangeFan({ count: 5, spread: 54, lengths: [134, 82], bend: 14, baseWidth: 24 }),
    },
    {
      tone: plantTones.grass,
      poses: arrangeFan({ count: 4, spread: 42, lengths: [122, 86], bend: -10, baseWidth: 24 }),
    },
    {
      tone: plantTones.sage,
      poses: arrangeFan({ count: 3, spread: 24, lengths: [80, 64], bend: 20, baseWidth: 20 }),
    },
  ];
  return {
    back: groups.flatMap(({ tone, poses }) => [
      fillPath(placeTemplate(teeth, poses), tone.base),
      ...drawLeaves(leaf, tone, poses),
    ]),
  };
}
