import {
  createUniqueEmail,
  openSession,
  requestEmailCode,
  requestIdentityToken,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';

const server = setUpTestServer();

const getAccountId = async credentials =>
  (await openSession(server, credentials)).session.account.id;

describe.each([
  ['a verified Apple address', 'apple', 'example.com', { email_verified: 'true' }, true],
  [
    'an Apple address verified as "false"',
    'apple',
    'example.com',
    { email_verified: 'false' },
    false,
  ],
  ['a Gmail address', 'google', 'gmail.com', {}, true],
  ['a Google Workspace address', 'google', 'example.com', { hd: 'example.com' }, true],
  [
    'an unverified Workspace address',
    'google',
    'example.com',
    { hd: 'example.com', email_verified: false },
    false,
  ],
  ['a third-party address from Google', 'google', 'example.com', {}, false],
] as const)('%s', (_description, provider, domain, claims, isLinked) => {
  const outcome = isLinked ? 'shares' : 'does not share';

  it(`${outcome} the account of an earlier e-mail sign-in`, async () => {
    const email = createUniqueEmail(domain);
    const { session } = await signInByEmail(server, email);

    const accountId = await getAccountId(
      await requestIdentityToken(server, provider, email.toUpperCase(), claims),
    );

    expect(accountId === session.account.id).toBe(isLinked);
  });

  it(`${outcome} its account with a later e-mail sign-in`, async () => {
    const email = createUniqueEmail(domain);
    const accountId = await getAccountId(
      await requestIdentityToken(server, provider, email, claims),
    );

    const { session } = await signInByEmail(server, email);

    expect(accountId === session.account.id).toBe(isLinked);
  });
});

it('creates one account from concurrent first sign-ins', async () => {
  const email = createUniqueEmail('gmail.com');
  const credentialList = await Promise.all([
    requestEmailCode(server, email),
    requestIdentityToken(server, 'apple', email),
    requestIdentityToken(server, 'google', email),
    requestIdentityToken(server, 'google', email),
  ]);

  const accountIds = await Promise.all(credentialList.map(getAccountId));

  expect(new Set(accountIds).size).toBe(1);
});
