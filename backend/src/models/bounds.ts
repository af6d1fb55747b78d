import type { Region } from 'sharp';

/** A rectangle in fractions of an image's width and height. */
export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface ImageSize {
  width: number;
  height: number;
}

/** Rounds outward, so the region is at least one pixel wide and high. */
export function convertToRegion(bounds: Bounds, { width, height }: ImageSize): Region {
  const left = Math.floor(bounds.left * width);
  const top = Math.floor(bounds.top * height);
  return {
    left,
    top,
    width: Math.ceil(bounds.right * width) - left,
    height: Math.ceil(bounds.bottom * height) - top,
  };
}
