import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { test } from '../flows/support/fixtures';
import { visitEveryScreen } from '../flows/support/visitEveryScreen';
import { createSampleShelfEdits } from '../support/sampleShelf';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../docs/screenshots');
const SETTLE_DELAY_MS = 500;

const SCREENS_BY_THEME = {
  daylight: ['Today', 'Shelf view', 'Add plant', 'Plant detail'],
  evening: ['Gallery view', 'Species search', 'Plant form', 'Calendar'],
};

test.use({ viewport: { width: 390, height: 844 }, deviceScaleFactor: 1.5 });

for (const [theme, screenNames] of Object.entries(SCREENS_BY_THEME)) {
  test(`captures the ${theme} screenshots for the README`, async ({ app, page }) => {
    const screenshots = [];
    await app.launch({ deviceSettings: { theme }, edits: createSampleShelfEdits() });
    await visitEveryScreen(app, 'Monty', async screenName => {
      if (!screenNames.includes(screenName)) return;
      await page.waitForTimeout(SETTLE_DELAY_MS);
      screenshots.push(await page.screenshot());
    });

    await mkdir(OUTPUT_DIRECTORY, { recursive: true });
    const join = { across: screenshots.length, shim: 32, background: 'transparent' };
    await sharp(screenshots, { join })
      .webp({ quality: 90 })
      .toFile(path.join(OUTPUT_DIRECTORY, `${theme}.webp`));
  });
}
