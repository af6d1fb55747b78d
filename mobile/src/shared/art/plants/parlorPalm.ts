import { plantTones } from '../../theme/artColors';
import { drawFronds, type FrondShape } from '../foliage/fronds';
import { NEEDLE_EDGE } from '../foliage/leafTemplates';
import type { LeafGroup } from '../foliage/leaves';
import type { PlantDrawing } from './plantDrawing';

const FROND: FrondShape = {
  leafletEdge: NEEDLE_EDGE,
  layout: { nodeCount: 6, start: 0.44, angles: [44, 22], lengths: [30, 33, 23], bend: 24 },
  stemWidth: 1.6,
};

const FRONDS: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -5, y: 6, angle: -4, length: 114, bend: -48 },
      { x: 10, y: 6, angle: 14, length: 84, bend: 84 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 2, y: 6, angle: -2, length: 124, bend: 26 },
      { x: -10, y: 6, angle: -14, length: 82, bend: -86 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: 6, y: 6, angle: 6, length: 102, bend: 54 },
      { x: -2, y: 6, angle: 2, length: 78, bend: -36 },
    ],
  },
];

export function drawParlorPalm(): PlantDrawing {
  return { back: drawFronds(FROND, FRONDS) };
}
