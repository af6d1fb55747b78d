import { createCatalogProfile } from '@sunsill/core';

import { drawPicture } from '../support/drawnPictures';
import { putGroup, putPlant, putSchedule } from '../support/editBuilders';
import { SPIDER_PLANT } from '../support/speciesProfiles';
import { expect, test } from './support/fixtures';
import { readPlantRows } from './support/readPlantRows';

async function openMonsteraForm(app, edits = []) {
  await app.launch({ edits });
  await app.openTab('Shelf');
  await app.pressButton('Add a plant');
  await app.pressButton('Search by name');
  await app.pressButton(/^Monstera,/);
}

async function openSpiderPlantEditForm(app) {
  const plant = putPlant({
    ...createCatalogProfile(SPIDER_PLANT),
    nickname: 'Spider Plant',
    illustrationId: 'spider-plant',
  });
  await app.launch({ edits: [plant, putSchedule()] });
  await app.openTab('Shelf');
  await app.pressButton('Spider Plant');
  await app.pressButton('Edit plant');
}

async function selectInSheet(app, fieldName, optionName) {
  await app.pressButton(new RegExp(`^${fieldName}:`));
  await app.selectOption(optionName);
  await expect(app.getByRole('dialog')).toBeHidden();
}

test('every entered field is saved', async ({ app }) => {
  await openMonsteraForm(app, [putGroup('room', 'Study')]);

  await selectInSheet(app, 'Illustration', 'Pothos');
  await selectInSheet(app, 'Pot', 'Teacup');
  await app.pressButton('Name ideas');
  await app.pressButton('Monty');
  await selectInSheet(app, 'Light', 'Low light');
  await selectInSheet(app, 'Room', 'Study');
  await app.selectOption('Gift');
  await app.pressButton(/^With you since/);
  await app.pressButton('OK');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();
  expect(await readPlantRows(app)).toMatchObject([
    {
      nickname: 'Monty',
      illustrationId: 'pothos',
      potId: 'teacup',
      light: 'low',
      roomId: expect.any(String),
      origin: 'gift',
      acquiredOn: '2027-01-15',
    },
  ]);
});

test('a double tap on Save makes one plant', async ({ app }) => {
  await openMonsteraForm(app);

  await app.getByRole('button', 'Save').evaluate(button => {
    button.click();
    button.click();
  });

  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();
  expect(await readPlantRows(app)).toHaveLength(1);
});

test('a suggested value can be changed and put back, and the interval follows', async ({ app }) => {
  await openMonsteraForm(app);

  await selectInSheet(app, 'Watering', 'Little water');
  await expect(app.getByRole('textbox', 'Water every')).toHaveValue('14');
  await app.pressButton('Watering: put back the suggestion');

  await expect(app.getByRole('button', 'Watering: Moderate water, suggested')).toBeVisible();
  await expect(app.getByRole('textbox', 'Water every')).toHaveValue('7');
});

test('the form names the collection schedule that will cover the plant', async ({ app }) => {
  const collection = putGroup('collection', 'Jungle');
  const schedule = putSchedule({
    scopeKind: 'collection',
    scopeId: collection.id,
    baseIntervalDays: 10,
  });
  await openMonsteraForm(app, [collection, schedule]);

  await app.getByRole('checkbox', 'Jungle').click();

  await expect(app.getByText('Follows your Jungle schedule: every 10 days.')).toBeVisible();
});

test('the name length is counted in graphemes', async ({ app }) => {
  await openMonsteraForm(app);

  await app.fillField('Name', '👩‍🌾'.repeat(41));
  await app.pressButton('Save');
  await expect(app.getByText('Keep it to 40 characters. This is 41.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Name')).toBeFocused();
  await app.fillField('Name', ` ${'👩‍🌾'.repeat(40)} `);
  await app.pressButton('Save');

  await expect.poll(() => readPlantRows(app)).toMatchObject([{ nickname: '👩‍🌾'.repeat(40) }]);
});

test('a repeated name gets a hint and is still saved', async ({ app }) => {
  await openMonsteraForm(app, [putPlant({ nickname: 'Mónty' })]);

  await app.fillField('Name', 'monty');
  await expect(app.getByText(/^Another plant has this name/)).toBeVisible();
  await app.pressButton('Save');

  await expect.poll(() => readPlantRows(app)).toHaveLength(2);
});

test('a failed save is reported and keeps the entered values', async ({ app }) => {
  await openMonsteraForm(app);
  await app.fillField('Name', 'Monty');
  await app.failWrites();

  await app.pressButton('Save');

  await expect(app.getByText(/^That didn.t save/)).toBeVisible();
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Monty');
  await expect(app.getByRole('button', 'Save')).toBeEnabled();
});

test('a species change refreshes the suggested values and keeps the rest', async ({ app }) => {
  await openSpiderPlantEditForm(app);
  await selectInSheet(app, 'Light', 'Low light');

  await app.pressButton(/^Species:/);
  await app.pressButton(/^Snake Plant,/);
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();
  expect(await readPlantRows(app)).toMatchObject([
    { nickname: 'Snake Plant', light: 'low', watering: 'low', petSafe: 'toxic' },
  ]);
});

test('a plant gains a photo later, and a cutout with photo display', async ({ app }) => {
  await openSpiderPlantEditForm(app);

  await app.pressButton('Add a photo');
  await app.pickPhoto('Choose from gallery', await drawPicture('spiderPlant'));
  await app.selectOption('My photo');
  await app.pressButton('Save');

  await expect
    .poll(() => readPlantRows(app))
    .toMatchObject([{ cutoutFileName: expect.stringMatching(/\.png$/) }]);
});

test('a rename reaches Today', async ({ app }) => {
  await openSpiderPlantEditForm(app);

  await app.fillField('Name', 'Charlotte');
  await app.pressButton('Save');
  await app.openTab('Today');

  await expect(app.getByText('Charlotte')).toBeVisible();
});

test('leaving with unsaved changes asks first', async ({ app }) => {
  await openSpiderPlantEditForm(app);
  await app.fillField('Name', 'Charlotte');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Charlotte');
  await app.pressButton('Back');
  await app.pressButton('Discard');

  await expect(app.getByRole('button', 'Edit plant')).toBeVisible();
  expect(await readPlantRows(app)).toMatchObject([{ nickname: 'Spider Plant' }]);
});

test('a name typed key by key is kept whole', async ({ app }) => {
  await app.launch({ edits: [putPlant()] });
  await app.openTab('Shelf');
  await app.pressButton('Monty');
  await app.pressButton('Edit plant');

  await app.fillField('Name', '');
  await app.getByRole('textbox', 'Name').pressSequentially('Sir Leafy');

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Sir Leafy');
});
