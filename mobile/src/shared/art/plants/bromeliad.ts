import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { traceEdge } from '../foliage/leafTemplates';
import { drawLeafGroups } from '../foliage/leaves';
import type { PlantDrawing } from './plantDrawing';

/** Tiers of bracts, from the top of the flower spike down. */
const BRACT_TIERS = [
  { tone: plantTones.yellow, y: -92, count: 3, spread: 22, length: 30 },
  { tone: plantTones.orange, y: -76, count: 4, spread: 40, length: 36 },
  { tone: plantTones.coral, y: -54, count: 5, spread: 46, length: 44 },
  { tone: plantTones.red, y: -32, count: 4, spread: 34, length: 48 },
];

export function drawBromeliad(): PlantDrawing {
  const bracts = BRACT_TIERS.map(({ tone, y, count, spread, length }) => ({
    tone,
    poses: arrangeFan({ origin: { x: 0, y }, count, spread, lengths: [length, length], bend: 34 }),
  }));
  const leaves = [
    {
      tone: plantTones.pine,
      poses: arrangeFan({ count: 2, spread: 18, lengths: [102, 102], bend: 62, baseWidth: 10 }),
    },
    {
      tone: plantTones.forest,
      poses: arrangeFan({ count: 3, spread: 28, lengths: [62, 92], bend: 96, baseWidth: 14 }),
    },
    {
      tone: plantTones.grass,
      poses: arrangeFan({ count: 4, spread: 42, lengths: [52, 68], bend: 104, baseWidth: 16 }),
    },
  ];
  return {
    back: [
      ...drawLeafGroups({ edge: traceEdge([5, 13, 14, 9, 0]) }, bracts),
      ...drawLeafGroups({ edge: traceEdge([5, 7.5, 8.5, 8.5, 6.5, 0]) }, leaves),
    ],
  };
}
