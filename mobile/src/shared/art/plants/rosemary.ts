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
  nodeCount: 11,
  start: 0.18,
  angles: [50, 30],
  lengths: [15, 17, 11],
  bend: -14,
};

export function drawRosemary(): PlantDrawing {
  const tallSprigs = arrangeFan({
    count: 5,
    spread: 42,
    lengths: [130, 88],
    bend: -20,
    baseWidth: 30,
  });
  const shortSprigs = arrangeFan({
    count: 4,
    spread: 30,
    lengths: [104, 76],
    bend: -14,
    baseWidth: 24,
  });
  const flowers = tallSprigs.flatMap((sprig, index) =>
    [0.72, 0.88].map(fraction => {
      const node = getAxisPoint(sprig, fraction + 0.04 * getJitter(index));
      return { ...node, x: node.x + (fraction - 0.8) * 50, length: 4.6 };
    }),
  );
  const drawSprigs = (sprigs: Pose[], color: string) => [
    drawStems(sprigs, plantTones.bark.base, 1.8),
    drawFlatLeaves(NEEDLE_EDGE, color, arrangeAlongStems(sprigs, NEEDLES)),
  ];
  return {
    back: [
      ...drawSprigs(tallSprigs, plantTones.teal.shade),
      ...drawSprigs(shortSprigs, plantTones.sage.base),
      drawFlatLeaves(PADDLE_EDGE, plantTones.violet.detail, arrangeWhorls(flowers, 4)),
    ],
  };
}
