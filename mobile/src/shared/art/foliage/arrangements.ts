import type { Point } from '../geometry/path';
import { getAxisPoint, type Pose } from '../geometry/pose';
import { createRange, getJitter, interpolateNumber } from '../geometry/sequences';

interface FanLayout {
  count: number;
  /** The angle of the outermost poses, in degrees from vertical. */
  spread: number;
  lengths: [center: number, outer: number];
  /** The outward bend of the outermost poses. */
  bend?: number;
  /** The distance between the outermost bases. */
  baseWidth?: number;
  origin?: Point;
}

export interface StemLayout {
  nodeCount: number;
  /** The fraction of the stem below the first node. */
  start: number;
  /** The angle between a leaf and the stem, at the first and the last node. */
  angles: [first: number, last: number];
  lengths: [first: number, middle: number, last: number];
  /** The bend of each leaf away from the stem's tip. */
  bend?: number;
  /** One leaf per node, on alternating sides, rather than a pair. */
  isAlternate?: boolean;
}

const BELOW_RIM = { x: 0, y: 7 };

/** Spreads slightly irregular poses around an origin, which defaults to the soil. */
export function arrangeFan(layout: FanLayout): Pose[] {
  const { count, spread, lengths, bend = 0, baseWidth = 0, origin = BELOW_RIM } = layout;
  return createRange(-1, 1, count).map((offset, index) => ({
    x: origin.x + (offset * baseWidth) / 2,
    y: origin.y,
    angle: offset * spread,
    length: interpolateNumber(...lengths, Math.abs(offset)) * (1 + 0.05 * getJitter(index + count)),
    bend: bend * (offset + 0.12 * getJitter(index)),
  }));
}

/** Spaces `count` poses evenly around each center, starting at the center's own angle. */
export function arrangeWhorls(centers: Pose[], count: number): Pose[] {
  const angles = createRange(0, 360 - 360 / count, count);
  return centers.flatMap(center =>
    angles.map(angle => ({ ...center, angle: center.angle + angle })),
  );
}

/** Returns the poses of the leaves along each stem, ending with one at its tip. */
export function arrangeAlongStems(stems: Pose[], layout: StemLayout): Pose[] {
  const { nodeCount, start, angles, bend = 0, isAlternate = false } = layout;
  const [firstLength, middleLength, lastLength] = layout.lengths;
  return stems.flatMap(stem => {
    const sideLeaves = createRange(0, 1, nodeCount).flatMap((progress, index) => {
      const node = getAxisPoint(stem, interpolateNumber(start, 1, index / (nodeCount - 0.4)));
      const endLength = progress < 0.5 ? firstLength : lastLength;
      const sides = isAlternate ? [(-1) ** index] : [-1, 1];
      return sides.map(side => ({
        ...node,
        angle: node.angle + side * interpolateNumber(...angles, progress),
        length: interpolateNumber(middleLength, endLength, (2 * progress - 1) ** 2),
        bend: side * bend,
      }));
    });
    return [...sideLeaves, { ...getAxisPoint(stem, 1), length: lastLength }];
  });
}

/** Splits each leaf into `count` segments that radiate up to `spread` degrees from its axis. */
export function arrangePalmately(leaves: Pose[], count: number, spread: number): Pose[] {
  return leaves.flatMap(leaf =>
    createRange(-1, 1, count).map(offset => ({
      ...leaf,
      angle: leaf.angle + offset * spread,
      length: leaf.length * (1 - 0.2 * offset ** 2),
    })),
  );
}
