import { putGroup, putPlant, putSchedule } from '../support/editBuilders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function getTaskTiles(app: AppDriver) {
  return app.getByRole('button', /^(Water|Feed|Rotate) .+, (Due today|\d+ days? overdue)$/);
}

test('Acceptance 5: watering done in July is next due 6 days later', async ({ app }) => {
  const edits = [putPlant(), putSchedule({ effectiveOn: '2027-07-15' })];
  await app.launch({ now: '2027-07-15T10:00:00Z', edits });

  await app.pressButton('Done: Water Monty');

  await expect(app.getByText('Next care is due on Wednesday 21 July.')).toBeVisible();
});

test('Acceptance 6: a feed schedule has no task in winter', async ({ app }) => {
  await app.launch({ edits: [putPlant(), putSchedule(), putSchedule({ type: 'feed' })] });

  await expect(app.getByText('Winter: watering eased, feeding rests until 1 March')).toBeVisible();
  await expect(getTaskTiles(app)).toHaveText([/Water/]);

  await app.setNow('2027-03-01T10:00:00Z');
  await expect(app.getByRole('button', 'Feed Monty, Due today')).toBeVisible();
});

test('Acceptance 7: a snoozed task leaves Today and returns tomorrow', async ({ app }) => {
  await app.launch({ edits: [putPlant(), putSchedule()] });

  await app.pressButton('Snooze: Water Monty');
  await expect(app.getByText('Nothing needs you today')).toBeVisible();
  await expect(app.getByText('Next care is due tomorrow.')).toBeVisible();

  await app.setNow('2027-01-16T07:00:00Z');
  await expect(app.getByRole('button', 'Water Monty, Due today')).toBeVisible();
});

test('Today rolls over at midnight while it is open', async ({ app }) => {
  await app.launch({ edits: [putPlant(), putSchedule()] });
  await expect(app.getByRole('button', 'Water Monty, Due today')).toBeVisible();

  await app.setNow('2027-01-15T23:59:59Z');

  await expect(app.getByText('Saturday 16 January')).toBeVisible();
  await expect(app.getByRole('button', 'Water Monty, 1 day overdue')).toBeVisible();
});

test('Undo restores a skipped task with its overdue count', async ({ app }) => {
  await app.launch({ now: '2027-01-18T10:00:00Z', edits: [putPlant(), putSchedule()] });
  await app.pressButton('Skip: Water Monty');
  await expect(app.getByText('Skipped watering Monty. Next on 29 January.')).toBeVisible();

  await app.pressButton('Undo');

  await expect(app.getByRole('button', 'Water Monty, 3 days overdue')).toBeVisible();
});

test('"All done" completes one room as one undoable step', async ({ app }) => {
  const kitchen = putGroup('room', 'Kitchen');
  const herbs = ['Basil', 'Mint'].map(nickname => putPlant({ nickname, roomId: kitchen.id }));
  await app.launch({ edits: [kitchen, ...herbs, putPlant(), putSchedule()] });

  await app.pressButton('All done: Kitchen');
  await expect(getTaskTiles(app)).toHaveText([/Monty/]);

  await app.pressButton('Undo');
  await expect(getTaskTiles(app)).toHaveCount(3);
});

test('a double tap on Done does not complete the task that moves up', async ({ app }) => {
  await app.launch({ edits: [putPlant({ nickname: 'Basil' }), putPlant(), putSchedule()] });

  // Runs in the page, so that machine load cannot delay the second tap past the cooldown.
  await app.getByRole('button', 'Done: Water Basil').evaluate(async (button: HTMLElement) => {
    const findButton = (label: string) =>
      document.querySelector<HTMLElement>(`[aria-label="${label}"]`);
    button.click();
    while (findButton('Done: Water Basil')) await new Promise(resolve => setTimeout(resolve));
    findButton('Done: Water Monty')!.click();
  });
  // An empty write queues behind any write that the second tap started.
  await app.seedRecords([]);

  await expect(app.getByText('Basil watered. Next on 26 January.')).toBeVisible();
  await expect(getTaskTiles(app)).toHaveText([/Monty/]);
});

test('a failed write leaves the task in place and shows an error', async ({ app }) => {
  await app.launch({ edits: [putPlant(), putSchedule()] });
  await app.failWrites();

  await app.pressButton('Done: Water Monty');

  await expect(app.getByText(/^That didn't save, so nothing has changed/)).toBeVisible();
  await expect(getTaskTiles(app)).toHaveText([/Monty/]);
});

test('plants without a water schedule are reported until one is added', async ({ app }) => {
  await app.launch({ edits: [putPlant({ nickname: 'Basil' }), putPlant()] });
  const warning = app.getByText('2 plants have no watering schedule');
  await expect(warning).toBeVisible();

  await app.pressButton('Add one');
  await app.pressButton('Save schedule');

  await expect(getTaskTiles(app)).toHaveCount(2);
  await expect(warning).toBeHidden();
});
