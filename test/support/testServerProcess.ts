import { startFakeServices } from '../../dev/server/fakes/fakeServices';
import { startTestInstance } from './testServer';

async function startServerProcess() {
  process.once('disconnect', () => process.exit());
  const fakes = await startFakeServices();
  const instance = await startTestInstance({ environment: process.env, fakes });
  process.send(instance.port);
}

void startServerProcess();
