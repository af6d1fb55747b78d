import { z } from 'zod';

import { runProcess } from '../../backend/src/app/processLifecycle';
import { parseEnvironment, portSchema } from '../../backend/src/app/settings';
import { checkPortIsFree } from './checkPort';
import { launchDevServer } from './devServer';
import { runPreview } from './previewProcess';

const previewSettingsSchema = z.object({ APP_PORT: portSchema.min(1).default(8081) });

runProcess(async signal => {
  const { APP_PORT } = parseEnvironment(previewSettingsSchema, process.env);
  const server = await launchDevServer(signal);
  try {
    await checkPortIsFree('APP_PORT', APP_PORT);
    await server.loadAssets();
    if (signal.aborted) return;

    console.log('Building the app. The first build takes about a minute.');
    await runPreview({
      appPort: APP_PORT,
      serverPort: server.port,
      signal,
      onReady(url) {
        console.log(`\nSunsill is ready at ${url}`);
        console.log(`Its server is at ${server.url}. Press Ctrl-C to stop both.\n`);
      },
    });
  } finally {
    await server.close();
  }
});
