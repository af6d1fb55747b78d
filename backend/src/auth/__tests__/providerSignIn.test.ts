import { decodeJwt, decodeProtectedHeader, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';

import {
  createUniqueEmail,
  openSession,
  postSession,
  readError,
  readJson,
  requestIdentityToken,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';

const EMAIL = 'ada@gmail.com';

async function expectRefusal(server, credentials, reason: RegExp) {
  expect(await readError(postSession(server, credentials))).toEqual({
    status: 401,
    code: 'identity_token_invalid',
    message: expect.stringMatching(reason),
  });
}

describe.each(['apple', 'google'] as const)('%s sign-in', provider => {
  const server = setUpTestServer();

  it('accepts a valid token', async () => {
    const { session } = await openSession(
      server,
      await requestIdentityToken(server, provider, EMAIL),
    );

    expect(session.account.email).toBe(EMAIL);
  });

  it('identifies the user by subject when the address changes', async () => {
    const signIn = async () =>
      openSession(
        server,
        await requestIdentityToken(server, provider, createUniqueEmail(), { sub: 'stable' }),
      );

    expect((await signIn()).session.account.id).toBe((await signIn()).session.account.id);
  });

  it.each([
    ['an expired token', { exp: 1 }, /expired/],
    ['a token without expiry', { exp: undefined }, /claim is missing/],
    ['another audience', { aud: 'another-app' }, /"aud"/],
    ['another issuer', { iss: 'https://issuer.example' }, /"iss"/],
  ])('refuses %s', async (_description, claims, reason) => {
    await expectRefusal(
      server,
      await requestIdentityToken(server, provider, EMAIL, claims),
      reason,
    );
  });

  it('refuses an unsigned token', async () => {
    const credentials = await requestIdentityToken(server, provider, EMAIL);
    const identityToken = new UnsecuredJWT(decodeJwt(credentials.identityToken)).encode();

    await expectRefusal(server, { ...credentials, identityToken }, /not signed/);
  });

  it('refuses a token signed with another key', async () => {
    const credentials = await requestIdentityToken(server, provider, EMAIL);
    const identityToken = await new SignJWT(decodeJwt(credentials.identityToken))
      .setProtectedHeader(decodeProtectedHeader(credentials.identityToken))
      .sign((await generateKeyPair('RS256')).privateKey);

    await expectRefusal(server, { ...credentials, identityToken }, /not signed/);
  });

  it('refuses a replayed token', async () => {
    const credentials = await requestIdentityToken(server, provider, EMAIL);
    await openSession(server, credentials);

    await expectRefusal(server, credentials, /already used/);
  });

  it('is offered', async () => {
    expect((await readJson(fetch(`${server.url}/auth/providers`))).providers).toContain(provider);
  });
});

describe('the Apple nonce', () => {
  const server = setUpTestServer();

  it('must be the one in the token', async () => {
    const credentials = await requestIdentityToken(server, 'apple', EMAIL, { nonce: undefined });

    await expectRefusal(server, credentials, /nonce does not match/);
  });

  it('must have been issued by the server', async () => {
    const request = { provider: 'apple', email: EMAIL, nonce: 'chosen-by-client' } as const;
    const credentials = await server.identityProvider.issueCredentials(request);

    await expectRefusal(server, { ...request, ...credentials }, /nonce is unknown/);
  });
});

describe('an unconfigured provider', () => {
  const server = setUpTestServer({ appleClient: null, googleVerifier: null });

  it('is not offered', async () => {
    expect(await readJson(fetch(`${server.url}/auth/providers`))).toEqual({ providers: ['email'] });
  });

  it('is refused', async () => {
    const response = postSession(server, await requestIdentityToken(server, 'google', EMAIL));

    expect(await readError(response)).toMatchObject({ code: 'provider_not_configured' });
  });
});

describe('an unreachable provider', () => {
  const server = setUpTestServer();

  it('is reported as an outage, not as an invalid token', async () => {
    const credentials = await requestIdentityToken(server, 'google', EMAIL);
    await server.identityProvider.close();

    expect(await readError(postSession(server, credentials))).toMatchObject({ status: 503 });
  });
});
