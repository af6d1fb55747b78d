import { plantTones } from '../../theme/artColors';
import { LANCE_EDGE, NEEDLE_EDGE, tracePinnateVeins } from '../foliage/leafTemplates';
import {
  drawFlatLeaves,
  drawLeafGroups,
  drawLeaves,
  getAllPoses,
  type LeafGroup,
} from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import type { PlantDrawing } from './plantDrawing';

const LEAF_EDGE = 'M0 0C16 -2 23 -16 24 -36C24 -40 24 -44 24 -48C23 -72 13 -92 0 -100';
const FLOWER_BASE = { x: 34, y: -86 };
const BRACT = { x: 30, y: -85, angle: 90, length: 52, bend: -16, widthScale: 0.6 };
const SEPALS = [
  { x: 40, y: -88, angle: -16, length: 38, widthScale: 0.75 },
  { x: 42, y: -88, angle: 10, length: 44, widthScale: 0.7 },
  { x: 44, y: -88, angle: 34, length: 40, widthScale: 0.7 },
];
const PETAL = { x: 46, y: -88, angle: 58, length: 36 };

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -8, y: -62, angle: -6, length: 78, bend: -14 },
      { x: 32, y: -34, angle: 46, length: 62, bend: 36 },
    ],
  },
  { tone: plantTones.forest, poses: [{ x: -32, y: -42, angle: -36, length: 72, bend: -26 }] },
  { tone: plantTones.grass, poses: [{ x: 2, y: -20, angle: 0, length: 58, bend: 16 }] },
];

export function drawBirdOfParadise(): PlantDrawing {
  const leaf = { edge: LEAF_EDGE, veins: tracePinnateVeins([15, 20, 21, 20, 17, 12], 9) };
  return {
    back: [
      drawStalks([...getAllPoses(LEAVES), FLOWER_BASE], plantTones.grass.shade, 3.2),
      ...drawLeafGroups(leaf, LEAVES),
      ...drawLeaves({ edge: LANCE_EDGE }, plantTones.orange, SEPALS),
      drawFlatLeaves(NEEDLE_EDGE, plantTones.violet.shade, [PETAL]),
      ...drawLeaves({ edge: LANCE_EDGE }, { ...plantTones.teal, base: plantTones.burgundy.base }, [
        BRACT,
      ]),
    ],
  };
}
