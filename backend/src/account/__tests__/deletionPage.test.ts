import {
  createUniqueEmail,
  requestEmailCode,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { findAccountIdByEmail } from '../account.service';

const server = setUpTestServer();
let email: string;
beforeEach(() => {
  email = createUniqueEmail();
});

const hasAccount = async () => Boolean(await findAccountIdByEmail(server.dataSource, email));

/** Submits the form in `html`, with its hidden field, and returns the next page. */
async function submitForm(html: string, fields: Record<string, string>) {
  const action = html.match(/action="(.+?)"/)![1];
  const challengeId = html.match(/name="challengeId" value="(.+?)"/)?.[1] ?? '';
  const body = new URLSearchParams({ challengeId, ...fields });
  return (await fetch(server.url + action, { method: 'POST', body })).text();
}

async function submitEmail(address = email) {
  return submitForm(await (await fetch(`${server.url}/account/delete`)).text(), { email: address });
}

describe('the account deletion page', () => {
  it('deletes the account after the e-mailed code is entered', async () => {
    await signInByEmail(server, email);
    const codeForm = await submitEmail();

    const page = await submitForm(codeForm, { code: server.mailbox.getLatestCode(email) });

    expect(page).toContain('Your account is deleted');
    expect(await hasAccount()).toBe(false);
  });

  it('lets the user correct a mistyped code', async () => {
    await signInByEmail(server, email);
    const retryForm = await submitForm(await submitEmail(), { code: '123' });
    expect(await hasAccount()).toBe(true);

    await submitForm(retryForm, { code: server.mailbox.getLatestCode(email) });

    expect(await hasAccount()).toBe(false);
  });

  it('does not accept a sign-in code', async () => {
    await signInByEmail(server, email);
    const codeForm = await submitEmail();

    const page = await submitForm(codeForm, await requestEmailCode(server, email));

    expect(page).toContain('That code isn’t right');
  });

  it('tells only the owner of an address that it has no account', async () => {
    const codeForm = await submitEmail();

    const page = await submitForm(codeForm, { code: server.mailbox.getLatestCode(email) });

    expect(page).toContain('No account signs in with that email');
  });

  it('does not echo submitted text', async () => {
    const page = await submitForm(await submitEmail(), { challengeId: '"><b>', code: '<b>' });

    expect(page).toContain('Check what you typed');
    expect(page).not.toContain('<b>');
  });
});
