import { ApiError } from '../http/apiError';
import type { Bounds } from '../models/bounds';

/** The width and height of IS-Net's input and of its mask. */
export const MASK_SIZE = 1024;

/** The model's faint values are background haze, and its moderately high ones are solid pots. */
const TRANSPARENT_LEVEL = 48;
const OPAQUE_LEVEL = 176;
const MAX_ALPHA = 255;

const MIN_OPAQUE_FRACTION = 0.04;
const MAX_VISIBLE_FRACTION = 0.95;

export interface Mask {
  /** `MASK_SIZE` rows of `MASK_SIZE` alpha values. */
  alpha: Uint8ClampedArray;
  /** Encloses every pixel that is not fully transparent. */
  bounds: Bounds;
}

function measureAlpha(alpha: Uint8ClampedArray) {
  const bounds = { left: 1, top: 1, right: 0, bottom: 0 };
  let visibleCount = 0;
  let opaqueCount = 0;
  for (let row = 0; row < MASK_SIZE; row++) {
    for (let column = 0; column < MASK_SIZE; column++) {
      const value = alpha[row * MASK_SIZE + column];
      if (!value) continue;
      visibleCount++;
      if (value === MAX_ALPHA) opaqueCount++;
      bounds.left = Math.min(bounds.left, column / MASK_SIZE);
      bounds.top = Math.min(bounds.top, row / MASK_SIZE);
      bounds.right = Math.max(bounds.right, (column + 1) / MASK_SIZE);
      bounds.bottom = Math.max(bounds.bottom, (row + 1) / MASK_SIZE);
    }
  }
  return { bounds, visibleCount, opaqueCount };
}

/** Converts the model's output to a mask, or throws `no_foreground` if it would not look cut out. */
export function createMask(prediction: Uint8ClampedArray): Mask {
  const gain = MAX_ALPHA / (OPAQUE_LEVEL - TRANSPARENT_LEVEL);
  const alpha = prediction.map(value => (value - TRANSPARENT_LEVEL) * gain);
  const { bounds, visibleCount, opaqueCount } = measureAlpha(alpha);

  if (opaqueCount < visibleCount / 2) {
    throw new ApiError('no_foreground', 'The foreground mask is mostly semi-transparent.');
  }
  if (opaqueCount < alpha.length * MIN_OPAQUE_FRACTION) {
    throw new ApiError('no_foreground', 'The foreground mask is empty.');
  }
  if (visibleCount > alpha.length * MAX_VISIBLE_FRACTION) {
    throw new ApiError('no_foreground', 'The foreground mask covers the whole photo.');
  }
  return { alpha, bounds };
}
