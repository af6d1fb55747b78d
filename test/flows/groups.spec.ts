import { putGroup, putMembership, putPlant, putSchedule } from '../support/editBuilders';
import { expect, test } from './support/fixtures';

const createRooms = () =>
  ['Kitchen', 'Hall', 'Study'].map((name, index) => putGroup('room', name, index));

async function openGroups(app) {
  await app.openTab('Settings');
  await app.pressButton(/^Rooms & Collections/);
}

async function expectOrder(app, names) {
  const rows = app.getByRole('button', /, No plants$/);
  await expect(rows).toHaveText(names.map(name => new RegExp(`^${name}`)));
}

test('a room can be added and renamed', async ({ app }) => {
  await app.launch();
  await openGroups(app);

  await app.pressButton('New room');
  await app.fillField('Name', '  Kitchen ');
  await app.pressButton('Save');
  await app.pressButton('Kitchen, No plants');
  await app.pressButton('Rename');
  await app.fillField('Name', 'Küche');
  await app.pressButton('Save');

  await expectOrder(app, ['Küche']);
});

test('a duplicate name is refused and the typed text stays', async ({ app }) => {
  await app.launch({ edits: createRooms() });
  await openGroups(app);

  await app.pressButton('New room');
  await app.fillField('Name', 'KITCHEN ');
  await app.pressButton('Save');

  await expect(app.getByText('You already have one called “Kitchen”.')).toBeVisible();
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('KITCHEN ');
});

test('dragging a handle reorders rooms', async ({ app, page }) => {
  await app.launch({ edits: createRooms() });
  await openGroups(app);
  const handles = app.screen.getByTestId('drag-handle');

  await handles.first().hover();
  const target = await handles.last().boundingBox();
  await page.mouse.down();
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();

  await expectOrder(app, ['Hall', 'Study', 'Kitchen']);
});

test('buttons reorder rooms without dragging', async ({ app }) => {
  await app.launch({ edits: createRooms() });
  await openGroups(app);

  await app.pressButton('Study, No plants');
  await app.pressButton('Move up');
  await app.pressButton('Close');

  await expectOrder(app, ['Kitchen', 'Study', 'Hall']);
});

test('deleting a collection warns about its schedules and keeps its plants', async ({ app }) => {
  const collection = putGroup('collection', 'Cacti');
  const plant = putPlant({ nickname: 'Spike' });
  const schedule = putSchedule({ scopeKind: 'collection', scopeId: collection.id });
  await app.launch({
    edits: [collection, plant, putMembership(plant.id, collection.id), schedule],
  });
  await openGroups(app);

  await app.selectOption('Collections');
  await app.pressButton('Cacti, 1 plant');
  await app.pressButton('Delete');
  const dialog = app.getByRole('dialog', 'Delete “Cacti”?');
  await expect(dialog).toContainText('Its schedules are deleted with it.');
  await dialog.getByRole('button', { name: 'Delete' }).click();

  await expect(app.getByText('No collections yet')).toBeVisible();
  await app.openTab('Shelf');
  await expect(app.getByText('Spike')).toBeVisible();
});
