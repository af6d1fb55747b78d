import { RECORD_KINDS } from '@sunsill/core';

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
import { logCare } from '../../care';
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

async function readStoredData() {
  const { database, fileStore } = app.services;
  const records = await Promise.all(
    RECORD_KINDS.map(kind => readRecords(database, kind, 'WHERE deletedAt IS NULL ORDER BY id')),
  );
  return { records, fileNames: await fileStore.listFileNames() };
}

test("deletes all of the plant's records and files, and no others", async () => {
  await addPlant();
  const expectedData = await readStoredData();
  const plantId = await addPlant();

  await app.runThunk(deletePlant(plantId));

  expect(await readStoredData()).toEqual(expectedData);
});

test("cancels the plant's reminders", async () => {
  const plantId = await addPlant();
  expect(app.scheduler.pending).not.toEqual([]);

  await app.runThunk(deletePlant(plantId));

  expect(app.scheduler.pending).toEqual([]);
});

test.each(['plants', 'schedules', 'memberships', 'careEvents', 'journalEntries'])(
  'deletes nothing if the write to %s fails',
  async tableName => {
    const plantId = await addPlant();
    const expectedData = await readStoredData();
    const sql = `CREATE TRIGGER failWrite BEFORE INSERT ON ${tableName}
      BEGIN SELECT RAISE(ABORT, 'disk full'); END`;
    await app.services.database.batch([{ sql }]);

    await expect(app.runThunk(deletePlant(plantId))).rejects.toMatchObject({
      message: 'disk full',
    });

    expect(await readStoredData()).toEqual(expectedData);
  },
);
