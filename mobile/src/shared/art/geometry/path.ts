/**
 * Helpers for SVG path data. Paths use only the absolute commands M, L, Q, C and Z, so every
 * number belongs to an "x y" pair. Filled shapes that may be merged wind counterclockwise:
 * overlapping subpaths of opposite winding would leave a hole.
 */
export interface Point {
  x: number;
  y: number;
}

const COORDINATE_PAIR = /(-?[\d.]+) (-?[\d.]+)/g;
const UNIT_CIRCLE =
  'M0 1C.552 1 1 .552 1 0C1 -.552 .552 -1 0 -1C-.552 -1 -1 -.552 -1 0C-1 .552 -.552 1 0 1Z';

export function formatPoint({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function transformPath(path: string, transformPoint: (point: Point) => Point): string {
  return path.replace(COORDINATE_PAIR, (_pair, x: string, y: string) =>
    formatPoint(transformPoint({ x: Number(x), y: Number(y) })),
  );
}

/** Returns `path` together with its reflection in the vertical axis. */
export function addReflection(path: string): string {
  return path + transformPath(path, ({ x, y }) => ({ x: -x, y }));
}

/** Closes `rightEdge`, an M command followed only by C commands, with its mirror image. */
export function traceSymmetricOutline(rightEdge: string): string {
  const [start, ...controlPoints] = Array.from(rightEdge.matchAll(COORDINATE_PAIR), ([, x, y]) =>
    formatPoint({ x: -Number(x), y: Number(y) }),
  ).reverse();
  return `${rightEdge}L${start}C${controlPoints.join(' ')}Z`;
}

/** Returns a Catmull-Rom spline through `points`. */
export function traceSpline(points: Point[]): string {
  const segments = points.map((end, index) => {
    const start = points[index - 1];
    if (!start) return `M${formatPoint(end)}`;
    const previous = points[index - 2] ?? start;
    const next = points[index + 1] ?? end;
    const controlPoints = [
      { x: start.x + (end.x - previous.x) / 6, y: start.y + (end.y - previous.y) / 6 },
      { x: end.x - (next.x - start.x) / 6, y: end.y - (next.y - start.y) / 6 },
      end,
    ];
    return `C${controlPoints.map(formatPoint).join(' ')}`;
  });
  return segments.join('');
}

export function tracePolyline(points: Point[]): string {
  return `M${points.map(formatPoint).join('L')}`;
}

export function traceEllipse(center: Point, radiusX: number, radiusY = radiusX): string {
  return transformPath(UNIT_CIRCLE, ({ x, y }) => ({
    x: center.x + x * radiusX,
    y: center.y + y * radiusY,
  }));
}
