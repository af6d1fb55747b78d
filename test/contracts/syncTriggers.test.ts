import { randomUUID } from 'node:crypto';

import { createApiClient } from '@sunsill/mobile/src/api/client';
import { signOut, startSession, startSync } from '@sunsill/mobile/src/features/sync';
import { appForegrounded, commitEdits } from '@sunsill/mobile/src/store';

import { createMemoryTokenStore } from '../fakes/memoryTokenStore';
import { putPlant } from '../support/editBuilders';
import { dropRequest } from '../support/SyncDevice';
import { createTestServices, createTestStore } from '../support/testServices';

const SESSION = { token: 'token', account: { id: randomUUID(), email: null } };
const EMPTY_RESPONSES = {
  '/sync': { lastSyncAt: 1, hasMore: false, records: [], rejected: [] },
  '/media/missing': { fileNames: [], hasMore: false },
};

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Fake timers would stall real sockets, so the client answers as an empty account does. */
async function startApp(serviceOverrides = {}) {
  const network = { isOffline: false, syncTimesInSeconds: [] };
  const apiClient = createApiClient('');
  apiClient.defaults.adapter = async ({ url }) => {
    if (url === '/sync') network.syncTimesInSeconds.push(Date.now() / 1000);
    return network.isOffline ? dropRequest() : { status: 200, data: EMPTY_RESPONSES[url] };
  };
  const { store } = await createTestStore(
    [],
    createTestServices({ apiClient, ...serviceOverrides }),
  );
  store.dispatch(startSync());
  return { store, network };
}

async function startSignedInApp() {
  const { store, network } = await startApp();
  await store.dispatch(startSession(SESSION));
  await advanceSeconds(0);
  network.syncTimesInSeconds.length = 0;
  return { store, network };
}

function advanceSeconds(seconds: number) {
  return jest.advanceTimersByTimeAsync(seconds * 1000);
}

test('a guest never syncs', async () => {
  const { store, network } = await startApp();

  store.dispatch(appForegrounded());
  await store.dispatch(commitEdits([putPlant()]));
  await advanceSeconds(3600);

  expect(network.syncTimesInSeconds).toEqual([]);
});

test('launch clears a token left by an earlier installation', async () => {
  const tokenStore = createMemoryTokenStore({ accountId: randomUUID(), token: 'leftover' });
  const { store } = await startApp({ tokenStore });

  store.dispatch(appForegrounded());
  await advanceSeconds(0);

  expect(await tokenStore.readToken()).toBeNull();
});

test('every return to the foreground syncs at once', async () => {
  const { store, network } = await startSignedInApp();

  store.dispatch(appForegrounded());
  await advanceSeconds(60);
  store.dispatch(appForegrounded());
  await advanceSeconds(3600);

  expect(network.syncTimesInSeconds).toEqual([0, 60]);
});

test('a series of edits syncs once, 10 seconds after the last', async () => {
  const { store, network } = await startSignedInApp();

  await store.dispatch(commitEdits([putPlant()]));
  await advanceSeconds(6);
  await store.dispatch(commitEdits([putPlant()]));
  await advanceSeconds(3600);

  expect(network.syncTimesInSeconds).toEqual([16]);
});

describe('after a failure', () => {
  async function startFailingApp() {
    const { store, network } = await startSignedInApp();
    network.isOffline = true;
    store.dispatch(appForegrounded());
    return { store, network };
  }

  test('the retry delay doubles from 10 seconds up to 10 minutes, less up to 25% of jitter', async () => {
    const { network } = await startFailingApp();

    await advanceSeconds(3600);

    const times = network.syncTimesInSeconds;
    for (const [index, maxDelay] of [10, 20, 40, 80, 160, 320, 600, 600].entries()) {
      const delay = times[index + 1] - times[index];
      expect(Math.floor(delay)).toBeLessThanOrEqual(maxDelay);
      expect(Math.ceil(delay)).toBeGreaterThanOrEqual(maxDelay * 0.75);
    }
  });

  test('retries stop at the first success', async () => {
    const { network } = await startFailingApp();

    await advanceSeconds(15);
    network.isOffline = false;
    await advanceSeconds(3600);

    expect(network.syncTimesInSeconds).toHaveLength(3);
  });

  test('retries stop at sign-out', async () => {
    const { store, network } = await startFailingApp();

    await advanceSeconds(5);
    await store.dispatch(signOut('keep'));
    await advanceSeconds(3600);

    expect(network.syncTimesInSeconds).toEqual([0]);
  });
});
