import { plantTones } from '../../theme/artColors';
import { HEART_EDGE, tracePinnateVeins } from '../foliage/leafTemplates';
import { drawLeafGroups, drawLeaves, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { strokePath } from '../geometry/layer';
import { placeTemplate } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const SPADIX = 'M0 -10Q-4 -36 -26 -56';
const FLOWERS = [
  { x: -38, y: -80, angle: -44, length: 38, widthScale: 1.15 },
  { x: 4, y: -100, angle: 14, length: 40, widthScale: 1.15 },
  { x: 44, y: -72, angle: 62, length: 37, widthScale: 1.15 },
];

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -40, y: -44, angle: -92, length: 50, bend: -26 },
      { x: 6, y: -48, angle: 8, length: 44, bend: 16 },
    ],
  },
  { tone: plantTones.forest, poses: [{ x: 36, y: -36, angle: 100, length: 54, bend: 28 }] },
  { tone: plantTones.grass, poses: [{ x: -12, y: -34, angle: -128, length: 48, bend: -20 }] },
];

export function drawAnthurium(): PlantDrawing {
  const leaf = { edge: HEART_EDGE, veins: tracePinnateVeins([32, 26, 14]) };
  return {
    back: [
      drawStalks([...getAllPoses(LEAVES), ...FLOWERS], plantTones.grass.shade, 2),
      ...drawLeaves(leaf, plantTones.red, FLOWERS),
      strokePath(placeTemplate(SPADIX, FLOWERS), plantTones.yellow.base, 4.2),
    ],
    front: drawLeafGroups(leaf, LEAVES),
  };
}
