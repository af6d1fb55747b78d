import { plantTones } from '../../theme/artColors';
import { arrangeAlongStems, arrangeFan, type StemLayout } from '../foliage/arrangements';
import { OVAL_EDGE } from '../foliage/leafTemplates';
import { drawVine } from '../foliage/vines';
import { addReflection } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const STRIPE = 'M5 -10C26 -24 26 -60 5 -84C12 -60 12 -34 5 -10Z';
const DARK_TONE = { ...plantTones.burgundy, detail: plantTones.teal.base };
const LIGHT_TONE = { ...plantTones.plum, detail: plantTones.mint.base };

const STEMS = [
  { x: -8, y: 1, angle: -48, length: 80, bend: -128 },
  { x: 10, y: 1, angle: 40, length: 78, bend: 120 },
  { x: 2, y: 1, angle: 2, length: 82, bend: 34 },
];

export function drawTradescantia(): PlantDrawing {
  const layout: StemLayout = {
    nodeCount: 5,
    start: 0.14,
    angles: [58, 48],
    lengths: [32, 33, 25],
    isAlternate: true,
  };
  const backStems = arrangeFan({
    count: 2,
    spread: 20,
    lengths: [70, 70],
    bend: 30,
    baseWidth: 12,
  });
  return drawVine({
    leaf: { edge: OVAL_EDGE, variegation: addReflection(STRIPE) },
    stemColor: plantTones.burgundy.base,
    crown: [{ tone: DARK_TONE, poses: arrangeAlongStems(backStems, layout) }],
    stems: STEMS,
    layout,
    tones: [{ ...plantTones.burgundy, detail: plantTones.sage.base }, LIGHT_TONE],
  });
}
