import { type Point, transformPath } from './path';

/** One SVG path of a drawing: stroked if it has a `strokeWidth`, otherwise filled. */
export interface Layer {
  path: string;
  color: string;
  strokeWidth?: number;
  opacity: number;
}

export function fillPath(path: string, color: string, opacity = 1): Layer {
  return { path, color, opacity };
}

export function strokePath(path: string, color: string, strokeWidth: number, opacity = 1): Layer {
  return { path, color, strokeWidth, opacity };
}

/** Scales `layers` about (0, 0), then moves that point to `origin`. */
export function transformLayers(layers: Layer[], origin: Point, scale: number): Layer[] {
  return layers.map(layer => ({
    ...layer,
    path: transformPath(layer.path, ({ x, y }) => ({
      x: origin.x + x * scale,
      y: origin.y + y * scale,
    })),
    strokeWidth: layer.strokeWidth === undefined ? undefined : layer.strokeWidth * scale,
  }));
}
