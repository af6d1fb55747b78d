import { drawPicture } from '../support/drawnPictures';
import { putPlant } from '../support/editBuilders';
import { expect, test } from './support/fixtures';

const CUTOUT_URL = '**/cutout';

/** Gives an existing plant a photo and chooses the photo display mode. */
async function savePhotoDisplay(app) {
  await app.launch({ edits: [putPlant()] });
  await app.openTab('Shelf');
  await app.pressButton('Monty');
  await app.pressButton('Edit plant');
  await app.pressButton('Add a photo');
  await app.pickPhoto(/gallery$/i, await drawPicture('monstera'));
  await expect(app.getByRole('button', 'Change photo')).toBeVisible();
  await app.selectOption('My photo');
  await app.pressButton('Save');
}

test('choosing the photo display mode puts the cutout on the shelf', async ({ app }) => {
  await savePhotoDisplay(app);
  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();

  await app.pressButton('Back');

  await expect(app.getByRole('button', 'Monty').locator('img')).toBeVisible();
});

test('a cutout that failed offline can be retried', async ({ app, page }) => {
  await page.route(CUTOUT_URL, route => route.abort('internetdisconnected'), { times: 1 });
  await savePhotoDisplay(app);
  await expect(app.getByText(/offline.+isn.t kept/)).toBeVisible();

  await app.pressButton('Try again');
  await app.pressButton('Back');

  await expect(app.getByRole('button', 'Monty').locator('img')).toBeVisible();
});

test('a cutout that was pending when the app was killed offers a retry', async ({ app, page }) => {
  await page.route(CUTOUT_URL, () => undefined);
  await savePhotoDisplay(app);
  await expect(app.getByText('Removing the background')).toBeVisible();

  await app.relaunch();
  await app.openTab('Shelf');
  await app.pressButton('Monty');

  await expect(app.getByRole('button', 'Try again')).toBeEnabled();
});
