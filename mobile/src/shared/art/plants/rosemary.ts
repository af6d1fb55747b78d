import { plantTones } from '../../theme/artColors';
import {
  arrangeAlongStems,
  arrangeFan,
  arrangeWhorls,
  type StemLayout,
} from '../foliage/arrangements';
import { NEEDLE_EDGE, PADDLE_EDGE } from '../foliage/leafTemplates';
import { drawFlatLeaves } from '../foliage/leaves';
import { drawStems } from '../foliage/stems';
import { getAxisPoint, type Pose } from '../geometry/pose';
import { getJitter } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const NEEDLES: StemLayout = {
  nodeCount: 9,
  start: 0.26,
  angles: [50, 30],
  lengths: [13, 16, 11],
  bend: -14,
};

export function drawRosemary(): PlantDrawing {
  const tallSprigs = arrangeFan({
    count: 5,
    spread: 42,
    lengths: [126, 102],
    bend: -30,
    baseWidth: 30,
  });
  const shortSprigs = arrangeFan({
    count: 6,
    spread: 58,
    lengths: [100, 62],
    bend: -32,
    baseWidth: 36,
  });
  const flowers = tallSprigs.flatMap((sprig, index) =>
    [0.72, 0.88].map(fraction => {
      const node = getAxisPoint(sprig, fraction + 0.04 * getJitter(index));
      return { ...node, x: node.x + (fraction - 0.8) * 50, length: 5.6 };
    }),
  );
  const drawSprigs = (sprigs: Pose[], color: string) => [
    drawStems(sprigs, plantTones.bark.base, 1.8),
    drawFlatLeaves(NEEDLE_EDGE, color, arrangeAlongStems(sprigs, NEEDLES)),
  ];
  return {
    back: [
      ...drawSprigs(tallSprigs, plantTones.forest.shade),
      ...drawSprigs(shortSprigs, plantTones.sage.base),
      drawFlatLeaves(PADDLE_EDGE, plantTones.violet.detail, arrangeWhorls(flowers, 4)),
    ],
  };
}
