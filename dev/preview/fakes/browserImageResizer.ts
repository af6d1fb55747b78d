import type { ImageResizer } from '@sunsill/mobile/src/platform/ImageResizer';

import { fetchBlob } from './fetchBlob';

export const browserImageResizer: ImageResizer = {
  async resizeImage(uri, { maxEdgePixels, format, quality }) {
    const bitmap = await createImageBitmap(await fetchBlob(uri));
    const scale = Math.min(1, maxEdgePixels / Math.max(bitmap.width, bitmap.height));
    const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
    const canvas = new OffscreenCanvas(scaleEdge(bitmap.width), scaleEdge(bitmap.height));
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The 2d canvas context is unavailable');

    context.imageSmoothingQuality = 'high';
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const type = `image/${format.toLowerCase()}`;
    return URL.createObjectURL(await canvas.convertToBlob({ type, quality: quality / 100 }));
  },
};
