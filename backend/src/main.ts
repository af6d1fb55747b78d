import { createAdapters } from './app/adapters';
import { runProcess, waitForAbort } from './app/processLifecycle';
import { parseSettings } from './app/settings';
import { startServer } from './app/startServer';
import { configureIdentityProviders } from './auth/providers/providerSettings';
import { importReferencePhotos, parseImportSettings } from './reference-photos';

runProcess(async signal => {
  const settings = parseSettings(process.env);
  const importSettings = parseImportSettings(process.env);
  const identityProviders = configureIdentityProviders(process.env);
  const adapters = createAdapters(settings);
  const { logger } = adapters;

  const server = await startServer({ settings, ...adapters, ...identityProviders });
  logger.info({ port: server.port }, 'Listening');
  void importReferencePhotos({ settings: importSettings, logger, signal });

  await waitForAbort(signal);
  await server.close();
  logger.info('Stopped');
});
