import { SYNC_PAGE_MAX_RECORDS, SYNC_VERSION } from '@sunsill/core';
import { AxiosError } from 'axios';

import { createUniqueEmail } from '../support/accountClient';
import { startDatabaseProxy } from '../support/databaseProxy';
import { putGroup, putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { spawnTestServer } from '../support/spawnTestServer';
import { dropRequest, dropResponse, SyncDevice } from '../support/SyncDevice';
import { lockTable } from '../support/tableLock';
import { startTestInstance } from '../support/testServer';

const server = setUpTestServer();
const monty = putPlant({ nickname: 'Monty' });
const fern = putPlant({ nickname: 'Fern' });

let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

async function restoreNicknames() {
  return (await SyncDevice.createSignedIn(server, email)).nicknames;
}

function startSilentInstance(settings = {}) {
  return startTestInstance(server.resources, { settings: { LOG_LEVEL: 'silent', ...settings } });
}

test.each([
  ['request', dropRequest],
  ['response', dropResponse],
])('an edit stays queued after a dropped %s', async (_name, handler) => {
  const device = await SyncDevice.createSignedIn(server, email);
  await device.commitEdits([monty]);
  device.interceptNextRequest('/sync', handler);

  await device.runSync();

  expect(device.syncState).toMatchObject({ failure: 'offline', changeCount: 1 });
});

test('an edit made before a relaunch is sent after it', async () => {
  const device = await SyncDevice.createSignedIn(server, email);
  await device.commitEdits([monty]);

  await device.relaunch();
  await device.runSync();

  expect(await restoreNicknames()).toEqual(['Monty']);
});

test('a page that the device fails to store is pulled again', async () => {
  const device = await SyncDevice.createSignedIn(server, email);
  await SyncDevice.createSignedIn(server, email, [monty]);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  jest.spyOn(device.services.database, 'batch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await device.runSync();
  expect(device.syncStatus).toBe('unexpected');
  await device.runSync();

  expect(device.nicknames).toEqual(['Monty']);
});

test('a rejected record stays queued and blocks no other', async () => {
  const device = await SyncDevice.create(server, [monty, fern]);
  const sql = "UPDATE plants SET light = 'invalid' WHERE id = ?";
  await device.services.database.batch([{ sql, parameters: [monty.id] }]);

  await device.signIn(email);

  expect(device.syncState).toMatchObject({ failure: 'rejected', changeCount: 1 });
  expect(await restoreNicknames()).toEqual(['Fern']);
});

describe('a received record that this app version cannot parse', () => {
  let device: SyncDevice;

  function setStoredLight(light: string) {
    return server.dataSource.query(
      `UPDATE records SET record = record::jsonb || $1 WHERE account_id = $2 AND id = $3`,
      [{ light }, device.syncState.link.accountId, monty.id],
    );
  }

  beforeEach(async () => {
    device = await SyncDevice.createSignedIn(server, email);
    const fullPage = Array.from({ length: SYNC_PAGE_MAX_RECORDS }, () => putGroup('room', 'Hall'));
    const otherDevice = await SyncDevice.createSignedIn(server, email);
    await otherDevice.commitEdits([monty, ...fullPage, fern]);
    await otherDevice.runSync();
    await setStoredLight('unsupported');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    await device.runSync();
  });

  test('blocks no later page', () => {
    expect(device.nicknames).toEqual(['Fern']);
  });

  test('asks for an update', () => {
    expect(device.syncStatus).toBe('outdated');
  });

  test('arrives once it can be parsed', async () => {
    await setStoredLight('low');

    await device.runSync();

    expect(device.nicknames).toEqual(['Fern', 'Monty']);
  });
});

test('a server restored from a backup receives every record again', async () => {
  const device = await SyncDevice.createSignedIn(server, email, [monty, fern]);
  const { accountId } = device.syncState.link;
  await server.dataSource.query('DELETE FROM records WHERE account_id = $1', [accountId]);
  await server.dataSource.query('DELETE FROM revision_ranges WHERE account_id = $1', [accountId]);
  await server.dataSource.query('UPDATE accounts SET revision = 0 WHERE id = $1', [accountId]);

  await device.runSync();

  expect(await restoreNicknames()).toEqual(['Fern', 'Monty']);
});

test('an unsupported sync version asks for an update', async () => {
  const device = await SyncDevice.createSignedIn(server, email);
  device.services.apiClient.interceptors.request.use(config => {
    config.data.version = SYNC_VERSION - 1;
    return config;
  });

  await device.runSync();

  expect(device.syncStatus).toBe('outdated');
});

test('a 401 from a proxy does not end the session', async () => {
  const device = await SyncDevice.createSignedIn(server, email);
  const response = { status: 401, data: '<html>Sign in to this network</html>' };
  device.interceptNextRequest('/sync', () =>
    Promise.reject(Object.assign(new AxiosError(), { response })),
  );

  await device.runSync();

  expect(device.syncStatus).toBe('unavailable');
});

test('a server process killed in the middle of a push loses nothing', async () => {
  const serverProcess = await spawnTestServer(server.resources);
  const device = await SyncDevice.createSignedIn({ ...server, url: serverProcess.url }, email);
  await device.commitEdits([monty, fern]);
  const lock = await lockTable(server.settings.DATABASE_URL, 'records');

  const interruptedSync = device.runSync();
  await lock.waitForBlockedQuery();
  await serverProcess.kill();
  await lock.release();
  await interruptedSync;
  expect(device.syncState).toMatchObject({ failure: 'offline', changeCount: 2 });

  const restarted = await startSilentInstance({ PORT: serverProcess.port });
  await device.runSync();
  await restarted.close();

  expect(await restoreNicknames()).toEqual(['Fern', 'Monty']);
});

test('an edit made while the server is cut off from PostgreSQL arrives afterwards', async () => {
  const proxy = await startDatabaseProxy(server.settings.DATABASE_URL);
  const instance = await startSilentInstance({ DATABASE_URL: proxy.url });
  const device = await SyncDevice.createSignedIn(instance, email);
  await device.commitEdits([monty]);

  proxy.disconnect();
  await device.runSync();
  const statusDuringOutage = device.syncStatus;
  proxy.reconnect();
  await device.runSync();
  await instance.close();
  await proxy.close();

  expect(statusDuringOutage).toBe('unavailable');
  expect(await restoreNicknames()).toEqual(['Monty']);
});
