import path from 'node:path';

import { createAdapters } from '../../backend/src/app/adapters';
import { prepareModelFile } from '../../backend/src/app/modelDownload';
import { type Environment, parseSettings } from '../../backend/src/app/settings';
import { startServer } from '../../backend/src/app/startServer';
import { createRandomToken } from '../../backend/src/crypto/secrets';
import { BACKBONE_MODEL } from '../../backend/src/models/publishedModels';
import { importReferencePhotos, parseImportSettings } from '../../backend/src/reference-photos';
import { checkPortIsFree, LOOPBACK_HOST } from './checkPort';
import { ensureDatabase } from './devDatabase';
import { startFakeServices } from './fakes/fakeServices';
import { assembleImglyModel } from './imglyModel';
import { getDevDatabaseUrl } from './localDatabase';

const REPOSITORY_ROOT = path.join(__dirname, '../..');
const DATA_DIRECTORY = path.join(REPOSITORY_ROOT, '.data');

function resolveDirectory(setting: string | undefined, defaultName: string): string {
  return path.resolve(REPOSITORY_ROOT, setting || path.join(DATA_DIRECTORY, defaultName));
}

function createDevEnvironment(environment: Environment): Environment {
  return {
    LOG_LEVEL: 'warn',
    ...environment,
    // The dev routes sign anyone in, so they must not be reachable from the network.
    HOST: LOOPBACK_HOST,
    SECRET_KEY: createRandomToken(),
    DATABASE_URL: getDevDatabaseUrl(),
    MODEL_DIRECTORY: resolveDirectory(environment.MODEL_DIRECTORY, 'models'),
    MEDIA_DIRECTORY: resolveDirectory(environment.MEDIA_DIRECTORY, 'media'),
    REFERENCE_PHOTO_DIRECTORY: resolveDirectory(
      environment.REFERENCE_PHOTO_DIRECTORY,
      'reference-photos',
    ),
  };
}

/** Starts the real server on a local database, with the mailbox and identity provider from dev/. */
export async function launchDevServer(signal: AbortSignal) {
  const fakes = await startFakeServices(mail => console.log(`Mail to ${mail.to}: ${mail.subject}`));
  const environment = createDevEnvironment({ ...fakes.mailEnvironment, ...process.env });
  const settings = parseSettings(environment);
  const importSettings = parseImportSettings(environment);
  await checkPortIsFree('PORT', settings.PORT);
  await ensureDatabase(settings.DATABASE_URL);

  const adapters = createAdapters(settings);
  const { backgroundRemover, identifier } = adapters;
  const server = await startServer(
    { settings, ...adapters, ...fakes.identityProvider.clients },
    fakes.wrapApp,
  );

  async function loadIdentifier() {
    try {
      await identifier.load({
        backbonePath: await prepareModelFile(BACKBONE_MODEL, settings, signal),
      });
    } catch (error) {
      if (signal.aborted) return;
      console.warn(`${(error as Error).message}\nUntil then, everything but identification works.`);
    }
  }

  return {
    port: server.port,
    url: `http://${LOOPBACK_HOST}:${server.port}`,
    async loadAssets() {
      console.log('Loading the models.');
      const [cutoutModelPath] = await Promise.all([
        assembleImglyModel(DATA_DIRECTORY),
        loadIdentifier(),
      ]);
      backgroundRemover.useModel(cutoutModelPath);
      void importReferencePhotos({ settings: importSettings, logger: console, signal });
    },
    close: () => Promise.all([server.close(0), identifier.close(), backgroundRemover.close()]),
  };
}
