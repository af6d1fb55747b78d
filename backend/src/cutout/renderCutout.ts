import sharp from 'sharp';

import { decodePhoto, type Photo } from '../images/photo';
import { convertToRegion } from '../models/bounds';
import { CHANNEL_COUNT, readRgbImage } from '../models/rgbImage';
import { type Mask, MASK_SIZE } from './mask';

const CUTOUT_MAX_EDGE_PIXELS = 1024;

/** A PNG keeps the color of a transparent pixel, which would leave the user's room in the file. */
function eraseTransparentPixels(pixels: Uint8Array, alpha: Uint8Array): void {
  for (let index = 0; index < pixels.length; index++) {
    if (alpha[Math.floor(index / CHANNEL_COUNT)] === 0) pixels[index] = 0;
  }
}

/** Returns the part of `photo` within the mask's bounds as a PNG whose alpha channel is the mask. */
export async function renderCutout(photo: Photo, { alpha, bounds }: Mask): Promise<Buffer> {
  const { pixels, width, height } = await decodePhoto(photo, image =>
    readRgbImage(
      image.extract(convertToRegion(bounds, photo)).resize({
        width: CUTOUT_MAX_EDGE_PIXELS,
        height: CUTOUT_MAX_EDGE_PIXELS,
        fit: 'inside',
        withoutEnlargement: true,
      }),
    ),
  );
  const maskFormat = { width: MASK_SIZE, height: MASK_SIZE, channels: 1 } as const;
  const croppedAlpha = await sharp(alpha, { raw: maskFormat })
    .extract(convertToRegion(bounds, maskFormat))
    .resize({ width, height, fit: 'fill' })
    .extractChannel(0)
    .toBuffer();

  eraseTransparentPixels(pixels, croppedAlpha);
  return sharp(pixels, { raw: { width, height, channels: CHANNEL_COUNT } })
    .joinChannel(croppedAlpha, { raw: { width, height, channels: 1 } })
    .png({ adaptiveFiltering: true })
    .toBuffer();
}
