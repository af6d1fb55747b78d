import path from 'node:path';

import { openNodeDatabase } from '../../../../../test/fakes/nodeDatabase';
import { putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import {
  createReminderHarness,
  startHeadlessStore,
  waitForReconciliation,
} from '../../../../../test/support/reminderHarness';
import { createTemporaryDirectory } from '../../../../../test/support/temporaryDirectory';
import { createTestServices, createTestStore } from '../../../../../test/support/testServices';
import { commitEdits } from '../../../store';
import { selectDueTasks, selectTasks } from '../../care';

const DELIVERY_TIME = '2027-01-16T09:00Z';

async function deliverReminders(plantCount = 1) {
  const plants = Array.from({ length: plantCount }, () => putPlant());
  const app = await createReminderHarness([...plants, putSchedule()]);
  await app.advanceClockTo(DELIVERY_TIME);
  return app;
}

describe('with no React tree and the database opened cold', () => {
  /** Plans a reminder, ends that process, and starts a new one when the reminder is delivered. */
  async function startColdProcess() {
    const databasePath = path.join(createTemporaryDirectory(), 'sunsill.db');
    const firstServices = createTestServices({ database: openNodeDatabase(databasePath) });
    const { scheduler } = await createReminderHarness([putPlant(), putSchedule()], firstServices);
    firstServices.database.close();

    scheduler.deliverDueReminders(Date.parse(DELIVERY_TIME));
    const database = openNodeDatabase(databasePath);
    const services = createTestServices({ database, reminderScheduler: scheduler });
    startHeadlessStore(services);
    services.clock.setNow(DELIVERY_TIME);
    return { scheduler, services };
  }

  test.each([
    ['done', '2027-01-27'],
    ['skipped', '2027-01-27'],
    ['snoozed', '2027-01-17'],
  ] as const)(
    '%s is stored, so the next launch shows the task due on %s',
    async (action, dueOn) => {
      const { scheduler, services } = await startColdProcess();
      await scheduler.pressReminder(scheduler.delivered[0]!, action);

      const { store } = await createTestStore([], services);
      expect(await services.database.query('SELECT action FROM careEvents')).toEqual([{ action }]);
      expect(selectTasks(store.getState())).toMatchObject([{ dueOn }]);
    },
  );

  test('the handler re-plans before it resolves', async () => {
    const { scheduler } = await startColdProcess();
    await scheduler.pressReminder(scheduler.delivered[0]!, 'done');
    expect(scheduler.pending[0]).toMatchObject({ day: '2027-01-27', body: 'Time to water.' });
  });

  test('nothing is canceled before the records are loaded', async () => {
    const { scheduler } = await startColdProcess();
    await waitForReconciliation();
    expect(scheduler.pending).toHaveLength(30);
  });
});

test('Done sent twice logs and advances once', async () => {
  const { scheduler, services, store } = await deliverReminders();
  const reminder = scheduler.delivered[0]!;
  await Promise.all([
    scheduler.pressReminder(reminder, 'done'),
    scheduler.pressReminder(reminder, 'done'),
  ]);
  expect(await services.database.query('SELECT id FROM careEvents')).toHaveLength(1);
  expect(selectTasks(store.getState())).toMatchObject([{ dueOn: '2027-01-27' }]);
});

test('a stale reminder does not complete the next occurrence', async () => {
  const { scheduler, store, advanceClockTo } = await deliverReminders();
  const staleReminder = scheduler.delivered[0]!;
  await scheduler.pressReminder(staleReminder, 'done');
  await advanceClockTo('2027-01-27T12:00Z');
  await scheduler.pressReminder(staleReminder, 'done');
  expect(selectDueTasks(store.getState())).toHaveLength(1);
});

test('a summary acts on the plants that it lists and on no others', async () => {
  const { scheduler, store, runThunk } = await deliverReminders(30);
  const latePlant = putPlant();
  await runThunk(commitEdits([latePlant]));
  const unlistedIds = [
    ...scheduler.delivered.flatMap(({ plantId }) => plantId ?? []),
    latePlant.id,
  ];

  await scheduler.pressReminder(
    scheduler.delivered.find(({ kind }) => kind === 'summary')!,
    'done',
  );
  expect(selectDueTasks(store.getState()).map(({ plantId }) => plantId)).toEqual(unlistedIds);
});

test('a failed write leaves the task due and posts the reminder again with the error', async () => {
  const { scheduler, services, store, advanceClockTo } = await deliverReminders();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.database.batch = () => Promise.reject(new Error('SQLITE_FULL'));
  await scheduler.pressReminder(scheduler.delivered[0]!, 'done');
  await advanceClockTo('2027-01-16T09:01Z');

  expect(selectDueTasks(store.getState())).toHaveLength(1);
  expect(scheduler.delivered).toMatchObject([{ body: "That didn't save. Please try again." }]);
});
