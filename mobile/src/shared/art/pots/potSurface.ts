import { type Point, tracePolyline } from '../geometry/path';
import { createRange, interpolateNumber } from '../geometry/sequences';

/** The radii of the elliptical rim that all pots share, so that any plant fits any pot. */
export const RIM_RADIUS_X = 34;
export const RIM_RADIUS_Y = 5;

const EDGE_SAMPLE_COUNT = 20;

/** The silhouette of a round pot, from the rim down. */
export interface PotProfile {
  height: number;
  /** Control values of a cubic Bézier curve that starts at the rim's radius. */
  radii: [upper: number, lower: number, base: number];
  cornerRadius: number;
}

/** `left` and `right` run from -1 to 1 across the pot. `top` and `bottom` are depths. */
interface SurfaceRegion {
  top?: number;
  bottom?: number;
  left?: number;
  right?: number;
}

function getRadius({ height, radii, cornerRadius }: PotProfile, depth: number): number {
  const [upper, lower, base] = radii;
  const fraction = depth / height;
  const remainder = 1 - fraction;
  const radius =
    remainder ** 3 * RIM_RADIUS_X +
    3 * remainder ** 2 * fraction * upper +
    3 * remainder * fraction ** 2 * lower +
    fraction ** 3 * base;
  const cornerDepth = Math.min(cornerRadius, Math.max(0, depth - height + cornerRadius));
  return radius - cornerRadius + Math.sqrt(cornerRadius ** 2 - cornerDepth ** 2);
}

/** Projects a point of the front surface: `offset` is -1 at the left edge and 1 at the right. */
export function getSurfacePoint(profile: PotProfile, offset: number, depth: number): Point {
  // Horizontal lines flatten toward the base, so that the pot stands level on the shelf.
  const sag = RIM_RADIUS_Y * (1 - (depth / profile.height) ** 3);
  return {
    x: offset * getRadius(profile, depth),
    y: depth + sag * Math.sqrt(Math.max(0, 1 - offset ** 2)),
  };
}

/** Samples densely near both ends, where the silhouette curves most. */
function sampleEdge(start: number, end: number): number[] {
  return createRange(0, Math.PI, EDGE_SAMPLE_COUNT).map(angle =>
    interpolateNumber(start, end, (1 - Math.cos(angle)) / 2),
  );
}

/** Returns the outline of a region of the front surface, by default all of it. */
export function traceRegion(profile: PotProfile, region: SurfaceRegion = {}): string {
  const { top = 0, bottom = profile.height, left = -1, right = 1 } = region;
  const outline = tracePolyline([
    ...sampleEdge(top, bottom).map(depth => getSurfacePoint(profile, left, depth)),
    ...sampleEdge(left, right).map(offset => getSurfacePoint(profile, offset, bottom)),
    ...sampleEdge(bottom, top).map(depth => getSurfacePoint(profile, right, depth)),
    ...sampleEdge(right, left).map(offset => getSurfacePoint(profile, offset, top)),
  ]);
  return `${outline}Z`;
}

/** Returns a horizontal line around the pot, inset to leave room for a stroke's round caps. */
export function traceRing(profile: PotProfile, depth: number): string {
  return tracePolyline(
    sampleEdge(-0.98, 0.98).map(offset => getSurfacePoint(profile, offset, depth)),
  );
}

/** Returns a line down the pot that follows its silhouette. */
export function traceMeridian(profile: PotProfile, offset: number, top: number, bottom: number) {
  return tracePolyline(
    sampleEdge(top, bottom).map(depth => getSurfacePoint(profile, offset, depth)),
  );
}
