import { plantTones } from '../../theme/artColors';
import { arrangePalmately } from '../foliage/arrangements';
import { traceMidrib } from '../foliage/leafTemplates';
import { drawLeafGroups, type LeafGroup } from '../foliage/leaves';
import { type Layer, strokePath } from '../geometry/layer';
import { createRange } from '../geometry/sequences';
import type { PlantDrawing } from './plantDrawing';

const LEAFLET_EDGE = 'M0 0C8 -16 22 -40 22 -62C22 -82 8 -90 0 -100';

/** Each pose is a whole compound leaf: its center, direction and longest leaflet. */
const LEAVES: LeafGroup[] = [
  {
    tone: plantTones.pine,
    poses: [
      { x: -32, y: -94, angle: -52, length: 42 },
      { x: 48, y: -56, angle: 104, length: 42 },
    ],
  },
  { tone: plantTones.forest, poses: [{ x: -46, y: -54, angle: -112, length: 42 }] },
  { tone: plantTones.grass, poses: [{ x: 22, y: -94, angle: 28, length: 45 }] },
];
const STALKS =
  'M0 -52Q-10 -78 -32 -94M0 -52Q24 -68 48 -56M0 -52Q-22 -66 -46 -54M0 -52Q6 -76 22 -94';

/** Draws the strands of the braided trunk that lean toward `side` (-1 is left, 1 is right). */
function drawBraidStrands(side: number, color: string): Layer {
  const strands = createRange(8, -37, 4).map((y, index) => {
    const x = side * (6.5 - index);
    return `M${-x} ${y}C${-x} ${y - 8} ${x} ${y - 7} ${x} ${y - 15}`;
  });
  return strokePath(strands.join(''), color, 7.5);
}

export function drawMoneyTree(): PlantDrawing {
  const leaflets = LEAVES.map(({ tone, poses }) => ({
    tone,
    poses: arrangePalmately(poses, 5, 104),
  }));
  return {
    back: [
      strokePath(STALKS, plantTones.grass.shade, 2.2),
      drawBraidStrands(-1, plantTones.bark.shade),
      drawBraidStrands(1, plantTones.bark.detail),
      ...drawLeafGroups({ edge: LEAFLET_EDGE, veins: traceMidrib() }, leaflets),
    ],
  };
}
