import { plantTones } from '../../theme/artColors';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { traceEllipse } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

/** The stalk joins a pilea leaf inside its blade, so the edge starts below (0, 0). */
const COIN_EDGE = 'M0 60C28 60 48 38 48 10C48 -18 28 -40 0 -40';

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -38, y: -92, angle: -30, length: 36 },
      { x: 58, y: -66, angle: 50, length: 37 },
      { x: -66, y: -28, angle: -70, length: 35, widthScale: 0.85 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 34, y: -96, angle: 24, length: 38 },
      { x: -58, y: -62, angle: -48, length: 39 },
      { x: 66, y: -28, angle: 78, length: 36, widthScale: 0.8 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: -4, y: -112, angle: -6, length: 35 },
      { x: 30, y: -46, angle: 30, length: 40 },
      { x: -32, y: -30, angle: -40, length: 34 },
    ],
  },
  {
    tone: plantTones.lime,
    poses: [
      { x: -12, y: -68, angle: -14, length: 32 },
      { x: 8, y: -20, angle: 20, length: 19 },
    ],
  },
];

export function drawPilea(): PlantDrawing {
  const leaf = { edge: COIN_EDGE, variegation: traceEllipse({ x: 0, y: -6 }, 6) };
  const stalks = drawStalks(getAllPoses(LEAVES), plantTones.lime.shade, 1.8);
  return { back: [stalks, ...drawLeafGroups(leaf, LEAVES)] };
}
