import path from 'node:path';

import { startUnavailableDownloadServer } from '../../../test/fakes/unavailableDownloadServer';
import { postJson } from '../../../test/support/accountClient';
import { startDatabaseProxy } from '../../../test/support/databaseProxy';
import { startNodeProcess } from '../../../test/support/nodeProcess';
import { createTemporaryDirectory } from '../../../test/support/temporaryDirectory';
import { createTestDatabaseUrl } from '../../../test/support/testDatabase';
import { dropDatabase } from '../localDatabase';

const directory = createTemporaryDirectory();
const databaseUrl = createTestDatabaseUrl();
let downloadServer;

function startLauncher(script: string, environment = {}) {
  return startNodeProcess(['--import', 'tsx', path.join(__dirname, '..', script)], {
    ...downloadServer.environment,
    DATABASE_URL: databaseUrl,
    PORT: '0',
    MODEL_DIRECTORY: directory,
    MEDIA_DIRECTORY: directory,
    REFERENCE_PHOTO_DIRECTORY: directory,
    ...environment,
  });
}

async function expectFailure(environment: object, expectedLine: RegExp) {
  const launcher = startLauncher('startDev.ts', environment);

  expect(await launcher.exitCode).toBe(1);
  expect(launcher.getOutput().trim().split('\n')).toEqual([expect.stringMatching(expectedLine)]);
}

beforeAll(async () => {
  downloadServer = await startUnavailableDownloadServer();
});
afterAll(() => Promise.all([downloadServer.close(), dropDatabase(databaseUrl)]));

describe('the dev server with no database and no model', () => {
  let launcher, url;
  beforeAll(async () => {
    launcher = startLauncher('startDevServer.ts');
    [, url] = await launcher.waitForOutput(/running at (\S+)\n/);
  });
  afterAll(() => launcher.stop('SIGINT'));

  it('says where to put the model file', () => {
    expect(launcher.getOutput()).toContain(`Save that file as ${directory}`);
  });

  it('creates the database and prints sign-in codes', async () => {
    await postJson(`${url}/auth/email-code`, { email: 'ada@example.com' });

    const [line] = await launcher.waitForOutput(/Mail to .*\n/);

    expect(line).toMatch(/ada@example.com: \d{6} /);
  });
});

describe('npm run dev', () => {
  it.each(['PORT', 'APP_PORT'])('explains a taken %s in one line', name =>
    expectFailure({ [name]: String(downloadServer.port) }, new RegExp(`in use.* set ${name} `)),
  );

  it('explains an unreachable database in one line', async () => {
    const proxy = await startDatabaseProxy(databaseUrl);
    proxy.disconnect();

    await expectFailure({ DATABASE_URL: proxy.url }, /not reachable.* set DATABASE_URL /).finally(
      proxy.close,
    );
  });
});
