import {
  openSession,
  requestEmailCode,
  requestIdentityToken,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { buildJournalEntry } from '../../../../test/support/syncRecords';
import { createLogger } from '../logger';

const lines: string[] = [];
const server = setUpTestServer({
  logger: createLogger('debug', { write: line => lines.push(line) }),
});

const readLastEntry = () => JSON.parse(lines.at(-1)!);

describe('the request log', () => {
  it('has a JSON line with the method, path and status', async () => {
    await fetch(`${server.url}/unknown?query=1`);

    expect(readLastEntry()).toMatchObject({
      req: { method: 'GET', path: '/unknown' },
      res: { statusCode: 404 },
    });
  });

  it('holds no code, token, e-mail address or client address', async () => {
    const email = 'ada@gmail.com';
    const emailCredentials = await requestEmailCode(server, email);
    const appleCredentials = await requestIdentityToken(server, 'apple', email);
    await openSession(server, appleCredentials);
    const client = await openSession(server, emailCredentials);
    await client.syncRecords([]);

    const secrets = [
      email,
      emailCredentials.code,
      appleCredentials.identityToken,
      client.session.token,
      '127.0.0.1',
    ];
    const log = lines.join('');
    expect(secrets.filter(secret => log.includes(secret))).toEqual([]);
  });

  it('holds the message of a failed query without its parameters', async () => {
    const client = await signInByEmail(server);
    await server.dataSource.query('ALTER TABLE records ADD CONSTRAINT always_fails CHECK (false)');

    await expect(client.syncRecords([buildJournalEntry({ note: 'confidential' })])).rejects.toThrow(
      '500',
    );

    expect(readLastEntry().err.message).toContain('always_fails');
    expect(lines.join('')).not.toContain('confidential');
  });
});
