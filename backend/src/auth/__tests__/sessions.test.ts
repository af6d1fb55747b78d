import {
  createUniqueEmail,
  readError,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { createMediaFileName } from '../../../../test/support/syncRecords';
import { SessionEntity } from '../auth.entity';

const server = setUpTestServer();

const getSessions = () => server.dataSource.getRepository(SessionEntity);
const getStatus = async client => (await client.sendRequest('GET', '/media/missing')).status;

describe('sessions', () => {
  it.each([
    ['POST', '/sync'],
    ['POST', '/media'],
    ['GET', '/media/missing'],
    ['GET', '/media/:fileName'],
    ['DELETE', '/auth/session'],
    ['DELETE', '/account'],
  ])('are required by %s %s', async (method, path) => {
    const response = fetch(server.url + path.replace(':fileName', createMediaFileName()), {
      method,
    });

    expect(await readError(response)).toMatchObject({ status: 401, code: 'unauthorized' });
  });

  it('end on sign-out, on that device only', async () => {
    const email = createUniqueEmail();
    const first = await signInByEmail(server, email);
    const second = await signInByEmail(server, email);

    await first.sendRequest('DELETE', '/auth/session');

    expect([await getStatus(first), await getStatus(second)]).toEqual([401, 200]);
  });

  it('are stored without their token', async () => {
    const { session } = await signInByEmail(server);

    const row = await getSessions().findOneByOrFail({ accountId: session.account.id });

    expect(JSON.stringify(row)).not.toContain(session.token);
  });

  it('expire', async () => {
    const client = await signInByEmail(server);
    await getSessions().update(
      { accountId: client.session.account.id },
      { expiresAt: new Date(0) },
    );

    expect(await getStatus(client)).toBe(401);
  });

  it('are extended by use', async () => {
    const client = await signInByEmail(server);
    const key = { accountId: client.session.account.id };
    const expiresAt = new Date(Date.now() + 3_600_000);
    await getSessions().update(key, { expiresAt });

    await getStatus(client);

    const row = await getSessions().findOneByOrFail(key);
    expect(row.expiresAt.getTime()).toBeGreaterThan(expiresAt.getTime());
  });
});
