export const PHOTO_MAX_EDGE_PIXELS = 1600;

/** JPEG quality on a 0–100 scale. */
export const PHOTO_JPEG_QUALITY = 80;
