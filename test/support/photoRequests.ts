import sharp from 'sharp';

export function createPhotoForm(bytes: Uint8Array, fileName = 'photo.jpg', field = 'photo') {
  const form = new FormData();
  form.append(field, new Blob([new Uint8Array(bytes)]), fileName);
  return form;
}

/** Returns a sharp pipeline for a single-color image. The caller chooses the encoding. */
export function createSolidImage(width = 64, height = 48, background = '#38602A') {
  return sharp({ create: { width, height, channels: 4, background } });
}

export function createSolidJpeg(width?: number, height?: number) {
  return createSolidImage(width, height).jpeg().toBuffer();
}
