import { SYNC_VERSION } from '@sunsill/core';

import {
  type AccountClient,
  readError,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { startDatabaseProxy } from '../../../../test/support/databaseProxy';
import {
  buildJournalEntry,
  buildRoom,
  createMediaFileName,
} from '../../../../test/support/syncRecords';
import { lockTable } from '../../../../test/support/tableLock';
import { createTestResources, startTestInstance } from '../../../../test/support/testServer';

const syncedRoom = buildRoom();
const entry = buildJournalEntry({ photoFileName: createMediaFileName() });
let resources, proxy, server;
let client: AccountClient;

beforeAll(async () => {
  resources = await createTestResources();
  proxy = await startDatabaseProxy(resources.environment.DATABASE_URL);
  server = await startTestInstance(resources, {
    settings: { DATABASE_URL: proxy.url, DATABASE_POOL_SIZE: 2, LOG_LEVEL: 'silent' },
  });
});

beforeEach(async () => {
  proxy.reconnect();
  client = await signInByEmail(server);
  await client.syncRecords([syncedRoom]);
});

afterAll(async () => {
  await server.close();
  await proxy.close();
  await resources.close();
});

/** Cuts the connection after a sync has written its records and before it commits. */
async function interruptSync() {
  const lock = await lockTable(resources.environment.DATABASE_URL, 'media_files');
  const pendingResponse = client.postSync({
    version: SYNC_VERSION,
    lastSyncAt: 0,
    records: [entry],
  });
  await lock.waitForBlockedQuery();
  proxy.disconnect();
  const response = await pendingResponse;
  await lock.release();
  proxy.reconnect();
  return response;
}

describe('a server that is cut off from PostgreSQL', () => {
  it('fails the sync in progress without exposing the exception', async () => {
    expect(await readError(interruptSync())).toEqual({
      status: 500,
      code: 'internal_error',
      message: 'The server could not complete the request.',
    });
  });

  it('stores no part of the failed sync', async () => {
    await interruptSync();

    expect(await client.pullAllRecords()).toEqual([syncedRoom]);
  });

  it('accepts the retry, after more outages than it has connections', async () => {
    for (let outage = 0; outage < 3; outage++) await interruptSync();

    await client.syncRecords([entry]);

    expect(await client.pullAllRecords()).toEqual([syncedRoom, entry]);
    expect(await client.listMissingMedia()).toEqual([entry.record.photoFileName]);
  });

  it('does not report a valid session as unauthorized', async () => {
    proxy.disconnect();

    expect((await client.postSync({})).status).toBe(500);
  });

  it('fails its health check', async () => {
    proxy.disconnect();

    expect(await readError(fetch(`${server.url}/health`))).toMatchObject({
      status: 503,
      code: 'service_unavailable',
    });
  });
});
