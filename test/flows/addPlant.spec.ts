import { drawPicture, type PictureName } from '../support/drawnPictures';
import { expect, test } from './support/fixtures';
import { readPlantRows } from './support/readPlantRows';

const SEARCH_FIELD = 'Common or scientific name';

async function openAddPlant(app) {
  await app.launch();
  await app.openTab('Shelf');
  await app.pressButton('Add a plant');
}

async function takePhoto(app, pictureName: PictureName) {
  await app.pickPhoto('Take a photo', await drawPicture(pictureName));
}

/** Presses Save, waits for Plant Detail and returns the stored row. */
async function savePlant(app) {
  await app.pressButton('Save');
  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();
  const [plant] = await readPlantRows(app);
  return plant;
}

test('Acceptance 2: a photographed plant is on the shelf with its suggested care', async ({
  app,
}) => {
  await openAddPlant(app);

  await takePhoto(app, 'monstera');
  await app
    .getByRole('button', /^This is my plant/)
    .first()
    .click();
  await savePlant(app);
  await app.relaunch();
  await app.openTab('Shelf');
  await app.pressButton('Monstera, toxic to pets');

  await expect(app.getByText('Bright, indirect light')).toBeVisible();
  await expect(app.getByText('Moderate water')).toBeVisible();
  await expect(app.getByText(/^The ASPCA lists this species as toxic/)).toBeVisible();
});

test('Acceptance 3: offline, a photo leads to search and is saved with the plant', async ({
  app,
  context,
}) => {
  await openAddPlant(app);
  await context.setOffline(true);

  await takePhoto(app, 'monstera');
  await expect(app.getByText("Couldn't identify right now")).toBeVisible();
  await expect(app.getByRole('button', 'Pick a type')).toBeVisible();
  await app.pressButton('Search by name');
  await app.getByRole('textbox', SEARCH_FIELD).pressSequentially('mother in laws tongue');
  await app.pressButton(/^Snake Plant,/);

  expect(await savePlant(app)).toMatchObject({
    speciesId: 'dracaena-trifasciata',
    photoFileName: expect.stringMatching(/\.jpg$/),
  });
});

test('a safe verdict from a photo names its condition on the card and in the form', async ({
  app,
}) => {
  await openAddPlant(app);
  const condition = app.getByText('Safe if this is a Spider Plant');

  await takePhoto(app, 'spiderPlant');
  await expect(condition).toBeVisible();
  await app.pressButton('This is my plant: Spider Plant');

  await expect(
    app.getByRole('button', /^Pet safety: Safe if this is a Spider Plant/),
  ).toBeVisible();
  await expect(app.getByText('Safe for pets')).toBeHidden();
});

test('a safe species with a toxic look-alike is saved as unknown and says why', async ({ app }) => {
  await openAddPlant(app);

  await takePhoto(app, 'palm');
  await app.pressButton('This is my plant: Parlour Palm');

  expect(await savePlant(app)).toMatchObject({ petSafe: 'unknown' });
  await expect(app.getByText(/but it could be a Sago Palm, which is toxic/)).toBeVisible();
});

test('"None of these" leads to a name outside the catalog, with the photo kept', async ({
  app,
}) => {
  await openAddPlant(app);
  await takePhoto(app, 'monstera');

  await app.pressButton('None of these');
  await app.pressButton('Search by name');
  await app.fillField(SEARCH_FIELD, ' Granny’s   mystery ');
  await app.pressButton('Use “Granny’s mystery”');
  await app.pressButton('Fern');

  expect(await savePlant(app)).toMatchObject({
    commonName: 'Granny’s mystery',
    watering: 'high',
    petSafe: 'unknown',
    photoFileName: expect.stringMatching(/\.jpg$/),
  });
});

test('a photo without a plant can be replaced by another', async ({ app }) => {
  await openAddPlant(app);

  await takePhoto(app, 'nonPlant');
  await expect(app.getByText('No plant found')).toBeVisible();
  await app.pickPhoto('Gallery', await drawPicture('monstera'));

  await expect(app.getByRole('article', 'Monstera')).toBeVisible();
});

test('a canceled identification can be started again', async ({ app, page }) => {
  await openAddPlant(app);
  await page.route('**/identify', () => undefined, { times: 1 });

  await takePhoto(app, 'monstera');
  await app.pressButton('Cancel');
  await app.pressButton('Try again');

  await expect(app.getByRole('article', 'Monstera')).toBeVisible();
});

test('a canceled picker leaves the screen ready for another photo', async ({ app, page }) => {
  await openAddPlant(app);
  const fileChooser = page.waitForEvent('filechooser');
  await app.pressButton('Take a photo');

  await (await fileChooser).element().dispatchEvent('cancel');

  await expect(app.getByRole('button', 'Take a photo')).toBeEnabled();
  await expect(app.getByRole('status')).toBeHidden();
});

test('a denied camera permission offers the system settings', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('preview.isCameraDenied', 'true'));
  await openAddPlant(app);

  await app.pressButton('Take a photo');

  await expect(app.getByRole('dialog', 'Camera access is off')).toContainText('Open settings');
});

test('each plant with a shared name is listed with its pet safety', async ({ app }) => {
  await openAddPlant(app);

  await app.pressButton('Search by name');
  await app.fillField(SEARCH_FIELD, 'money plant');

  await expect(app.getByText(/^More than one plant is called Money Plant/)).toBeVisible();
  await expect(app.getByRole('button', /^Jade Plant,/)).toContainText('Toxic to pets');
  await expect(app.getByRole('button', /^Chinese Money Plant,/)).toContainText(
    'Pet safety unknown',
  );
});

test.describe('with sample results from a server that cannot identify', () => {
  test.use({ viewport: { width: 1100, height: 900 } });
  test.beforeEach(async ({ app, page }) => {
    await page.route('**/health', route => route.fulfill({ status: 503 }));
    await openAddPlant(app);
    await app.controls.getByRole('switch', { name: 'Show sample results' }).check();
    await takePhoto(app, 'monstera');
  });

  test('only a suggestion under 0.3 is labeled as low confidence', async ({ app }) => {
    const labeledCards = app.getByRole('article').filter({ hasText: 'Low confidence' });
    await expect(labeledCards).toHaveText([/Sample: Boston Fern/]);
  });

  test('a reference photo opens beside the photo, with its credit', async ({ app }) => {
    await app.pressButton('Compare with Sample: Parlour Palm, photo 2');

    await expect(app.getByRole('dialog')).toContainText('Your photo');
    await expect(app.getByRole('link', /by Sunsill, sample drawing, resized$/)).toBeVisible();
  });
});
