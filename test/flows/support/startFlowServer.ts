import { startTestServer } from '../../support/testServer';
import { SERVER_PORT } from './ports';

async function startFlowServer() {
  const server = await startTestServer({ settings: { PORT: SERVER_PORT } });
  process.once('SIGTERM', () => server.close().finally(() => process.exit()));
}

void startFlowServer();
