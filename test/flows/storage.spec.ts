import sharp from 'sharp';

import { putPlant } from '../support/editBuilders';
import { expect, test } from './support/fixtures';

const QUADRANT_SIZE = 32;
const GRAY_STEP = 80;

/** By EXIF orientation: the stored order of four quadrants whose upright order is 0, 1, 2, 3. */
const STORED_QUADRANTS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

function createOrientedJpeg(quadrants: number[], orientation: number) {
  const pixels = Buffer.from(quadrants.map(quadrant => quadrant * GRAY_STEP));
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(2 * QUADRANT_SIZE, 2 * QUADRANT_SIZE, { kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** Reads the raw pixel order of the displayed file, ignoring any orientation tag. */
async function readQuadrants(image) {
  const bytes = await image.evaluate(async ({ src }) => [...(await (await fetch(src)).bytes())]);
  const pixels = await sharp(Buffer.from(bytes))
    .resize(2, 2, { kernel: 'nearest' })
    .grayscale()
    .raw()
    .toBuffer();
  return [...pixels].map(gray => Math.round(gray / GRAY_STEP));
}

test('a photo in each of the 8 EXIF orientations is stored upright', async ({ app }) => {
  await app.launch({ edits: [putPlant()] });
  await app.openTab('Shelf');
  await app.pressButton('Monty');
  await app.getByRole('button', 'Add entry').first().click();

  for (const [orientation, quadrants] of Object.entries(STORED_QUADRANTS)) {
    await app.pickPhoto('Gallery', await createOrientedJpeg(quadrants, Number(orientation)));
    const storedQuadrants = await readQuadrants(app.getByRole('img', /^This entry.s photo$/));
    expect(storedQuadrants, `orientation ${orientation}`).toEqual([0, 1, 2, 3]);
    await app.pressButton('Remove photo');
  }
});

test('an unreadable database shows an error', async ({ app, page }) => {
  await app.launch({ edits: [putPlant()] });
  await page.evaluate(async () => {
    const request = indexedDB.open('sunsill-database');
    await new Promise(resolve => (request.onsuccess = resolve));
    const transaction = request.result.transaction('files', 'readwrite');
    transaction.objectStore('files').put(new Uint8Array(4096).fill(7), 'sunsill.db');
    await new Promise(resolve => (transaction.oncomplete = resolve));
  });

  await app.relaunch();

  await expect(app.getByRole('heading', /^Couldn.t open your plants$/)).toBeVisible();
});
