import { expect, test } from './support/fixtures';

const FIRST_LAUNCH = { deviceSettings: { hasCompletedOnboarding: false } };

test.describe('on a device set to Australia', () => {
  test.use({ locale: 'en-AU' });

  test('onboarding saves the southern hemisphere', async ({ app }) => {
    await app.launch(FIRST_LAUNCH);
    await app.pressButton('Start as guest');
    await app.pressButton('Turn on reminders');
    await expect(app.getByRole('tab', 'Today')).toBeVisible();

    await app.relaunch();
    await app.openTab('Settings');

    await expect(app.getByRole('radio', 'Southern')).toBeChecked();
  });
});

test('the default reminder time survives a restart', async ({ app }) => {
  await app.launch();
  await app.openTab('Settings');
  await app.pressButton('Default reminder time: 09:00');
  await app.fillField('Default reminder time', '18:30');
  await app.pressButton('OK');
  await expect(app.getByText('18:30')).toBeVisible();

  await app.relaunch();
  await app.openTab('Settings');

  await expect(app.getByText('18:30')).toBeVisible();
});
