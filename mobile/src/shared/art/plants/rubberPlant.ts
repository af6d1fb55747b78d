import { artColors, plantTones } from '../../theme/artColors';
import { LANCE_EDGE, traceMidrib } from '../foliage/leafTemplates';
import { drawLeaves, type LeafGroup } from '../foliage/leaves';
import { fillPath, strokePath } from '../geometry/layer';
import { placeTemplate } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const LEAF_EDGE = 'M0 0C18 -2 28 -22 28 -46C28 -70 17 -86 5 -93C3 -95 1 -97 0 -100';
const GLOSS = 'M-14 -24C-17 -40 -16 -58 -11 -74C-23 -62 -25 -40 -14 -24Z';
const STEM = 'M0 6C4 -30 -3 -70 2 -106';
const SHEATH = { x: 2, y: -103, angle: 2, length: 36, bend: 18, widthScale: 0.55 };

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.burgundy,
    poses: [
      { x: 3, y: -96, angle: 42, length: 46, bend: 18 },
      { x: -1, y: -62, angle: -48, length: 62, bend: -22 },
    ],
  },
  {
    tone: plantTones.pine,
    poses: [
      { x: 2, y: -70, angle: 54, length: 62, bend: 24 },
      { x: 0, y: -34, angle: -58, length: 68, bend: -30 },
      { x: 3, y: -16, angle: 70, length: 58, bend: 28 },
    ],
  },
  {
    tone: plantTones.forest,
    poses: [
      { x: 0, y: -90, angle: -30, length: 48, bend: -18 },
      { x: 2, y: -42, angle: 56, length: 68, bend: 30 },
      { x: 0, y: -12, angle: -72, length: 48, bend: -24 },
    ],
  },
];

export function drawRubberPlant(): PlantDrawing {
  const leaf = { edge: LEAF_EDGE, veins: traceMidrib(), veinWidth: 1.2 };
  const leaves = LEAVES.flatMap(({ tone, poses }) => [
    ...drawLeaves(leaf, { ...tone, detail: plantTones.red.detail }, poses),
    fillPath(placeTemplate(GLOSS, poses), artColors.highlight, 0.22),
  ]);
  return {
    back: [
      strokePath(STEM, plantTones.bark.shade, 4),
      ...drawLeaves({ edge: LANCE_EDGE }, plantTones.red, [SHEATH]),
      ...leaves,
    ],
  };
}
