import { PHOTO_JPEG_QUALITY, PHOTO_MAX_EDGE_PIXELS } from '@sunsill/core';

import { ApiError } from '../http/apiError';
import { decodePhoto } from '../images/photo';
import type { UploadedPhoto } from '../images/photoUpload';

const ENCODER_OPTIONS = { jpeg: { quality: PHOTO_JPEG_QUALITY }, png: { adaptiveFiltering: true } };

/** Decodes and re-encodes `photo`, which proves it complete and drops everything but its pixels. */
export async function sanitizePhoto(photo: UploadedPhoto): Promise<Buffer> {
  const { fileName, format, width, height } = photo;
  const expectedFormat = fileName.endsWith('.png') ? 'png' : 'jpeg';
  if (format !== expectedFormat) {
    throw new ApiError(
      'photo_unsupported',
      `The file name requires ${expectedFormat} data, but the photo is ${format}.`,
    );
  }
  if (Math.max(width, height) > PHOTO_MAX_EDGE_PIXELS) {
    throw new ApiError(
      'photo_too_many_pixels',
      `The photo has ${width}×${height} pixels; the limit is ${PHOTO_MAX_EDGE_PIXELS} per edge.`,
    );
  }

  return decodePhoto(photo, image => image.toFormat(format, ENCODER_OPTIONS[format]).toBuffer());
}
