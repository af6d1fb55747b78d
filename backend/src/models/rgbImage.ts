import type { Sharp } from 'sharp';

export const CHANNEL_COUNT = 3;

/** Interleaved 8-bit sRGB pixels. */
export interface RgbImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

/** Runs the pipeline, converting grayscale, CMYK and 16-bit images. Transparency becomes white. */
export async function readRgbImage(pipeline: Sharp): Promise<RgbImage> {
  const { data, info } = await pipeline
    .flatten({ background: 'white' })
    .toColorspace('srgb')
    .raw({ depth: 'uchar' })
    .toBuffer({ resolveWithObject: true });
  return { pixels: data, width: info.width, height: info.height };
}
