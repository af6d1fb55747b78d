import sharp, { type Sharp } from 'sharp';

import { createPhotoForm } from './photoRequests';

/** How a camera stores the pixels for each EXIF orientation. sharp mirrors before it rotates. */
const STORAGE_TRANSFORMS: Record<number, (image: Sharp) => Sharp> = {
  2: image => image.flop(),
  3: image => image.rotate(180),
  4: image => image.flip(),
  5: image => image.flop().rotate(270),
  6: image => image.rotate(270),
  7: image => image.flop().rotate(90),
  8: image => image.rotate(90),
};

export const ROTATED_OR_MIRRORED_ORIENTATIONS = Object.keys(STORAGE_TRANSFORMS).map(Number);

/** Returns a copy that looks like `picture` only to a reader that applies the EXIF orientation. */
export function copyWithOrientation(picture: Buffer, orientation: number): Promise<Buffer> {
  return STORAGE_TRANSFORMS[orientation](sharp(picture)).withMetadata({ orientation }).toBuffer();
}

/** Encodings that keep a picture's colors. */
export const COLOR_COPIES: [name: string, copy: (picture: Buffer) => Promise<Buffer>][] = [
  ['sideways', picture => copyWithOrientation(picture, 6)],
  ['CMYK', picture => sharp(picture).toColorspace('cmyk').toBuffer()],
  ['Display P3', picture => sharp(picture).withIccProfile('p3').toBuffer()],
  ['PNG', picture => sharp(picture).ensureAlpha().png().toBuffer()],
  ['16-bit PNG', picture => sharp(picture).toColorspace('rgb16').png().toBuffer()],
  ['WebP', picture => sharp(picture).webp().toBuffer()],
];

/** Request bodies that a photo route must refuse, with the expected status and error code. */
export const INVALID_UPLOADS: [string, number, string, (picture: Buffer) => FormData][] = [
  ['a missing field', 400, 'photo_missing', picture => createPhotoForm(picture, 'a.jpg', 'image')],
  ['an empty file', 400, 'photo_empty', () => createPhotoForm(Buffer.alloc(0))],
  [
    'a truncated file',
    400,
    'photo_corrupt',
    picture => createPhotoForm(picture.subarray(0, picture.length / 2)),
  ],
  ['a text file', 415, 'photo_unsupported', () => createPhotoForm(Buffer.from('Monstera'))],
];
