import { putGroup, putMembership, putPlant, putSchedule } from '../support/editBuilders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

const INTERVAL_FIELD = 'Repeat every';

const monty = putPlant();

async function openNewSchedule(app: AppDriver) {
  await app.openTab('Schedules');
  await app.pressButton('Add a schedule');
  await app.selectOption('Water');
}

async function saveSchedule(app: AppDriver) {
  await app.pressButton('Save schedule');
  await expect(app.getByRole('button', 'Save schedule')).toBeHidden();
}

async function relaunchAndOpenMonty(app: AppDriver) {
  await expect(app.getByText('Nothing needs you today')).toBeVisible();
  await app.relaunch();
  await app.pressButton(/^Monty, Water/);
}

test('Acceptance 4: watering done on 15 January is next due 11 days later', async ({ app }) => {
  await app.launch({ edits: [monty, putPlant({ nickname: 'Basil' })] });
  await openNewSchedule(app);
  await app.selectOption('One plant');
  await app.pressButton('Plant: Choose a plant');
  await app.fillField('Search your plants', 'mon');
  await app.pressButton('Monty');
  await app.fillField(INTERVAL_FIELD, '7');
  await expect(app.getByRole('img', 'Winter: 11 days')).toBeVisible();
  await saveSchedule(app);

  await app.openTab('Today');
  await app.pressButton('Done: Water Monty');

  await relaunchAndOpenMonty(app);
  await expect(app.getByText('Due 26 January')).toBeVisible();
  await expect(app.getByText('Every 7 days × 1.6 for winter = 11')).toBeVisible();
});

test("Acceptance 9: a plant's own schedule overrides its collection's", async ({ app }) => {
  const tropicals = putGroup('collection', 'Tropicals');
  const edits = [monty, tropicals, putMembership(monty.id, tropicals.id)];
  await app.launch({ now: '2027-04-10T10:00:00Z', edits });
  await openNewSchedule(app);
  await app.fillField(INTERVAL_FIELD, '10');
  await app.selectOption('Collection');
  await app.pressButton('Collection: Choose a collection');
  await app.pressButton('Tropicals');
  await saveSchedule(app);

  await app.openTab('Today');
  await app.pressButton('Water Monty, Due today');
  await app.pressButton('Add a schedule');
  await app.fillField(INTERVAL_FIELD, '5');
  await saveSchedule(app);
  await app.pressButton('Water now');
  await app.openTab('Today');

  await relaunchAndOpenMonty(app);
  await expect(app.getByText('Due 15 April')).toBeVisible();
  await expect(app.getByRole('button', 'Water every 5 days, This plant, In use')).toBeVisible();
  await expect(app.getByRole('button', 'Water every 10 days, Tropicals, Overridden')).toBeVisible();
});

test('an invalid interval gets a message by the field and loses no input', async ({ app }) => {
  await app.launch();
  await openNewSchedule(app);
  await app.getByRole('switch', 'Follow the seasons').click();

  for (const [text, message] of [
    ['0', 'Choose between 1 and 90 days.'],
    ['2.5', 'Use a whole number of days, such as 7.'],
    ['91', 'Choose between 1 and 90 days.'],
    ['', 'Enter a number of days, from 1 to 90.'],
  ]) {
    await app.fillField(INTERVAL_FIELD, text);
    await app.pressButton('Save schedule');
    await expect(app.getByRole('alert')).toHaveText(message);
    await expect(app.getByRole('textbox', INTERVAL_FIELD)).toHaveValue(text);
  }
  await expect(app.getByRole('switch', 'Follow the seasons')).not.toBeChecked();
});

test('leaving an edited form asks before discarding it', async ({ app }) => {
  await app.launch();
  await openNewSchedule(app);
  await app.fillField(INTERVAL_FIELD, '12');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  await expect(app.getByRole('textbox', INTERVAL_FIELD)).toHaveValue('12');
});

test('a second schedule for a target edits the first', async ({ app }) => {
  await app.launch({ edits: [monty, putSchedule({ baseIntervalDays: 9 })] });
  await openNewSchedule(app);
  await expect(app.getByText('Water every 9 days. Saving updates it.')).toBeVisible();

  await app.pressButton('One day more');
  await saveSchedule(app);

  await expect(app.getByRole('button', /^All plants/)).toHaveText([/Water every 10 days/]);
});

test('saving for all plants offers to move plants off their own schedules', async ({ app }) => {
  await app.launch({ edits: [monty, putSchedule({ scopeKind: 'plant', scopeId: monty.id })] });
  await openNewSchedule(app);
  await app.pressButton('Save schedule');
  await expect(app.getByRole('dialog', '1 plant has its own schedule')).toBeVisible();

  await app.pressButton('Move 1 plant');

  await expect(
    app.getByRole('button', /^All plants, .+ 11 days in winter, 1 plant$/),
  ).toBeVisible();
  await expect(app.getByRole('button', /^Monty/)).toBeHidden();
});

test('a schedule can be paused, resumed and deleted', async ({ app }) => {
  await app.launch({ edits: [monty, putSchedule()] });
  await app.openTab('Schedules');

  await app.pressButton('Pause watering for All plants');
  await app.pressButton(/^All plants, .+ Paused/);
  await app.pressButton('Resume');
  await expect(app.getByRole('button', 'Pause')).toBeVisible();

  await app.pressButton('Delete schedule');
  await app.pressButton('Delete');
  await expect(app.getByText('No schedules yet')).toBeVisible();
});

test('the calendar forecasts care in the next month', async ({ app }) => {
  await app.launch({ edits: [monty, putSchedule()] });
  await app.openTab('Schedules');
  await app.selectOption('Calendar');
  await expect(app.getByRole('button', /January, watering$/)).toHaveText(['15', '26']);

  await app.pressButton('Next month');
  await app.pressButton('Saturday 6 February, watering');

  await expect(app.getByRole('button', 'Monty, Water · Expected')).toBeVisible();
});

test('care logged on an earlier day counts until it is removed from the history', async ({
  app,
}) => {
  await app.launch({ edits: [monty, putSchedule()] });
  await app.pressButton('Water Monty, Due today');
  await app.pressButton('Log care');
  await app.selectOption('Yesterday');
  await app.pressButton('Log it');
  await expect(app.getByText('Due 25 January')).toBeVisible();

  await app.pressButton('See all care history');
  await app.pressButton('Remove: Watered on 14 January');
  await app.pressButton('Remove');
  await expect(app.getByText('Nothing logged yet')).toBeVisible();

  await app.pressButton('Back');
  await expect(app.getByText('Due today')).toBeVisible();
});

test('editing a schedule cannot change its care type', async ({ app }) => {
  await app.launch({ edits: [putPlant(), putSchedule()] });
  await app.openTab('Schedules');

  await app.pressButton(/^All plants/);

  await expect(app.getByRole('heading', 'Edit watering')).toBeVisible();
  await expect(app.getByRole('radio', 'Feed')).toBeHidden();
});
