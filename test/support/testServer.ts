import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAdapters } from '../../backend/src/app/adapters';
import { parseSettings, type Settings } from '../../backend/src/app/settings';
import { type ServerOptions, startServer } from '../../backend/src/app/startServer';
import { startFakeServices } from '../../dev/server/fakes/fakeServices';
import { createTestDatabase } from './testDatabase';

const UNREACHED_LIMIT = '1000000';

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  settings?: Partial<Settings>;
}

export type TestResources = Awaited<ReturnType<typeof createTestResources>>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Creates what server instances share: a database, directories, a mailbox and identity provider. */
export async function createTestResources() {
  const [database, fakes] = await Promise.all([createTestDatabase(), startFakeServices()]);
  const directory = await mkdtemp(path.join(tmpdir(), 'sunsill-'));
  const environment = {
    ...fakes.mailEnvironment,
    DATABASE_URL: database.url,
    SECRET_KEY: randomBytes(32).toString('hex'),
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'error',
    MODEL_DIRECTORY: path.join(directory, 'models'),
    REFERENCE_PHOTO_DIRECTORY: path.join(directory, 'reference-photos'),
    MEDIA_DIRECTORY: path.join(directory, 'media'),
    IDENTIFY_PER_MINUTE: UNREACHED_LIMIT,
    CUTOUT_PER_MINUTE: UNREACHED_LIMIT,
    SIGN_IN_PER_HOUR: UNREACHED_LIMIT,
    ACCOUNT_REQUESTS_PER_MINUTE: UNREACHED_LIMIT,
  };
  const close = () =>
    Promise.all([fakes.close(), database.drop(), rm(directory, { recursive: true })]);
  return { environment, fakes, close };
}

/** Starts one instance of the real app on a free loopback port. `close` drops its connections. */
export async function startTestInstance(resources: TestResources, options: TestServerOptions = {}) {
  const { environment, fakes } = resources;
  const settings = { ...parseSettings(environment), ...options.settings };
  const server = await startServer(
    {
      ...fakes.identityProvider.clients,
      ...createAdapters(settings),
      ...options,
      settings,
    },
    fakes.wrapApp,
  );

  return {
    ...server.dependencies,
    url: `http://${settings.HOST}:${server.port}`,
    port: server.port,
    mailbox: fakes.mailbox,
    identityProvider: fakes.identityProvider,
    resources,
    close: () => server.close(0),
  };
}

/** Starts an instance with resources of its own, which `close` deletes. */
export async function startTestServer(options: TestServerOptions = {}) {
  const instance = await startTestInstance(await createTestResources(), options);
  return {
    ...instance,
    async close() {
      await instance.close();
      await instance.resources.close();
    },
  };
}
