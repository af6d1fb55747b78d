import { deleteRecord } from '@sunsill/core';

import { putGroup, putMembership, putPlant } from '../support/editBuilders';
import { expect, test } from './support/fixtures';

const VIEWS = ['Shelf', 'Gallery', 'List'];

const room = putGroup('room', 'Kitchen');
const collection = putGroup('collection', 'Gifts');
const fern = putPlant({ nickname: 'Fern', roomId: room.id, origin: 'cutting' });
const monty = putPlant({ nickname: 'Monty', speciesId: 'monstera-deliciosa', petSafe: 'toxic' });

async function openShelf(
  app,
  edits = [room, collection, fern, monty, putMembership(fern.id, collection.id)],
) {
  await app.launch({ edits });
  await app.openTab('Shelf');
}

async function selectView(app, view) {
  await app.selectOption(view);
  await expect(app.getByRole('radio', view)).toBeChecked();
}

test('Acceptance 1: a new guest sees an empty shelf with an Add button', async ({ app }) => {
  await app.launch({ deviceSettings: { hasCompletedOnboarding: false } });
  await app.pressButton('Start as guest');
  await app.pressButton('Not now');

  await app.openTab('Shelf');

  await expect(app.getByRole('heading', 'Your shelf is empty')).toBeVisible();
  await expect(app.getByRole('button', 'Add a plant')).toBeVisible();
});

test('the view and the grouping survive a restart', async ({ app }) => {
  await openShelf(app);
  await selectView(app, 'Gallery');
  await app.pressButton('Grouping: By room');
  await app.selectOption('Collection');
  await expect(app.getByRole('heading', 'Gifts')).toBeVisible();

  await app.relaunch();
  await app.openTab('Shelf');

  await expect(app.getByRole('radio', 'Gallery')).toBeChecked();
  await expect(app.getByRole('heading', 'Gifts')).toBeVisible();
});

test('every view marks the toxic plant and no other', async ({ app }) => {
  await openShelf(app);
  const toxicPlant = app.getByRole('button', 'Monty, toxic to pets');

  for (const view of VIEWS) {
    await selectView(app, view);
    await expect(toxicPlant.getByTestId('toxic-mark')).toBeVisible();
    await expect(app.screen.getByTestId('toxic-mark')).toHaveCount(1);
  }
});

test('every view mounts only a few of 1,000 plants', async ({ app }) => {
  const plants = Array.from({ length: 1000 }, (_, index) => putPlant({ nickname: `Fig ${index}` }));
  await openShelf(app, plants);

  for (const view of VIEWS) {
    await selectView(app, view);
    await expect(app.getByRole('button', 'Fig 0')).toBeVisible();
    expect(await app.getByRole('button', /^Fig/).count()).toBeLessThan(50);
  }
});

test('a search filters the shelf until it is closed', async ({ app }) => {
  await openShelf(app);
  const plants = app.getByRole('button', /^(Fern|Monty)/);
  await app.pressButton('Search your plants');

  await app.getByRole('textbox', 'Name or species').pressSequentially('swiss cheese');
  await expect(plants).toHaveText([/Monty/]);

  await app.fillField('Name or species', 'cactus');
  await expect(app.getByRole('heading', 'No plants found')).toBeVisible();

  await app.pressButton('Close search');
  await expect(plants).toHaveCount(2);
});

test.describe('Plant Detail', () => {
  test.beforeEach(async ({ app }) => {
    await openShelf(app);
    await app.pressButton('Fern');
  });

  test('shows the care basics, origin, room and collections', async ({ app }) => {
    for (const text of ['Bright, indirect light', 'Grown from a cutting', 'Kitchen', 'Gifts']) {
      await expect(app.getByText(text)).toBeVisible();
    }
  });

  test('deletes the plant after a confirmation', async ({ app }) => {
    await app.pressButton('Delete plant');
    await expect(app.getByText('Delete Fern?')).toBeVisible();
    await app.pressButton('Delete');

    await expect(app.getByRole('button', /^Monty/)).toBeVisible();
    await expect(app.getByRole('button', 'Fern')).toBeHidden();
  });

  test('keeps the plant and reports a failed deletion', async ({ app }) => {
    await app.failWrites();
    await app.pressButton('Delete plant');
    await app.pressButton('Delete');

    await expect(app.getByText(/nothing has changed/)).toBeVisible();
    await expect(app.getByRole('heading', 'Fern')).toBeVisible();
  });

  test('reports that its plant was deleted while it was open', async ({ app }) => {
    await app.seedRecords([deleteRecord('plant', fern.id)]);

    await expect(app.getByRole('heading', 'This plant has been deleted')).toBeVisible();
  });
});
