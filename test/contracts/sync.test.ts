import { deleteRecord, SYNC_PAGE_MAX_RECORDS, updateRecord } from '@sunsill/core';
import { setHemisphere } from '@sunsill/mobile/src/features/care';
import { requestSync } from '@sunsill/mobile/src/features/sync';
import { selectPreferences } from '@sunsill/mobile/src/store';

import { createFakeClock } from '../fakes/fakeClock';
import { createUniqueEmail } from '../support/accountClient';
import { putJournalEntry, putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { dropRequest, SyncDevice } from '../support/SyncDevice';

const server = setUpTestServer();
const plant = putPlant({ nickname: 'Monty' });
const renamePlant = (nickname: string) => [updateRecord('plant', plant.id, { nickname })];

let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

describe('records', () => {
  test('a guest’s plants merge with those of the account', async () => {
    const first = await SyncDevice.createSignedIn(server, email, [plant]);
    const second = await SyncDevice.createSignedIn(server, email, [putPlant({ nickname: 'Fern' })]);

    await first.runSync();

    expect(first.nicknames).toEqual(['Fern', 'Monty']);
    expect(second.nicknames).toEqual(['Fern', 'Monty']);
  });

  test('a deletion reaches another device', async () => {
    const first = await SyncDevice.createSignedIn(server, email, [plant]);
    const second = await SyncDevice.createSignedIn(server, email);

    await first.commitEdits([deleteRecord('plant', plant.id)]);
    await first.runSync();
    await second.runSync();

    expect(second.nicknames).toEqual([]);
  });

  test('several pages of long notes upload and restore in one run each', async () => {
    const entries = Array.from({ length: SYNC_PAGE_MAX_RECORDS + 500 }, () =>
      putJournalEntry(plant.id, { note: '葉'.repeat(1000) }),
    );
    const first = await SyncDevice.createSignedIn(server, email, entries);

    const second = await SyncDevice.createSignedIn(server, email);

    expect(await second.readAllRecords()).toEqual(await first.readAllRecords());
  });

  test('an edit made while its record is in flight is sent too', async () => {
    const first = await SyncDevice.createSignedIn(server, email);
    await first.commitEdits([plant]);
    first.runBeforeNextResponse('/sync', () => first.commitEdits(renamePlant('Renamed')));

    await first.runSync();

    expect((await SyncDevice.createSignedIn(server, email)).nicknames).toEqual(['Renamed']);
  });

  test('requests made during a run share one further run', async () => {
    const device = await SyncDevice.createSignedIn(server, email);
    device.requests.length = 0;

    await Promise.all([1, 2, 3, 4].map(() => device.store.dispatch(requestSync())));

    expect(device.requests.filter(({ path }) => path === '/sync')).toHaveLength(2);
  });

  test('a note typed with a NUL and lone surrogates syncs', async () => {
    const entry = putJournalEntry(plant.id, { note: 'New\u0000 leaf \ud83c 🌱 \udf31' });
    await SyncDevice.createSignedIn(server, email, [entry]);

    const second = await SyncDevice.createSignedIn(server, email);

    expect(await second.readAllRecords()).toMatchObject([{ note: 'New leaf \ufffd 🌱 \ufffd' }]);
  });

  test('a stored note that holds a NUL leaves the outbox', async () => {
    const device = await SyncDevice.create(server, [putJournalEntry(plant.id)]);
    const sql = 'UPDATE journalEntries SET note = ?';
    await device.services.database.batch([{ sql, parameters: ['New\u0000 leaf \ud83c'] }]);

    await device.signIn(email);

    expect(device.syncStatus).toBe('synced');
  });

  test('the last sync time comes from the device’s clock', async () => {
    const device = await SyncDevice.createSignedIn(server, email, [plant]);

    expect(device.syncState.link.lastSyncedAt).toBe(device.services.clock.getNow());
  });
});

describe('preferences', () => {
  const getHemisphere = (device: SyncDevice) =>
    selectPreferences(device.store.getState()).hemisphere;
  const createLaterDevice = () =>
    SyncDevice.create(server, [], { clock: createFakeClock('2027-06-01T10:00:00Z') });

  let first: SyncDevice;
  beforeEach(async () => {
    first = await SyncDevice.create(server);
    await first.store.dispatch(setHemisphere('south'));
    await first.signIn(email);
  });

  test('the account’s preferences replace a guest’s newer ones', async () => {
    const second = await createLaterDevice();
    await second.store.dispatch(setHemisphere('north'));

    await second.signIn(email);
    await first.runSync();

    expect([first, second].map(getHemisphere)).toEqual(['south', 'south']);
  });

  test('the account’s preferences replace those written before the first sync succeeds', async () => {
    const second = await createLaterDevice();
    second.interceptNextRequest('/sync', dropRequest);
    await second.signIn(email);

    await second.store.dispatch(setHemisphere('north'));
    await second.relaunch();
    await second.runSync();
    await first.runSync();

    expect([first, second].map(getHemisphere)).toEqual(['south', 'south']);
  });

  test('a change made after the first sync reaches the account', async () => {
    const second = await SyncDevice.createSignedIn(server, email);

    await second.store.dispatch(setHemisphere('north'));
    await second.runSync();
    await first.runSync();

    expect(getHemisphere(first)).toBe('north');
  });
});
