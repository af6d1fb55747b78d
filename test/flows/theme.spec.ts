import { PALETTES } from '@sunsill/mobile/src/shared/theme/palettes';
import sharp from 'sharp';

import { createSampleShelfEdits } from '../support/sampleShelf';
import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/visitEveryScreen';

/** On a 0–255 scale. Evening surfaces are below 60 and Daylight surfaces above 220. */
const MAX_DARK_BRIGHTNESS = 80;

async function getMedianBrightness(page) {
  const screenshot = await page.screenshot({ style: 'img { visibility: hidden }' });
  const pixels = await sharp(screenshot).grayscale().raw().toBuffer();
  return pixels.sort()[Math.floor(pixels.length / 2)];
}

function formatRgb(hex: string) {
  return `rgb(${hex
    .match(/\w\w/g)
    .map(channel => parseInt(channel, 16))
    .join(', ')})`;
}

/** Collects the app's markup after every DOM change, so that no frame goes unobserved. */
function recordMarkup() {
  window.markupHistory = [];
  new MutationObserver(() => {
    window.markupHistory.push(document.getElementById('phone')?.innerHTML ?? '');
  }).observe(document, { attributes: true, childList: true, subtree: true });
}

test.beforeEach(async ({ app }) => {
  await app.launch({ edits: createSampleShelfEdits() });
  await app.openTab('Settings');
  await app.selectOption('Evening');
  await expect(app.getByRole('radio', 'Evening')).toBeChecked();
});

test('Acceptance 12: every screen is dark after choosing Evening and relaunching', async ({
  app,
  page,
}) => {
  test.slow();
  await app.relaunch();

  await visitEveryScreen(app, 'Monty', async () => {
    expect(await getMedianBrightness(page)).toBeLessThan(MAX_DARK_BRIGHTNESS);
  });
});

test('a launch in Evening never renders the Daylight background', async ({ app, page }) => {
  await page.addInitScript(recordMarkup);

  await app.relaunch();
  await expect(app.getByRole('heading', 'Today')).toBeVisible();

  const hasRendered = (hex: string) =>
    page.evaluate(color => window.markupHistory.some(html => html.includes(color)), formatRgb(hex));
  expect(await hasRendered(PALETTES.evening.page)).toBe(true);
  expect(await hasRendered(PALETTES.daylight.page)).toBe(false);
});
