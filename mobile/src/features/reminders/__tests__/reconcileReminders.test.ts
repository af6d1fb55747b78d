import { applyEdit, type CareAction, deleteRecord, updateRecord } from '@sunsill/core';

import { putJournalEntry, putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import {
  createReminderHarness,
  type ReminderHarness,
} from '../../../../../test/support/reminderHarness';
import { appForegrounded, commitEdits, writeRecords } from '../../../store';
import { applyTaskAction, selectDueTasks } from '../../care';

const fern = putPlant({ nickname: 'Fern' });

let app: ReminderHarness;

// It is 10:00 UTC on 15 January. Fern is due, and the next reminder is at 09:00 tomorrow.
beforeEach(async () => {
  app = await createReminderHarness([fern, putSchedule()]);
});

function applyActionToFirstTask(action: CareAction) {
  const [task] = selectDueTasks(app.store.getState());
  return app.runThunk(applyTaskAction([task!.occurrenceKey], action));
}

function addPlants(plantCount: number) {
  return app.runThunk(commitEdits(Array.from({ length: plantCount }, () => putPlant())));
}

function foregroundApp() {
  return app.runThunk(dispatch => dispatch(appForegrounded()));
}

describe('pending reminders', () => {
  test('move to the next due day after a Done', async () => {
    await applyActionToFirstTask('done');
    expect(app.scheduler.pending[0]?.fireAt).toBe(Date.parse('2027-01-26T09:00Z'));
  });

  test('follow a rename', async () => {
    await app.runThunk(commitEdits([updateRecord('plant', fern.id, { nickname: 'Fernando' })]));
    const titles = new Set(app.scheduler.pending.map(({ title }) => title));
    expect([...titles]).toEqual(['Fernando needs you']);
  });

  test('follow a change from another device', async () => {
    const records = [applyEdit(putSchedule({ timeOfDay: '18:00' }), undefined, Date.now())!];
    await app.runThunk(
      writeRecords({ source: 'remote', records, replacedRecords: [], extraStatements: [] }),
    );
    expect(app.scheduler.pending[0]?.fireAt).toBe(Date.parse('2027-01-15T18:00Z'));
  });

  test('are canceled when their plant is deleted', async () => {
    await app.runThunk(commitEdits([deleteRecord('plant', fern.id)]));
    expect(app.scheduler.pending).toEqual([]);
  });

  test('are extended at midnight', async () => {
    await app.advanceClockTo('2027-01-17T00:00Z');
    expect(app.scheduler.pending.at(-1)?.day).toBe('2027-02-16');
  });

  test('move to Tokyo time after a flight from Berlin', async () => {
    await app.advanceClockTo('2027-01-15T11:00Z', 'Europe/Berlin');
    expect(app.scheduler.pending[0]?.fireAt).toBe(Date.parse('2027-01-16T09:00+01:00'));
    await app.advanceClockTo('2027-01-15T14:00Z', 'Asia/Tokyo');
    expect(app.scheduler.pending[0]?.fireAt).toBe(Date.parse('2027-01-16T09:00+09:00'));
  });

  test('are all rescheduled at launch', async () => {
    app.scheduler.calls = [];
    await createReminderHarness([], app.services);
    const ids = app.scheduler.pending.map(({ id }) => id);
    expect(app.scheduler.calls).toEqual([{ method: 'schedule', ids }]);
  });

  test('are left alone while the plan is unchanged', async () => {
    app.scheduler.calls = [];
    await app.runThunk(commitEdits([putJournalEntry(fern.id)]));
    await foregroundApp();
    expect(app.scheduler.calls).toEqual([]);
  });

  test('take one call of at most 50 reminders to schedule for a Done among 1,000 plants', async () => {
    await addPlants(999);
    app.scheduler.calls = [];
    await applyActionToFirstTask('done');
    const scheduleCalls = app.scheduler.calls.filter(({ method }) => method === 'schedule');
    expect(scheduleCalls).toHaveLength(1);
    expect(scheduleCalls[0]!.ids.length).toBeLessThanOrEqual(50);
  });

  test('are repaired on the next foreground after the scheduler failed', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    jest.spyOn(app.scheduler, 'schedule').mockRejectedValueOnce(new Error('Native call failed'));
    await applyActionToFirstTask('done');
    consoleError.mockRestore();

    await foregroundApp();
    expect(app.scheduler.pending).toHaveLength(31);
  });
});

describe('an alarm that the system has delayed past its time', () => {
  const fireAt = Date.parse('2027-01-16T09:00Z');

  test('stays pending', async () => {
    app.services.clock.setNow('2027-01-16T09:20Z');
    await foregroundApp();
    expect(app.scheduler.pending[0]?.fireAt).toBe(fireAt);
  });

  test('is canceled once its task is done', async () => {
    app.services.clock.setNow('2027-01-16T09:20Z');
    await applyActionToFirstTask('done');
    expect(app.scheduler.pending[0]?.day).toBe('2027-01-27');
  });

  test('counts toward the limit of 50', async () => {
    await addPlants(92);
    app.services.clock.setNow('2027-01-16T09:20Z');
    await foregroundApp();
    expect(app.scheduler.pending).toHaveLength(50);
  });
});

describe('a delivered reminder', () => {
  beforeEach(() => app.advanceClockTo('2027-01-16T09:00Z'));

  test('stays while its task is due', async () => {
    await foregroundApp();
    expect(app.scheduler.delivered).toHaveLength(1);
  });

  test.each(['done', 'skipped', 'snoozed'] as const)(
    'is cleared by %s in the app',
    async action => {
      await applyActionToFirstTask(action);
      expect(app.scheduler.delivered).toEqual([]);
    },
  );

  test('is replaced by its follow-up', async () => {
    await app.advanceClockTo('2027-01-18T09:00Z');
    expect(app.scheduler.delivered).toMatchObject([{ day: '2027-01-18' }]);
  });

  test('that is dismissed is followed by one the next day while the app stays closed', async () => {
    await app.scheduler.dismissDelivered(app.scheduler.delivered.map(({ id }) => id));
    app.scheduler.deliverDueReminders(Date.parse('2027-01-17T09:00Z'));
    expect(app.scheduler.delivered).toMatchObject([{ day: '2027-01-17', plantId: fern.id }]);
  });
});

// Android removes all members of a group together with its header.
test('a delivered group header stays until its last member is answered', async () => {
  app.scheduler.needsGroupHeader = true;
  await addPlants(1);
  await app.advanceClockTo('2027-01-16T09:00Z');

  await applyActionToFirstTask('done');
  expect(app.scheduler.delivered.map(({ kind }) => kind).sort()).toEqual(['header', 'plant']);
  await applyActionToFirstTask('done');
  expect(app.scheduler.delivered).toEqual([]);
});
