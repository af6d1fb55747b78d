import { EMAIL_CODE_MAX_ATTEMPTS } from '@sunsill/core';

import {
  createUniqueEmail,
  openSession,
  postJson,
  postSession,
  readError,
  readJson,
  requestEmailCode,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';

const server = setUpTestServer();
let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

const postEmail = (address: string) =>
  postJson(`${server.url}/auth/email-code`, { email: address });
const getErrorCode = async credentials => (await readError(postSession(server, credentials))).code;

function sendWrongCodes(credentials, count: number) {
  const code = credentials.code === '000000' ? '000001' : '000000';
  return Promise.all(Array.from({ length: count }, () => getErrorCode({ ...credentials, code })));
}

function backdateChallenge(minutes: number) {
  return server.dataSource.query(
    'UPDATE email_challenges SET expires_at = expires_at - make_interval(mins => $2) WHERE email = $1',
    [email, minutes],
  );
}

describe('e-mail sign-in', () => {
  it('creates an account from a code delivered over SMTP', async () => {
    const { session } = await signInByEmail(server, email);

    expect(session.account.email).toBe(email);
  });

  it('returns to the same account despite case and stray spaces', async () => {
    const first = await signInByEmail(server, email);

    const { challengeId } = await readJson(postEmail(` ${email.toUpperCase()} `));
    const code = ` ${[...server.mailbox.getLatestCode(email)].join(' ')}\n`;
    const second = await openSession(server, { provider: 'email', challengeId, code });

    expect(second.session.account).toEqual(first.session.account);
  });

  it('names the field of an invalid address', async () => {
    expect(await readError(postEmail('ada@example'))).toEqual({
      status: 400,
      code: 'invalid_request',
      message: 'email: Invalid email address',
    });
  });

  it('accepts a code once, even from concurrent requests', async () => {
    const credentials = await requestEmailCode(server, email);

    const responses = await Promise.all([1, 2, 3].map(() => postSession(server, credentials)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 401, 401]);
  });

  it.each([
    [9, 200],
    [10, 401],
  ])('answers a code that is %i minutes old with %i', async (minutes, expectedStatus) => {
    const credentials = await requestEmailCode(server, email);
    await backdateChallenge(minutes);

    expect((await postSession(server, credentials)).status).toBe(expectedStatus);
  });

  it('voids a code when another is requested', async () => {
    const credentials = await requestEmailCode(server, email);
    await requestEmailCode(server, email);

    expect(await getErrorCode(credentials)).toBe('code_expired');
  });

  it('accepts the right code on the last attempt', async () => {
    const credentials = await requestEmailCode(server, email);
    await sendWrongCodes(credentials, EMAIL_CODE_MAX_ATTEMPTS - 1);

    expect((await postSession(server, credentials)).status).toBe(200);
  });

  it('refuses the right code after five wrong ones', async () => {
    const credentials = await requestEmailCode(server, email);
    await sendWrongCodes(credentials, EMAIL_CODE_MAX_ATTEMPTS);

    expect(await getErrorCode(credentials)).toBe('too_many_attempts');
  });

  it('compares only five of many concurrent attempts', async () => {
    const codes = await sendWrongCodes(await requestEmailCode(server, email), 12);

    expect(codes.filter(code => code === 'code_invalid')).toHaveLength(EMAIL_CODE_MAX_ATTEMPTS);
  });

  it('keeps the attempt count across a resend', async () => {
    await sendWrongCodes(await requestEmailCode(server, email), 3);
    const credentials = await requestEmailCode(server, email);
    await sendWrongCodes(credentials, 2);

    expect(await getErrorCode(credentials)).toBe('too_many_attempts');
  });

  it('sends no code during a lockout', async () => {
    await sendWrongCodes(await requestEmailCode(server, email), EMAIL_CODE_MAX_ATTEMPTS);

    expect(await readError(postEmail(email))).toMatchObject({ code: 'too_many_attempts' });
  });

  it('ends a lockout when its code expires', async () => {
    await sendWrongCodes(await requestEmailCode(server, email), EMAIL_CODE_MAX_ATTEMPTS);
    await backdateChallenge(10);

    expect((await signInByEmail(server, email)).session.account.email).toBe(email);
  });

  it('sends one address at most ten codes an hour', async () => {
    await Promise.all(Array.from({ length: 10 }, () => readJson(postEmail(email))));

    expect(await readError(postEmail(email))).toMatchObject({ status: 429, code: 'rate_limited' });
  });
});
