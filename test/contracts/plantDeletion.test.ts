import { updateRecord } from '@sunsill/core';
import { selectTasks } from '@sunsill/mobile/src/features/care';
import { deletePlant } from '@sunsill/mobile/src/features/plants/plants.thunks';

import { createUniqueEmail } from '../support/accountClient';
import { putJournalEntry, putPlant, putSchedule, putWatering } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { SyncDevice } from '../support/SyncDevice';

const server = setUpTestServer();
const plant = putPlant();

let deletingDevice: SyncDevice;
let editingDevice: SyncDevice;
let syncedFileName: string;

async function addJournalPhoto(device: SyncDevice) {
  const photoFileName = await device.createPhoto();
  await device.commitEdits([putJournalEntry(plant.id, { photoFileName, note: 'New leaf' })]);
  return photoFileName;
}

function readServerFile(fileName: string) {
  return server.mediaStore.readFile(editingDevice.syncState.link.accountId, fileName);
}

beforeEach(async () => {
  const email = createUniqueEmail();
  deletingDevice = await SyncDevice.create(server, [
    plant,
    putSchedule({ scopeKind: 'plant', scopeId: plant.id }),
    putWatering(plant.id, 1),
  ]);
  syncedFileName = await addJournalPhoto(deletingDevice);
  await deletingDevice.signIn(email);
  editingDevice = await SyncDevice.createSignedIn(server, email);

  await deletingDevice.store.dispatch(deletePlant(plant.id));
  editingDevice.services.clock.setNow(deletingDevice.services.clock.getNow() + 60_000);
});

test('the server keeps no note of the deleted journal', async () => {
  await deletingDevice.runSync();

  const rows = await server.dataSource.query(
    "SELECT record FROM records WHERE account_id = $1 AND kind = 'journalEntry'",
    [deletingDevice.syncState.link.accountId],
  );
  expect(rows).toMatchObject([{ record: { note: null } }]);
});

describe.each(['deletion', 'edit'])('when the %s syncs first', firstChange => {
  async function syncDevices() {
    if (firstChange === 'deletion') await deletingDevice.runSync();
    await editingDevice.runSync();
    await deletingDevice.runSync();
    await editingDevice.runSync();
  }

  test('the server keeps no journal photo of the deleted plant', async () => {
    const addedFileName = await addJournalPhoto(editingDevice);

    await syncDevices();

    expect(await readServerFile(syncedFileName)).toBeNull();
    expect(await readServerFile(addedFileName)).toBeNull();
  });

  test('neither device keeps a journal photo of the deleted plant', async () => {
    await addJournalPhoto(editingDevice);

    await syncDevices();

    expect(await deletingDevice.listPhotos()).toEqual([]);
    expect(await editingDevice.listPhotos()).toEqual([]);
  });

  test('care logged for the deleted plant yields no task', async () => {
    await editingDevice.commitEdits([putWatering(plant.id, 0)]);

    await syncDevices();

    expect(selectTasks(editingDevice.store.getState())).toEqual([]);
  });

  test('a plant restored by a later edit keeps its due day', async () => {
    await editingDevice.commitEdits([updateRecord('plant', plant.id, { nickname: 'Renamed' })]);

    await syncDevices();

    expect(selectTasks(deletingDevice.store.getState())).toMatchObject([{ dueOn: '2027-01-25' }]);
  });

  test('a plant restored by a later edit keeps a photo added with that edit', async () => {
    const addedFileName = await addJournalPhoto(editingDevice);
    await editingDevice.commitEdits([updateRecord('plant', plant.id, { nickname: 'Renamed' })]);

    await syncDevices();

    expect(await deletingDevice.listPhotos()).toEqual([addedFileName]);
  });
});
