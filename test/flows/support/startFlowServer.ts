import { runProcess, waitForAbort } from '../../../backend/src/app/processLifecycle';
import { startTestServer } from '../../support/testServer';
import { createTinyBackgroundRemover } from '../../support/tinyBackgroundRemover';
import { createTinyIdentifier } from '../../support/tinyIdentifier';
import { SERVER_PORT } from './ports';

runProcess(async signal => {
  const { identifier } = await createTinyIdentifier();
  const backgroundRemover = createTinyBackgroundRemover();
  const server = await startTestServer({
    identifier,
    backgroundRemover,
    settings: { PORT: SERVER_PORT },
  });

  await waitForAbort(signal);
  await Promise.all([server.close(), identifier.close(), backgroundRemover.close()]);
});
