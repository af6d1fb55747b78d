import {
  createSession,
  fetchNonce,
  fetchProviders,
  requestEmailCode,
} from '@sunsill/mobile/src/api/auth.service';
import { removeBackground } from '@sunsill/mobile/src/api/cutout.service';
import { describeAccountError } from '@sunsill/mobile/src/features/account/describeAccountError';
import { deleteAccount, signOut } from '@sunsill/mobile/src/features/sync';

import { createAccountClient, createUniqueEmail } from '../support/accountClient';
import { putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { dropRequest, SyncDevice } from '../support/SyncDevice';

const server = setUpTestServer();
const fern = putPlant({ nickname: 'Fern' });

let email: string;
let device: SyncDevice;
beforeEach(async () => {
  email = createUniqueEmail();
  device = await SyncDevice.createSignedIn(server, email, [putPlant({ nickname: 'Monty' })]);
});

async function restoreNicknames() {
  return (await SyncDevice.createSignedIn(server, email)).nicknames;
}

async function createSessionClient() {
  return createAccountClient(server.url, await device.services.tokenStore.readToken());
}

describe('sign-in', () => {
  test('the server lists its providers', async () => {
    expect(await fetchProviders(device.services.apiClient)).toEqual(['email', 'apple', 'google']);
  });

  test.each(['apple', 'google'])('a token from %s opens a session', async provider => {
    const { apiClient } = device.services;
    const nonce = await fetchNonce(apiClient);
    const credentials = await server.identityProvider.issueCredentials({ provider, email, nonce });

    const session = await createSession(apiClient, { provider, nonce, ...credentials });

    expect(session.account.email).toBe(email);
  });

  test('a replaced code is described as expired', async () => {
    const { apiClient } = device.services;
    const challengeId = await requestEmailCode(apiClient, email);
    const code = server.mailbox.getLatestCode(email);
    await requestEmailCode(apiClient, email);

    const request = createSession(apiClient, { provider: 'email', challengeId, code });

    expect(await request.catch(describeAccountError)).toBe(
      'That code has expired. Send a new one.',
    );
  });

  test('the token goes only to the routes that need it', async () => {
    device.interceptNextRequest('/cutout', dropRequest);
    await expect(removeBackground(device.services, await device.createPhoto())).rejects.toThrow();

    const hasTokenByPath = device.requests.map(({ path, hasToken }) => [path, hasToken]);
    expect(Object.fromEntries(hasTokenByPath)).toEqual({
      '/auth/email-code': false,
      '/auth/session': false,
      '/cutout': false,
      '/media/missing': true,
      '/sync': true,
    });
  });
});

describe('an unusable token', () => {
  beforeEach(() => device.commitEdits([fern]));

  test('a 401 keeps the records and the outbox', async () => {
    await (await createSessionClient()).sendRequest('DELETE', '/auth/session');

    await device.runSync();

    expect(device.syncState).toMatchObject({ link: { sessionStatus: 'expired' }, changeCount: 1 });
    expect(device.nicknames).toEqual(['Fern', 'Monty']);
  });

  test('signing in after a 401 sends the outbox', async () => {
    await (await createSessionClient()).sendRequest('DELETE', '/auth/session');
    await device.runSync();

    await device.signIn(email);

    expect(await restoreNicknames()).toEqual(['Fern', 'Monty']);
  });

  test('a database restored without its token prompts for sign-in', async () => {
    await device.services.tokenStore.clearToken();

    await device.runSync();

    expect(device.syncStatus).toBe('unauthorized');
  });

  test('a stored token of another account is never sent', async () => {
    const { account, token } = await device.createSession(createUniqueEmail());
    await device.services.tokenStore.writeToken({ accountId: account.id, token });
    device.requests.length = 0;

    await device.runSync();

    expect(device.requests).toEqual([]);
  });

  test('a token store read error does not end the session', async () => {
    jest.spyOn(device.services.tokenStore, 'readToken').mockRejectedValueOnce(new Error('Locked'));

    await device.runSync();
    expect(device.syncStatus).toBe('tokenUnreadable');
    await device.runSync();

    expect(device.syncStatus).toBe('synced');
  });
});

describe('sign-out', () => {
  test('the session is revoked on the server', async () => {
    const sessionClient = await createSessionClient();
    const revocation = new Promise(resolve =>
      device.runBeforeNextResponse('/auth/session', resolve),
    );

    await device.store.dispatch(signOut('keep'));
    await revocation;

    expect((await sessionClient.sendRequest('GET', '/media/missing')).status).toBe(401);
  });

  test('the token is cleared while offline', async () => {
    device.interceptRequests('/auth/session', dropRequest);

    await device.store.dispatch(signOut('keep'));

    expect(await device.services.tokenStore.readToken()).toBeNull();
  });

  test('edits to kept plants are sent at the next sign-in', async () => {
    await device.store.dispatch(signOut('keep'));
    await device.commitEdits([fern]);

    await device.signIn(email);

    expect(await restoreNicknames()).toEqual(['Fern', 'Monty']);
  });

  test('removing the plants leaves no record or file on the device', async () => {
    await device.commitEdits([putPlant({ photoFileName: await device.createPhoto() })]);

    await device.store.dispatch(signOut('remove'));

    expect(device.nicknames).toEqual([]);
    expect(await device.readAllRecords()).toEqual([]);
    expect(await device.services.fileStore.listFileNames()).toEqual([]);
  });

  test('removed plants return at the next sign-in', async () => {
    await device.store.dispatch(signOut('remove'));

    await device.signIn(email);

    expect(device.nicknames).toEqual(['Monty']);
  });
});

describe('account deletion', () => {
  test('the account is emptied and kept plants stay on the device', async () => {
    await device.store.dispatch(deleteAccount('keep'));

    expect(await restoreNicknames()).toEqual([]);
    expect(device.nicknames).toEqual(['Monty']);
  });

  test('kept plants count as not backed up', async () => {
    await device.store.dispatch(deleteAccount('keep'));

    expect(device.syncState.changeCount).toBe(1);
  });

  test('a failed request removes nothing', async () => {
    device.interceptNextRequest('/account', dropRequest);

    await expect(device.store.dispatch(deleteAccount('remove'))).rejects.toThrow('Network Error');

    expect(device.nicknames).toEqual(['Monty']);
  });

  test('a request with a revoked session prompts for sign-in', async () => {
    await (await createSessionClient()).sendRequest('DELETE', '/auth/session');

    await expect(device.store.dispatch(deleteAccount('keep'))).rejects.toThrow('401');

    expect(device.syncStatus).toBe('unauthorized');
  });
});
