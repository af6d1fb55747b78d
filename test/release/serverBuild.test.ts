import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { identifyResultSchema } from '@sunsill/core';

import { buildServer } from '../../backend/scripts/buildServer';
import { BACKBONE_MODEL } from '../../backend/src/models/publishedModels';
import { startUnavailableDownloadServer } from '../fakes/unavailableDownloadServer';
import { createAccountClient, readJson, signInByEmail } from '../support/accountClient';
import { drawPicture } from '../support/drawnPictures';
import { startNodeProcess } from '../support/nodeProcess';
import { createPhotoForm } from '../support/photoRequests';
import { buildJournalEntry, buildRoom, createMediaFileName } from '../support/syncRecords';
import { lockTable } from '../support/tableLock';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { createTestResources } from '../support/testServer';

const MODEL_DIRECTORY = path.resolve(process.env.MODEL_DIRECTORY ?? '.data/models');
const itWithRealModel = existsSync(path.join(MODEL_DIRECTORY, BACKBONE_MODEL.fileName))
  ? it
  : it.skip;

const outputDirectory = createTemporaryDirectory();
const serverPath = path.join(outputDirectory, 'server.js');
let sourcePaths: string[];

beforeAll(async () => {
  sourcePaths = await buildServer(outputDirectory);
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe('the server build', () => {
  it('bundles only the source of backend/ and core/', () => {
    const foreignPaths = sourcePaths.filter(
      sourcePath => !/^(backend|core)\/src\//.test(sourcePath) || sourcePath.includes('__tests__'),
    );

    expect(sourcePaths).toContain('backend/src/main.ts');
    expect(foreignPaths).toEqual([]);
  });

  it('locks no workspace or development package', () => {
    const lockfile = JSON.parse(
      readFileSync(path.join(outputDirectory, 'package-lock.json'), 'utf8'),
    );
    const packagePaths = Object.keys(lockfile.packages);

    expect(packagePaths).toContain('node_modules/express');
    expect(
      packagePaths.filter(name => /@sunsill|@imgly|smtp-server|jest|tsx|react/.test(name)),
    ).toEqual([]);
  });
});

describe('the built server', () => {
  let resources, downloadServer, serverProcess;

  async function startBuiltServer(environment = {}) {
    serverProcess = startNodeProcess([serverPath], {
      ...resources.environment,
      ...downloadServer.environment,
      LOG_LEVEL: 'info',
      ...environment,
    });
    const [, port] = await serverProcess.waitForOutput(/"port":(\d+),/);
    return { url: `http://127.0.0.1:${port}`, mailbox: resources.fakes.mailbox };
  }

  beforeAll(async () => {
    resources = await createTestResources();
    downloadServer = await startUnavailableDownloadServer();
  });
  afterEach(() => serverProcess.stop());
  afterAll(() => Promise.all([resources.close(), downloadServer.close()]));

  it('names its missing settings and exits', async () => {
    serverProcess = startNodeProcess([serverPath], {});

    expect(await serverProcess.exitCode).toBe(1);
    expect(serverProcess.getOutput()).toContain('SECRET_KEY (Not set)');
  });

  it('offers no fake provider, dev route or CORS', async () => {
    const { url } = await startBuiltServer({ NODE_ENV: 'development' });

    const response = await fetch(`${url}/dev/mail`, { headers: { Origin: 'http://localhost' } });

    expect(response.status).toBe(404);
    expect(response.headers.has('Access-Control-Allow-Origin')).toBe(false);
    expect(await readJson(fetch(`${url}/auth/providers`))).toEqual({ providers: ['email'] });
  });

  itWithRealModel('runs the identification model', async () => {
    const { url } = await startBuiltServer({ MODEL_DIRECTORY });
    await serverProcess.waitForOutput(/Ready to identify/);
    const body = createPhotoForm(await drawPicture('monstera'));

    const result = await readJson(fetch(`${url}/identify`, { method: 'POST', body }));

    expect(identifyResultSchema.safeParse(result).success).toBe(true);
  });

  it('exits cleanly on SIGTERM', async () => {
    await signInByEmail(await startBuiltServer());

    expect(await serverProcess.stop('SIGTERM')).toBe(0);
  });

  it('loses nothing when it is killed in the middle of a sync', async () => {
    const [room, entry] = [
      buildRoom(),
      buildJournalEntry({ photoFileName: createMediaFileName() }),
    ];
    const client = await signInByEmail(await startBuiltServer());
    const { lastSyncAt } = await client.syncRecords([room]);
    const lock = await lockTable(resources.environment.DATABASE_URL, 'media_files');
    const interruptedSync = expect(client.syncRecords([entry], lastSyncAt)).rejects.toThrow();
    await lock.waitForBlockedQuery();
    await serverProcess.stop('SIGKILL');
    await Promise.all([interruptedSync, lock.release()]);

    const reconnectedClient = createAccountClient((await startBuiltServer()).url, client.session);
    await reconnectedClient.syncRecords([entry], lastSyncAt);

    expect(await reconnectedClient.pullAllRecords()).toEqual([room, entry]);
    expect(await reconnectedClient.listMissingMedia()).toEqual([entry.record.photoFileName]);
  });
});
