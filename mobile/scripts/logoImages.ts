import path from 'node:path';

import sharp from 'sharp';

import { MOBILE_DIRECTORY } from './directories';

const LOGO_PATH = path.join(MOBILE_DIRECTORY, 'assets/logo.svg');
const SVG_DENSITY_DPI = 144;
const CANVAS_PIXELS = 1024;
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** Returns a transparent square PNG whose centered mark spans `markFraction` of its edge. */
export async function renderMark(markFraction: number): Promise<Buffer> {
  const margin = Math.round((CANVAS_PIXELS * (1 - markFraction)) / 2);
  const markPixels = CANVAS_PIXELS - 2 * margin;
  const svg = { stylesheet: '#background { display: none }' };
  const mark = await sharp(LOGO_PATH, { density: SVG_DENSITY_DPI, svg }).trim().png().toBuffer();
  return sharp(mark)
    .resize(markPixels, markPixels, { fit: 'contain', background: TRANSPARENT })
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .toBuffer();
}

/** Android tints such icons and keeps only their alpha, so darker colors become more opaque. */
export async function convertToMonochrome(image: Buffer): Promise<Buffer> {
  const lightness = await sharp(image).flatten({ background: 'white' }).grayscale().toBuffer();
  const alpha = await sharp(lightness).normalize().negate().toColorspace('b-w').toBuffer();
  return sharp({
    create: { width: CANVAS_PIXELS, height: CANVAS_PIXELS, channels: 3, background: 'white' },
  })
    .joinChannel(alpha)
    .png()
    .toBuffer();
}

/** The result has no alpha channel, which the App Store forbids in an app icon. */
export function addSquareBackground(image: Buffer, color: string): Promise<Buffer> {
  return sharp(image).flatten({ background: color }).toBuffer();
}

export function addRoundBackground(image: Buffer, color: string): Promise<Buffer> {
  const circle = `<svg width="${CANVAS_PIXELS}" height="${CANVAS_PIXELS}">
    <circle cx="50%" cy="50%" r="46%" fill="${color}"/>
  </svg>`;
  return sharp(image)
    .composite([{ input: Buffer.from(circle), blend: 'dest-over' }])
    .toBuffer();
}
