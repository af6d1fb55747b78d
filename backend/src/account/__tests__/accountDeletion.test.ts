import { existsSync } from 'node:fs';
import path from 'node:path';

import {
  createUniqueEmail,
  openSession,
  readJson,
  requestIdentityToken,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { createSolidJpeg } from '../../../../test/support/photoRequests';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { buildJournalEntry, createMediaFileName } from '../../../../test/support/syncRecords';

const server = setUpTestServer();
const photoFileName = createMediaFileName();
const entry = buildJournalEntry({ photoFileName });

const deleteAccount = client => readJson(client.sendRequest('DELETE', '/account'));

async function createFilledAccount(email = createUniqueEmail()) {
  const client = await signInByEmail(server, email);
  await client.syncRecords([entry]);
  await readJson(client.uploadMedia(photoFileName, await createSolidJpeg()));
  return client;
}

async function signInWithApple(overrides = {}) {
  const credentials = await requestIdentityToken(server, 'apple', createUniqueEmail());
  return openSession(server, { ...credentials, ...overrides });
}

async function serializeAllRows() {
  const { entityMetadatas, manager } = server.dataSource;
  return JSON.stringify(await Promise.all(entityMetadatas.map(({ name }) => manager.find(name))));
}

describe('DELETE /account', () => {
  beforeEach(() => server.identityProvider.activeAppleRefreshTokens.clear());

  it('leaves no row with the account id or address', async () => {
    const client = await createFilledAccount();
    const { id, email } = client.session.account;

    await deleteAccount(client);

    expect(await serializeAllRows()).not.toMatch(new RegExp(`${id}|${email}`));
  });

  it('deletes the media directory', async () => {
    const client = await createFilledAccount();
    const directory = path.join(server.settings.MEDIA_DIRECTORY, client.session.account.id);
    expect(existsSync(directory)).toBe(true);

    await deleteAccount(client);

    expect(existsSync(directory)).toBe(false);
  });

  it('signs out the other devices', async () => {
    const email = createUniqueEmail();
    const otherDevice = await signInByEmail(server, email);

    await deleteAccount(await signInByEmail(server, email));

    expect((await otherDevice.postSync({})).status).toBe(401);
  });

  it('leaves another account with the same record and file ids intact', async () => {
    const otherAccount = await createFilledAccount();

    await deleteAccount(await createFilledAccount());

    expect(await otherAccount.pullAllRecords()).toEqual([entry]);
    expect((await otherAccount.downloadMedia(photoFileName)).status).toBe(200);
  });

  it('revokes the Apple refresh token', async () => {
    const client = await signInWithApple();
    expect(server.identityProvider.activeAppleRefreshTokens.size).toBe(1);

    expect(await deleteAccount(client)).toEqual({ needsManualAppleRevocation: false });
    expect(server.identityProvider.activeAppleRefreshTokens.size).toBe(0);
  });

  it('keeps the Apple refresh token encrypted until then', async () => {
    await signInWithApple();
    const [refreshToken] = server.identityProvider.activeAppleRefreshTokens;

    expect(await serializeAllRows()).not.toContain(refreshToken);
  });

  it('asks for manual revocation if Apple issued no refresh token', async () => {
    const client = await signInWithApple({ authorizationCode: 'expired-code' });

    expect(await deleteAccount(client)).toEqual({ needsManualAppleRevocation: true });
  });
});
