import { createUniqueEmail } from '../support/accountClient';
import {
  putGroup,
  putJournalEntry,
  putMembership,
  putPlant,
  putSchedule,
} from '../support/editBuilders';
import { createSolidImage, createSolidJpeg } from '../support/photoRequests';
import { createMediaFileName } from '../support/syncRecords';
import { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';
import { SERVER_URL } from './support/ports';

async function openAccount(app: AppDriver) {
  await app.openTab('Settings');
  await app.pressButton(/^Account, /);
}

/** Returns the code as the preview's mailbox shows it, after its delivery over SMTP. */
async function requestCode(app: AppDriver, email: string) {
  await app.fillField('Email address', email);
  await app.pressButton('Email me a code');
  await expect(app.getByText('Check your email')).toBeVisible();
  const mail = app.controls.getByRole('article', { name: `Mail to ${email.trim()}` });
  return mail.first().getByRole('heading').innerText();
}

async function signInByEmail(app: AppDriver, email = createUniqueEmail()) {
  await app.fillField('6-digit code', await requestCode(app, email));
}

async function createAccount(app: AppDriver, email?: string) {
  await openAccount(app);
  await app.pressButton('Sign in or create account');
  await signInByEmail(app, email);
  await expect(app.getByRole('heading', 'Up to date')).toBeVisible();
}

async function seedMediaFile(app: AppDriver, fileName: string, image: Buffer) {
  await app.page.evaluate(
    async ([name, base64]) => {
      const { fileStore } = window.preview.services;
      await fileStore.moveFile(await fileStore.writeTemporaryFile(name, base64), name);
    },
    [fileName, image.toString('base64')],
  );
}

/** Each test image has its own width, which identifies it after the server has re-encoded it. */
async function expectImageWidth(app: AppDriver, buttonName: string | RegExp, width: number) {
  const image = app.getByRole('button', buttonName).locator('img');
  await image.scrollIntoViewIfNeeded();
  await expect(image).toHaveJSProperty('naturalWidth', width);
}

test('Acceptance 11: three plants and their journals return after a reinstall', async ({
  app,
  browser,
}) => {
  test.slow();
  const email = createUniqueEmail();
  const [photoFileName, cutoutFileName] = [createMediaFileName('jpg'), createMediaFileName('png')];
  const monty = putPlant({
    nickname: 'Monty',
    displayMode: 'photo',
    photoFileName,
    cutoutFileName,
  });
  const plants = [monty, putPlant({ nickname: 'Fern' }), putPlant({ nickname: 'Spike' })];
  const collection = putGroup('collection', 'Tropicals');
  await app.launch({
    edits: [
      ...plants,
      ...plants.map(({ id, fields }) =>
        putJournalEntry(id, { note: `${fields.nickname} came home` }),
      ),
      collection,
      putMembership(monty.id, collection.id),
      putSchedule({ scopeKind: 'collection', scopeId: collection.id }),
    ],
  });
  await seedMediaFile(app, photoFileName, await createSolidJpeg(100));
  await seedMediaFile(app, cutoutFileName, await createSolidImage(200).png().toBuffer());
  await app.relaunch();
  await app.pressButton('Done: Water Monty');
  await app.openTab('Shelf');
  await app.pressButton('Monty');
  await app.pressButton('Add entry');
  await app.selectOption('Repotted');
  await app.pickPhoto('Camera', await createSolidJpeg(300));
  await expect(app.getByRole('button', 'Remove photo')).toBeVisible();
  await app.pressButton('Save');
  await createAccount(app, email);

  const reinstalled = new AppDriver(await browser.newPage());
  await reinstalled.launch({ deviceSettings: { hasCompletedOnboarding: false } });
  await reinstalled.pressButton('Sign in');
  await signInByEmail(reinstalled, email);
  await reinstalled.pressButton('Turn on reminders');

  await expect(reinstalled.getByText('Next care is due on Tuesday 26 January.')).toBeVisible();
  await expect(reinstalled.controls.getByLabel('Pending reminders')).toContainText('2027-01-26');
  await reinstalled.openTab('Shelf');
  for (const nickname of ['Fern', 'Spike', 'Monty']) {
    await reinstalled.pressButton(nickname);
    await reinstalled.getByRole('button', 'Add entry').scrollIntoViewIfNeeded();
    await expect(reinstalled.getByText(`${nickname} came home`)).toBeVisible();
    await reinstalled.pressButton('Back');
  }
  await expectImageWidth(reinstalled, 'Monty', 200);
  await reinstalled.pressButton('Monty');
  await expectImageWidth(reinstalled, "Open this plant's photo", 100);
  await expect(reinstalled.getByText('Tropicals').last()).toBeVisible();
  await reinstalled.getByRole('button', 'Add entry').scrollIntoViewIfNeeded();
  await expectImageWidth(reinstalled, /^Open photo: Repotted/, 300);
  await reinstalled.pressButton('See all care history');
  await expect(reinstalled.getByRole('button', 'Remove: Watered on 15 January')).toBeVisible();
  expect(reinstalled.pageErrors).toEqual([]);
  await reinstalled.page.close();
});

test('a guest makes no request until the sign-in screen opens', async ({ app, page }) => {
  const requestUrls = [];
  page.on('request', request => requestUrls.push(request.url()));
  await app.launch({ edits: [putPlant()] });
  await openAccount(app);
  // The preview's control panel, not the app, reads /health.
  const appRequestUrls = requestUrls.filter(
    url => url.startsWith(SERVER_URL) && !url.endsWith('/health'),
  );
  expect(appRequestUrls).toEqual([]);

  await app.pressButton('Sign in or create account');

  await expect(app.getByRole('button', 'Sign in with Google')).toBeVisible();
});

test('a wrong code is explained, and a pasted one with a space signs in', async ({ app }) => {
  const email = createUniqueEmail();
  await app.launch();
  await openAccount(app);
  await app.pressButton('Sign in or create account');
  const code = await requestCode(app, ` ${email.toUpperCase()} `);

  await app.fillField('6-digit code', code === '000000' ? '111111' : '000000');
  await expect(app.getByText("That code isn't right. Check it and try again.")).toBeVisible();
  await app.fillField('6-digit code', `${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getByText(email)).toBeVisible();
});

test('signing out offline warns of the change that is not backed up', async ({ app }) => {
  await app.launch();
  await createAccount(app);
  await app.controls.getByRole('switch', { name: 'Airplane mode' }).check();
  await app.seedRecords([putPlant()]);

  await app.pressButton('Sign out');

  await expect(app.getByRole('dialog', 'Sign out?')).toContainText("1 change isn't backed up.");
});

test('plants kept from a deleted account enter the next only when the user agrees', async ({
  app,
}) => {
  await app.launch({ edits: [putPlant()] });
  await createAccount(app);
  await app.pressButton('Delete account');
  await app.getByRole('dialog', 'Delete your account?').getByLabel('Delete account').click();

  await app.pressButton('Sign in or create account');
  await app.pressButton('Sign in with Apple');
  await app.pressButton('Add them to this account');

  await expect(app.getByRole('heading', 'Up to date')).toBeVisible();
  await app.openTab('Shelf');
  await expect(app.getByRole('button', 'Monty')).toBeVisible();
});

test('Today prompts for sign-in after the session is revoked', async ({ app, page, request }) => {
  await app.launch({ edits: [putPlant(), putSchedule()] });
  await createAccount(app);
  const { token } = await page.evaluate(() => window.preview.services.tokenStore.readToken());
  await request.delete(`${SERVER_URL}/auth/session`, {
    headers: { Authorization: `Bearer ${token}` },
  });

  await app.relaunch();

  await expect(app.getByRole('button', 'Sign in again')).toBeVisible();
  await expect(app.getByRole('button', 'Done: Water Monty')).toBeVisible();
});
