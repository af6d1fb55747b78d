import { runProcess, waitForAbort } from '../../backend/src/app/processLifecycle';
import { launchDevServer } from './devServer';

runProcess(async signal => {
  const server = await launchDevServer(signal);
  await server.loadAssets();
  if (!signal.aborted) console.log(`Sunsill's server is running at ${server.url}`);

  await waitForAbort(signal);
  await server.close();
});
