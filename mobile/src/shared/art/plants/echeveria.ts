import { plantTones } from '../../theme/artColors';
import { arrangeWhorls } from '../foliage/arrangements';
import { drawLeaves } from '../foliage/leaves';
import { transformPath } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const SPOON_EDGE = 'M0 0C12 -12 28 -42 28 -64C28 -84 10 -90 0 -100';
const BLUSHED_TIP = 'M22 -81C16 -89 7 -93 0 -100C-7 -93 -16 -89 -22 -81C-8 -91 8 -91 22 -81Z';
const CENTER = { x: 0, y: -30 };
/** The rosette is seen at an angle, so its height is foreshortened. */
const VERTICAL_SCALE = 0.76;

const WHORLS = [
  { tone: plantTones.teal, count: 11, angle: 0, length: 66 },
  { tone: plantTones.sage, count: 9, angle: 20, length: 53 },
  { tone: plantTones.mint, count: 7, angle: 0, length: 39 },
  { tone: plantTones.sage, count: 5, angle: 30, length: 25 },
  { tone: plantTones.mint, count: 4, angle: 10, length: 13 },
];

export function drawEcheveria(): PlantDrawing {
  const leaf = { edge: SPOON_EDGE, variegation: BLUSHED_TIP };
  const rosette = WHORLS.flatMap(({ tone, count, angle, length }, index) => {
    const center = { x: 0, y: -3 * index, angle, length, widthScale: 1 + 0.12 * index };
    return drawLeaves(
      leaf,
      { ...tone, detail: plantTones.pink.shade },
      arrangeWhorls([center], count),
    );
  });
  const front = rosette.map(layer => ({
    ...layer,
    path: transformPath(layer.path, ({ x, y }) => ({ x, y: CENTER.y + y * VERTICAL_SCALE })),
  }));
  return { back: [], front };
}
