import { signInByEmail } from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { buildRoom } from '../../../../test/support/syncRecords';
import { lockTable } from '../../../../test/support/tableLock';
import { startServer } from '../startServer';

const server = setUpTestServer();

describe('startServer', () => {
  it('finishes a request in progress before it closes', async () => {
    const instance = await startServer(server);
    const client = await signInByEmail({ ...server, url: `http://127.0.0.1:${instance.port}` });
    const lock = await lockTable(server.settings.DATABASE_URL, 'records');
    const pendingSync = client.syncRecords([buildRoom()]);
    await lock.waitForBlockedQuery();

    await Promise.all([instance.close(), lock.release()]);

    expect(await pendingSync).toMatchObject({ rejected: [] });
  });
});
