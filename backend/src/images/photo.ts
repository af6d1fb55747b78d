import sharp, { type Sharp } from 'sharp';

import { ApiError } from '../http/apiError';

const PHOTO_MAX_PIXELS = 25_000_000;

/** Matched against the first 12 bytes in hex, so no other libvips decoder sees an upload. */
const FORMAT_SIGNATURES = [
  { format: 'jpeg', pattern: /^ffd8/ },
  { format: 'png', pattern: /^89504e47/ },
  { format: 'webp', pattern: /^52494646.{8}57454250/ },
] as const;

export type PhotoFormat = (typeof FORMAT_SIGNATURES)[number]['format'];

/** An image whose header has been checked. Its pixel data is checked by `decodePhoto`. */
export interface Photo {
  bytes: Buffer;
  format: PhotoFormat;
  /** The dimensions after EXIF orientation. */
  width: number;
  height: number;
}

function detectFormat(bytes: Buffer): PhotoFormat {
  if (bytes.length === 0) throw new ApiError('photo_empty', 'The photo file is empty.');

  const header = bytes.toString('hex', 0, 12);
  const signature = FORMAT_SIGNATURES.find(({ pattern }) => pattern.test(header));
  if (signature) return signature.format;
  throw new ApiError('photo_unsupported', 'The photo is not a JPEG, PNG or WebP image.');
}

/** Runs `pipeline` on the upright image, and reports a decoder failure as `photo_corrupt`. */
export async function decodePhoto<Output>(
  { bytes }: Pick<Photo, 'bytes'>,
  pipeline: (image: Sharp) => Promise<Output>,
): Promise<Output> {
  // The default, 'warning', rejects the harmless JPEG irregularities of some phone cameras.
  // `inspectPhoto` applies the pixel limit, so that it gets its own error code.
  const image = sharp(bytes, { failOn: 'error', autoOrient: true, limitInputPixels: false });
  return pipeline(image).catch(cause => {
    throw new ApiError('photo_corrupt', 'The photo is truncated or corrupt.', { cause });
  });
}

export async function inspectPhoto(bytes: Buffer): Promise<Photo> {
  const format = detectFormat(bytes);
  const { width, height } = (await decodePhoto({ bytes }, image => image.metadata())).autoOrient;
  if (width * height > PHOTO_MAX_PIXELS) {
    throw new ApiError(
      'photo_too_many_pixels',
      `The photo has ${width}×${height} pixels; the limit is ${PHOTO_MAX_PIXELS}.`,
    );
  }
  return { bytes, format, width, height };
}
