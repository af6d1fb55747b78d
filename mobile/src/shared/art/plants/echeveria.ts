import { plantTones } from '../../theme/artColors';
import { arrangeFan } from '../foliage/arrangements';
import { HEART_EDGE } from '../foliage/leafTemplates';
import { drawLeaves } from '../foliage/leaves';
import { strokePath } from '../geometry/layer';
import { addReflection } from '../geometry/path';
import type { PlantDrawing } from './plantDrawing';

const SPOON_EDGE = 'M0 0C12 -12 24 -38 24 -60C24 -82 8 -88 0 -100';
const BLUSHED_MARGIN = 'M24 -62C23 -82 8 -88 0 -100';
const FLOWER_STALK = 'M12 -40C18 -84 24 -120 48 -116C58 -114 63 -106 64 -98';
const FLOWERS = [
  { x: 36, y: -115, angle: 165, length: 16 },
  { x: 52, y: -115, angle: 186, length: 15 },
  { x: 64, y: -100, angle: 172, length: 14 },
];

/** Rows of leaves from back to front. Each row is shorter, so the tips behind it stay visible. */
const ROWS = [
  { tone: plantTones.teal, count: 7, spread: 88, length: 76, widthScale: 0.9 },
  { tone: plantTones.sage, count: 6, spread: 74, length: 59, widthScale: 0.95 },
  { tone: plantTones.mint, count: 5, spread: 62, length: 42, widthScale: 1 },
  { tone: plantTones.sage, count: 2, spread: 26, length: 27, widthScale: 1.3 },
];
const FRONT_LEAVES = [
  { x: 0, y: -4, angle: -112, length: 48, bend: 14 },
  { x: 0, y: -4, angle: 112, length: 48, bend: -14 },
];
const FRONT_CENTER_LEAF = { x: 0, y: -7, angle: 180, length: 26, widthScale: 2.6 };

export function drawEcheveria(): PlantDrawing {
  const leaf = { edge: SPOON_EDGE, veins: addReflection(BLUSHED_MARGIN), veinWidth: 1.4 };
  const rows = ROWS.map(({ tone, count, spread, length, widthScale }) => ({
    tone,
    poses: arrangeFan({
      origin: { x: 0, y: -4 },
      count,
      spread,
      lengths: [length, length * 0.9],
    }).map(pose => ({ ...pose, widthScale })),
  }));
  const groups = [
    ...rows,
    { tone: plantTones.teal, poses: FRONT_LEAVES },
    { tone: plantTones.sage, poses: [FRONT_CENTER_LEAF] },
  ];
  return {
    back: [
      strokePath(FLOWER_STALK, plantTones.burgundy.detail, 2),
      ...drawLeaves({ edge: HEART_EDGE }, plantTones.coral, FLOWERS),
    ],
    front: groups.flatMap(({ tone, poses }) =>
      drawLeaves(leaf, { ...tone, detail: plantTones.coral.detail }, poses),
    ),
  };
}
