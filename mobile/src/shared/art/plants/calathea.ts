import { plantTones } from '../../theme/artColors';
import { arrangeAlongStems, type StemLayout } from '../foliage/arrangements';
import { LANCE_EDGE, traceMidrib } from '../foliage/leafTemplates';
import { drawLeafGroups, getAllPoses, type LeafGroup } from '../foliage/leaves';
import { drawStalks } from '../foliage/stems';
import { traceSymmetricOutline } from '../geometry/path';
import { placeTemplate } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const LEAF_EDGE = 'M0 0C22 0 35 -20 35 -46C35 -74 18 -92 0 -100';
const FEATHER_MARKS: StemLayout = {
  nodeCount: 4,
  start: 0.14,
  angles: [66, 40],
  lengths: [26, 33, 24],
};
const MIDRIB = { x: 0, y: 0, angle: 0, length: 70 };

const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.burgundy,
    poses: [
      { x: -22, y: -70, angle: -26, length: 60, bend: -14, widthScale: 0.8 },
      { x: 36, y: -52, angle: 42, length: 60, bend: 16, widthScale: 0.8 },
    ],
  },
  {
    tone: { ...plantTones.grass, detail: plantTones.pine.shade },
    poses: [
      { x: 8, y: -74, angle: 8, length: 64, bend: 12 },
      { x: -34, y: -40, angle: -52, length: 62, bend: -20 },
      { x: 32, y: -22, angle: 70, length: 56, bend: 22 },
    ],
  },
  {
    tone: { ...plantTones.mint, detail: plantTones.pine.base },
    poses: [
      { x: 2, y: -22, angle: 2, length: 62, bend: 14 },
      { x: -18, y: -14, angle: -70, length: 46, bend: -24 },
    ],
  },
];

export function drawCalathea(): PlantDrawing {
  const marks = arrangeAlongStems([MIDRIB], FEATHER_MARKS);
  const variegation = placeTemplate(traceSymmetricOutline(LANCE_EDGE), marks);
  const veins = traceMidrib() + traceSymmetricOutline(LEAF_EDGE);
  const leaf = { edge: LEAF_EDGE, variegation, veins, veinWidth: 1.3 };
  const stalks = drawStalks(getAllPoses(LEAVES), plantTones.burgundy.base, 2);
  return { back: [stalks, ...drawLeafGroups(leaf, LEAVES)] };
}
