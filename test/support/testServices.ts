import { randomUUID } from 'node:crypto';

import { createApiClient } from '@sunsill/mobile/src/api/client';
import { commitEdits, createAppStore, loadAppData } from '@sunsill/mobile/src/store';

import { createFakeClock } from '../fakes/fakeClock';
import { InMemoryReminderScheduler } from '../fakes/InMemoryReminderScheduler';
import { createMemoryTokenStore } from '../fakes/memoryTokenStore';
import { openNodeDatabase } from '../fakes/nodeDatabase';
import { createNodeFileStore, createNodeImageResizer } from '../fakes/nodeFiles';
import { createTemporaryDirectory } from './temporaryDirectory';

function createMemoryKeyValueStore() {
  const items = new Map<string, string>();
  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
  };
}

function createOfflineApiClient() {
  const client = createApiClient('');
  client.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  return client;
}

/** The services of one device, on real SQLite and a temporary directory. Offline by default. */
export function createTestServices(
  overrides = {},
  documentsDirectory = createTemporaryDirectory(),
) {
  return {
    apiClient: createOfflineApiClient(),
    clock: createFakeClock(),
    createId: randomUUID,
    database: openNodeDatabase(),
    DateTimeDialog: () => null,
    device: {
      getCountry: () => 'GB',
      getAppVersion: () => '1.0.0',
      uses24HourClock: () => true,
      openSettings: async () => undefined,
      setColorScheme: () => undefined,
      hideSplashScreen: () => undefined,
    },
    fileStore: createNodeFileStore(documentsDirectory),
    identityProviders: [],
    imageResizer: createNodeImageResizer(documentsDirectory),
    keyValueStore: createMemoryKeyValueStore(),
    photoPicker: { pickPhoto: async () => ({ status: 'canceled' }) },
    reminderScheduler: new InMemoryReminderScheduler(),
    tokenStore: createMemoryTokenStore(),
    ...overrides,
  };
}

/** Returns a loaded store that holds `edits`, with no feature listeners running. */
export async function createTestStore(edits = [], services = createTestServices()) {
  const store = createAppStore(services);
  await store.dispatch(loadAppData());
  await store.dispatch(commitEdits(edits));
  return { store, services };
}
