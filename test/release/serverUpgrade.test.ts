import { readdirSync } from 'node:fs';
import { cp, readFile } from 'node:fs/promises';
import path from 'node:path';

import { parseSyncRecord } from '@sunsill/core';

import { executeSql } from '../../dev/server/localDatabase';
import {
  createAccountClient,
  openSession,
  readJson,
  requestEmailCode,
  requestIdentityToken,
} from '../support/accountClient';
import { createTestResources, startTestInstance } from '../support/testServer';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
const fixtureNames = readdirSync(FIXTURES_DIRECTORY).filter(name => name.startsWith('server-'));

describe.each(fixtureNames)('the data of %s, once migrated', fixtureName => {
  const resolvePath = (name: string) => path.join(FIXTURES_DIRECTORY, fixtureName, name);
  let resources, server, client, expected;

  beforeEach(async () => {
    resources = await createTestResources();
    const { DATABASE_URL, MEDIA_DIRECTORY } = resources.environment;
    await executeSql(DATABASE_URL, await readFile(resolvePath('database.sql'), 'utf8'));
    await cp(resolvePath('media'), MEDIA_DIRECTORY, { recursive: true });
    expected = JSON.parse(await readFile(resolvePath('expected.json'), 'utf8'));
    server = await startTestInstance(resources, { settings: { SECRET_KEY: expected.secretKey } });
    client = createAccountClient(server.url, expected.session);
  });

  afterEach(async () => {
    await server.close();
    await resources.close();
  });

  it('restores every record in a form that the app accepts', async () => {
    const results = (await client.pullAllRecords()).map(parseSyncRecord);

    expect(results).toMatchObject(expected.records.map(taggedRecord => ({ taggedRecord })));
  });

  it('accepts an existing sync cursor', async () => {
    expect((await client.syncRecords([], expected.lastSyncAt)).records).toEqual([]);
  });

  it('keeps the state of each photo', async () => {
    expect((await client.downloadMedia(expected.storedFileName)).status).toBe(200);
    expect(await client.listMissingMedia()).toEqual([expected.missingFileName]);
  });

  it('signs in to the same account with each provider', async () => {
    const { account } = expected.session;
    const credentialList = [
      await requestEmailCode(server, account.email),
      await requestIdentityToken(server, 'apple', account.email, { email: undefined }),
      await requestIdentityToken(server, 'google', account.email, { email: undefined }),
    ];

    for (const credentials of credentialList) {
      expect((await openSession(server, credentials)).session.account).toEqual(account);
    }
  });

  it('can still decrypt the Apple refresh token', async () => {
    const result = await readJson(client.sendRequest('DELETE', '/account'));

    expect(result).toEqual({ needsManualAppleRevocation: false });
  });
});
