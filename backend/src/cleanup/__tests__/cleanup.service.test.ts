import {
  createUniqueEmail,
  openSession,
  requestEmailCode,
  requestIdentityToken,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { deleteExpiredData } from '../cleanup.service';

const server = setUpTestServer();

const readRows = (table: string) => server.dataSource.query(`SELECT * FROM ${table}`);

beforeEach(async () => {
  await requestEmailCode(server, createUniqueEmail());
  await openSession(server, await requestIdentityToken(server, 'google', createUniqueEmail()));
});

describe('deleteExpiredData', () => {
  it.each([
    ['email_challenges', "expires_at = 'epoch'"],
    ['nonces', "expires_at = 'epoch'"],
    ['sessions', "expires_at = 'epoch'"],
    ['used_identity_tokens', "expires_at = 'epoch'"],
    ['rate_limits', 'expire = 0'],
  ])('deletes rows of %s only once they have expired', async (table, expiredAssignment) => {
    await deleteExpiredData(server);
    expect(await readRows(table)).not.toEqual([]);

    await server.dataSource.query(`UPDATE ${table} SET ${expiredAssignment}`);
    await deleteExpiredData(server);

    expect(await readRows(table)).toEqual([]);
  });
});
