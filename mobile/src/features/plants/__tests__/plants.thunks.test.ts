import {
  putGroup,
  putJournalEntry,
  putMembership,
  putPlant,
  putSchedule,
} from '../../../../../test/support/editBuilders';
import {
  createReminderHarness,
  type ReminderHarness,
} from '../../../../../test/support/reminderHarness';
import { storeTestPhoto } from '../../../../../test/support/storeTestPhoto';
import { readRecords } from '../../../data/records.repository';
import { commitEdits } from '../../../store';
import { logCare, selectScheduleUsages, selectTasks } from '../../care';
import { deletePlant } from '../plants.thunks';

const collection = putGroup('collection', 'Aroids');

let app: ReminderHarness;

beforeEach(async () => {
  app = await createReminderHarness([
    collection,
    putSchedule(),
    putSchedule({ scopeKind: 'collection', scopeId: collection.id }),
  ]);
});

/** Adds a plant with a photo and every kind of dependent record, and returns its id. */
async function addPlant() {
  const plant = putPlant({ photoFileName: await app.runThunk(storeTestPhoto()) });
  const plantId = plant.id;
  await app.runThunk(
    commitEdits([
      plant,
      putMembership(plantId, collection.id),
      putSchedule({ scopeKind: 'plant', scopeId: plantId }),
      putJournalEntry(plantId, { photoFileName: await app.runThunk(storeTestPhoto()) }),
    ]),
  );
  for (const occurredOn of ['2027-01-02', '2027-01-14']) {
    await app.runThunk(logCare({ plantId, type: 'water', occurredOn }));
  }
  return plantId;
}

async function readVisibleData() {
  const state = app.store.getState();
  return {
    tasks: selectTasks(state),
    scheduleUsages: selectScheduleUsages(state),
    entries: await readRecords(app.services.database, 'journalEntry', 'WHERE deletedAt IS NULL'),
    fileNames: await app.services.fileStore.listFileNames(),
  };
}

test("removes the plant's tasks, schedules, entries and files, and no others", async () => {
  await addPlant();
  const expectedData = await readVisibleData();
  const plantId = await addPlant();

  await app.runThunk(deletePlant(plantId));

  expect(await readVisibleData()).toEqual(expectedData);
});

test("cancels the plant's reminders", async () => {
  const plantId = await addPlant();
  expect(app.scheduler.pending).not.toEqual([]);

  await app.runThunk(deletePlant(plantId));

  expect(app.scheduler.pending).toEqual([]);
});

test('deletes nothing if the write fails', async () => {
  const plantId = await addPlant();
  const expectedData = await readVisibleData();
  const sql = `CREATE TRIGGER failWrite BEFORE INSERT ON outbox
    BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
  await app.services.database.batch([{ sql }]);

  await expect(app.runThunk(deletePlant(plantId))).rejects.toMatchObject({ message: 'disk full' });

  expect(await readVisibleData()).toEqual(expectedData);
});
