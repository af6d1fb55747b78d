import { randomUUID } from 'node:crypto';

import { type CareAction, putRecord } from '@sunsill/core';

import { putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import { createTestStore } from '../../../../../test/support/testServices';
import { readCareHistory } from '../../../data/careHistory.repository';
import { commitEdits } from '../../../store';
import {
  applyTaskAction,
  deleteSchedule,
  logCare,
  removeCareHistoryEntry,
  selectCoveringSchedules,
  selectDueTasks,
  selectPlantTasks,
  undoCareEvents,
} from '..';

const fern = putPlant({ nickname: 'Fern' });
const ivy = putPlant({ nickname: 'Ivy' });
const fernSchedule = putSchedule({ scopeKind: 'plant', scopeId: fern.id, baseIntervalDays: 60 });

let app: Awaited<ReturnType<typeof createTestStore>>;

// Both plants are due on 15 January.
beforeEach(async () => {
  app = await createTestStore([fern, ivy, putSchedule()]);
});

function getTask(plantId = fern.id) {
  return selectPlantTasks(app.store.getState(), plantId)[0]!;
}

function applyAction(action: CareAction, task = getTask()) {
  return app.store.dispatch(applyTaskAction([task.occurrenceKey], action));
}

async function readHistory() {
  return (await readCareHistory(app.services.database, fern.id, 10)).entries;
}

test('a Done leaves the other tasks identical', async () => {
  const ivyTask = getTask(ivy.id);
  await applyAction('done');
  expect(selectDueTasks(app.store.getState())[0]).toBe(ivyTask);
});

test('Done sent twice concurrently logs and advances once', async () => {
  await Promise.all([applyAction('done'), applyAction('done')]);
  expect(await app.services.database.query('SELECT id FROM careEvents')).toHaveLength(1);
  expect(getTask().dueOn).toBe('2027-01-26');
});

test('one undo reverts a Done for several tasks', async () => {
  const tasks = selectDueTasks(app.store.getState());
  const occurrenceKeys = tasks.map(task => task.occurrenceKey);
  const eventIds = await app.store.dispatch(applyTaskAction(occurrenceKeys, 'done'));
  await app.store.dispatch(undoCareEvents(eventIds));
  expect(selectDueTasks(app.store.getState())).toEqual(tasks);
});

test('undo restores the due day that follows from the earlier care', async () => {
  await applyAction('done');
  app.services.clock.setNow('2027-01-28T10:00Z');
  await app.store.dispatch(undoCareEvents(await applyAction('done')));
  expect(getTask()).toMatchObject({ dueOn: '2027-01-26', overdueDayCount: 2 });
});

test('a failed write rejects and leaves the task in place', async () => {
  const task = getTask();
  app.services.database.batch = () => Promise.reject(new Error('SQLITE_FULL'));
  await expect(applyAction('done')).rejects.toThrow('SQLITE_FULL');
  expect(getTask()).toBe(task);
});

test('a snoozed task is due again at midnight', async () => {
  await applyAction('snoozed');
  app.services.clock.setNow('2027-01-15T23:59Z');
  expect(selectDueTasks(app.store.getState())).toHaveLength(1);
  app.services.clock.setNow('2027-01-16T00:00Z');
  expect(selectDueTasks(app.store.getState())).toHaveLength(2);
});

test('removing an old history entry also removes its duplicate from another device', async () => {
  const entry = { plantId: fern.id, type: 'water', occurredOn: '2027-01-02' } as const;
  await app.store.dispatch(logCare(entry));
  const duplicate = { ...entry, action: 'skipped', previousCareOn: null, createdAt: 0 } as const;
  await app.store.dispatch(commitEdits([putRecord('careEvent', randomUUID(), duplicate)]));
  await applyAction('done');

  await app.store.dispatch(removeCareHistoryEntry((await readHistory())[1]!));
  expect(await readHistory()).toMatchObject([{ occurredOn: '2027-01-15' }]);
});

test('the day a plant fell back to a broader schedule survives a restart', async () => {
  await app.store.dispatch(commitEdits([fernSchedule]));
  await applyAction('done');
  app.services.clock.setNow('2027-02-20T10:00Z');
  await app.store.dispatch(deleteSchedule(fernSchedule.id));

  app = await createTestStore([], app.services);
  expect(getTask()).toMatchObject({ dueOn: '2027-02-20', overdueDayCount: 0 });
});

test('the covering schedules of a plant list the governing one first', async () => {
  await app.store.dispatch(commitEdits([fernSchedule]));
  expect(selectCoveringSchedules(app.store.getState(), fern.id)).toMatchObject([
    { schedule: { scopeKind: 'plant' }, isGoverning: true },
    { schedule: { scopeKind: 'all' }, isGoverning: false },
  ]);
});

describe('after a Done under a clock that was years ahead', () => {
  beforeEach(async () => {
    await applyAction('done');
    app.services.clock.setNow('2035-04-01T10:00:00Z');
    await applyAction('done');
    app.services.clock.setNow('2027-01-26T10:00:00Z');
    await app.store.dispatch((_dispatch, _getState, { writeLock }) => writeLock.waitForUnlock());
  });

  test('the due day follows from the care before it', () => {
    expect(getTask().dueOn).toBe('2027-01-26');
  });

  test('the due day is the same after a relaunch', async () => {
    app = await createTestStore([], app.services);
    expect(getTask().dueOn).toBe('2027-01-26');
  });

  test('the next Done advances the task', async () => {
    await applyAction('done');
    expect(getTask().dueOn).toBe('2027-02-06');
  });
});
