import { createAdapters } from './app/adapters';
import { prepareModelFile } from './app/modelDownload';
import { runProcess, waitForAbort } from './app/processLifecycle';
import { parseSettings } from './app/settings';
import { startServer } from './app/startServer';
import { configureIdentityProviders } from './auth/providers/providerSettings';
import { BACKBONE_MODEL, CUTOUT_MODEL } from './models/publishedModels';
import { importReferencePhotos, parseImportSettings } from './reference-photos';

runProcess(async signal => {
  const settings = parseSettings(process.env);
  const importSettings = parseImportSettings(process.env);
  const identityProviders = configureIdentityProviders(process.env);
  const adapters = createAdapters(settings);
  const { backgroundRemover, identifier, logger } = adapters;

  const server = await startServer({ settings, ...adapters, ...identityProviders });
  logger.info({ port: server.port }, 'Listening');

  // A missing model disables only its own route, so accounts and sync stay available.
  const logModelError = (error: unknown) => {
    if (!signal.aborted) logger.error({ err: error }, 'A model could not be loaded');
  };
  const backgroundTasks = Promise.all([
    prepareModelFile(BACKBONE_MODEL, settings, signal)
      .then(backbonePath => identifier.load({ backbonePath }))
      .then(() => logger.info('Ready to identify'))
      .catch(logModelError),
    prepareModelFile(CUTOUT_MODEL, settings, signal)
      .then(modelPath => backgroundRemover.useModel(modelPath))
      .catch(logModelError),
    importReferencePhotos({ settings: importSettings, logger, signal }),
  ]);

  await waitForAbort(signal);
  await Promise.all([server.close(), backgroundTasks]);
  await Promise.all([identifier.close(), backgroundRemover.close()]);
  logger.info('Stopped');
});
