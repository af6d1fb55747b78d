import { plantTones, type Tone } from '../../theme/artColors';
import { arrangeAlongStems, type StemLayout } from '../foliage/arrangements';
import { OVAL_EDGE } from '../foliage/leafTemplates';
import { drawLeaves } from '../foliage/leaves';
import { drawStems } from '../foliage/stems';
import { addReflection } from '../geometry/path';
import type { Pose } from '../geometry/pose';
import type { PlantDrawing } from './plantDrawing';

const STRIPE = 'M6 -12C22 -26 22 -60 5 -82C12 -60 13 -34 6 -12Z';
const LEAF_LAYOUT: StemLayout = {
  nodeCount: 4,
  start: 0.22,
  angles: [56, 52],
  lengths: [36, 34, 27],
  isAlternate: true,
};

const BACK_STEMS = [
  { x: -8, y: 4, angle: -20, length: 84, bend: -30 },
  { x: 10, y: 4, angle: 30, length: 72, bend: 26 },
];
const FRONT_STEMS = [
  { x: -12, y: -2, angle: -70, length: 64, bend: -104 },
  { x: 12, y: 1, angle: 66, length: 62, bend: 100 },
  { x: 0, y: 1, angle: -6, length: 92, bend: 24 },
];

export function drawTradescantia(): PlantDrawing {
  const leaf = { edge: OVAL_EDGE, variegation: addReflection(STRIPE) };
  const drawShoots = (stems: Pose[], tone: Tone) => [
    drawStems(stems, tone.shade, 2),
    ...drawLeaves(leaf, tone, arrangeAlongStems(stems, LEAF_LAYOUT)),
  ];
  return {
    back: drawShoots(BACK_STEMS, plantTones.teal),
    front: drawShoots(FRONT_STEMS, plantTones.plum),
  };
}
