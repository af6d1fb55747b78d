import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { OVAL_EDGE } from '../foliage/leafTemplates';
import { drawFlatLeaves } from '../foliage/leaves';
import { fillPath, strokePath } from '../geometry/layer';
import { traceEllipse, traceSymmetricOutline } from '../geometry/path';
import { placeTemplate } from '../geometry/pose';
import { createRange } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const COLUMN_EDGE = 'M0 8C6 8 12 8 17 8C20 -24 22 -60 20 -96C19 -112 10 -120 0 -120';
const ARMS = 'M-12 -36C-40 -34 -45 -46 -45 -78M12 -22C40 -20 46 -32 46 -58';
const RIBS = 'M0 4L0 -116M-9 4C-12 -40 -15 -100 -5 -115M9 4C12 -40 15 -100 5 -115';
const SPINE_CLUSTER = 'M-70 -70L0 0L70 -70M0 0L0 -100';
const ARM_SPINES = [
  { x: -45, y: -74 },
  { x: -43, y: -54 },
  { x: -31, y: -39 },
  { x: 46, y: -54 },
  { x: 41, y: -33 },
];
const FLOWER_BASE = { x: 6, y: -116 };

export function drawCactus(): PlantDrawing {
  const { forest, grass, pink, white } = plantTones;
  const columnSpines = createRange(-8, -102, 13).map((y, index) => ({
    x: ((index % 3) - 1) * 11,
    y,
  }));
  const spines = [...columnSpines, ...ARM_SPINES].map(point => ({
    ...point,
    angle: 0,
    length: 3.6,
  }));
  const outerPetals = arrangeFan({ origin: FLOWER_BASE, count: 5, spread: 76, lengths: [21, 17] });
  const innerPetals = arrangeFan({ origin: FLOWER_BASE, count: 4, spread: 54, lengths: [16, 14] });
  return {
    back: [
      strokePath(ARMS, forest.base, 22),
      strokePath(ARMS, grass.shade, 11),
      strokePath(ARMS, forest.shade, 1.4),
      fillPath(traceSymmetricOutline(COLUMN_EDGE), grass.base),
      fillPath(COLUMN_EDGE, grass.shade),
      strokePath(RIBS, forest.shade, 1.4),
      strokePath(placeTemplate(SPINE_CLUSTER, spines), white.shade, 0.9),
      drawFlatLeaves(OVAL_EDGE, pink.shade, outerPetals),
      drawFlatLeaves(OVAL_EDGE, pink.base, innerPetals),
      fillPath(traceEllipse(FLOWER_BASE, 3.6, 2.8), plantTones.yellow.base),
    ],
  };
}
