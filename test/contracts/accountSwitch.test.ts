import { deleteRecord } from '@sunsill/core';
import { signOut, startSession } from '@sunsill/mobile/src/features/sync';
import { selectSchedules } from '@sunsill/mobile/src/store';

import { createUniqueEmail } from '../support/accountClient';
import { putJournalEntry, putPlant, putSchedule } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { SyncDevice } from '../support/SyncDevice';

const server = setUpTestServer();
const monty = putPlant({ nickname: 'Monty' });

let firstEmail: string;
let secondEmail: string;
let device: SyncDevice;
let secondAccountDevice: SyncDevice;
beforeEach(async () => {
  [firstEmail, secondEmail] = [createUniqueEmail(), createUniqueEmail()];
  [device, secondAccountDevice] = await Promise.all([
    SyncDevice.createSignedIn(server, firstEmail, [monty]),
    SyncDevice.createSignedIn(server, secondEmail, [putPlant({ nickname: 'Fern' })]),
  ]);
});

async function pullSecondAccountNicknames() {
  await secondAccountDevice.runSync();
  return secondAccountDevice.nicknames;
}

async function switchAccountAndRemovePlants() {
  await device.store.dispatch(signOut('remove'));
  await device.store.dispatch(startSession(await device.createSession(secondEmail)));
}

test('no plant moves between accounts until the user chooses', async () => {
  await device.store.dispatch(signOut('keep'));

  const result = await device.signIn(secondEmail);

  expect(result).toBe('choiceRequired');
  expect(device.nicknames).toEqual(['Monty']);
  expect(await pullSecondAccountNicknames()).toEqual(['Fern']);
});

test('keeping the plants merges them with those of the second account', async () => {
  await device.store.dispatch(signOut('keep'));

  await device.signIn(secondEmail, 'keep');

  expect(device.nicknames).toEqual(['Fern', 'Monty']);
  expect(await pullSecondAccountNicknames()).toEqual(['Fern', 'Monty']);
});

test('keeping the plants uploads their photos again', async () => {
  const photoFileName = await device.createPhoto();
  await device.commitEdits([putPlant({ photoFileName })]);
  await device.runSync();
  await device.store.dispatch(signOut('keep'));

  await device.signIn(secondEmail, 'keep');
  await secondAccountDevice.runSync();

  expect(await secondAccountDevice.listPhotos()).toEqual([photoFileName]);
});

test('removing the plants changes neither account', async () => {
  await device.store.dispatch(signOut('keep'));

  await device.signIn(secondEmail, 'remove');

  expect(device.nicknames).toEqual(['Fern']);
  expect(await pullSecondAccountNicknames()).toEqual(['Fern']);
  expect((await SyncDevice.createSignedIn(server, firstEmail)).nicknames).toEqual(['Monty']);
});

test('tombstones alone need no choice and stay out of the second account', async () => {
  await device.commitEdits([deleteRecord('plant', monty.id)]);
  await device.store.dispatch(signOut('keep'));

  const result = await device.signIn(secondEmail);
  await secondAccountDevice.runSync();

  expect(result).toBe('started');
  expect(await secondAccountDevice.readAllRecords()).toMatchObject([{ nickname: 'Fern' }]);
});

test('a deleted plant and its journal stay out of the second account', async () => {
  const entry = putJournalEntry(monty.id, { note: 'Private' });
  await device.commitEdits([entry, deleteRecord('plant', monty.id), putPlant({ nickname: 'Ivy' })]);
  await device.store.dispatch(signOut('keep'));

  await device.signIn(secondEmail, 'keep');
  await secondAccountDevice.runSync();

  const records = await secondAccountDevice.readAllRecords();
  expect(records.map(record => record.nickname).sort()).toEqual(['Fern', 'Ivy']);
});

test('a plant deleted in the second account survives a switch back to the first', async () => {
  await device.signIn(secondEmail, 'keep');
  await device.commitEdits([deleteRecord('plant', monty.id)]);

  await device.signIn(firstEmail, 'keep');

  expect(device.nicknames).toEqual(['Fern', 'Monty']);
});

test('an all-plants schedule that a guest deleted does not delete that of the account', async () => {
  const schedule = putSchedule();
  await device.commitEdits([schedule]);
  await device.runSync();
  const guestDevice = await SyncDevice.create(server, [schedule]);
  await guestDevice.commitEdits([deleteRecord('schedule', schedule.id)]);

  await guestDevice.signIn(firstEmail);

  expect(selectSchedules(guestDevice.store.getState())).toHaveLength(1);
});

test('a response for the first account that arrives after the switch is discarded', async () => {
  await SyncDevice.createSignedIn(server, firstEmail, [putPlant({ nickname: 'In flight' })]);
  device.runBeforeNextResponse('/sync', switchAccountAndRemovePlants);

  await device.runSync();

  expect(device.nicknames).toEqual(['Fern']);
});

test('a 401 for the first account that arrives after the switch is ignored', async () => {
  const { accountId } = device.syncState.link;
  await device.services.tokenStore.writeToken({ accountId, token: 'revoked' });
  device.runBeforeNextResponse('/sync', switchAccountAndRemovePlants);

  await device.runSync();

  expect(device.syncStatus).toBe('synced');
});

test('a response that arrives after sign-out is discarded', async () => {
  await SyncDevice.createSignedIn(server, firstEmail, [putPlant({ nickname: 'In flight' })]);
  device.runBeforeNextResponse('/sync', () => device.store.dispatch(signOut('remove')));

  await device.runSync();

  expect(await device.readAllRecords()).toEqual([]);
});
