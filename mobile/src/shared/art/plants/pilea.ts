import { plantTones } from '../../theme/artColors';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { traceEllipse } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

/** The stalk joins a pilea leaf inside its blade, so a pose is the leaf's center and radius. */
const COIN_EDGE = 'M0 100C54 100 96 56 96 0C96 -56 54 -100 0 -100';

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -38, y: -90, angle: -30, length: 18 },
      { x: 58, y: -64, angle: 50, length: 19 },
      { x: -66, y: -24, angle: -70, length: 18, widthScale: 0.8 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 34, y: -94, angle: 24, length: 19 },
      { x: -58, y: -60, angle: -48, length: 20 },
      { x: 66, y: -24, angle: 78, length: 18, widthScale: 0.75 },
    ],
  },
  {
    tone: plantTones.grass,
    poses: [
      { x: -4, y: -110, angle: -6, length: 18 },
      { x: 28, y: -46, angle: 30, length: 20 },
      { x: -30, y: -30, angle: -40, length: 17 },
    ],
  },
  {
    tone: plantTones.lime,
    poses: [
      { x: -10, y: -66, angle: -14, length: 17 },
      { x: 6, y: -20, angle: 20, length: 10 },
    ],
  },
];

export function drawPilea(): PlantDrawing {
  const leaf = { edge: COIN_EDGE, variegation: traceEllipse({ x: 0, y: -30 }, 13) };
  const stalks = drawStalks(getAllPoses(LEAVES), plantTones.lime.shade, 1.8);
  return { back: [stalks, ...drawLeafGroups(leaf, LEAVES)] };
}
