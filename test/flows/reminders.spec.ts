import { putPlant, putSchedule } from '../support/editBuilders';
import type { AppDriver } from './support/AppDriver';
import { expect, test } from './support/fixtures';

function getReminders(app: AppDriver, list: 'Pending' | 'Delivered') {
  return app.controls.getByRole('region', { name: `${list} reminders` }).getByRole('article');
}

/** Launches on 15 January with Fern due, and lets its 09:00 reminder arrive. */
async function deliverReminder(app: AppDriver) {
  const edits = [putPlant({ nickname: 'Fern' }), putSchedule()];
  await app.launch({ now: '2027-01-15T07:00:00Z', edits });
  await getReminders(app, 'Pending').first().getByRole('button', { name: 'Deliver' }).click();
  const reminder = getReminders(app, 'Delivered');
  await expect(reminder).toContainText('Fern needs you');
  return reminder;
}

test('Acceptance 8: Done on a reminder completes the task and sets the next due day', async ({
  app,
}) => {
  const reminder = await deliverReminder(app);
  await reminder.getByRole('button', { name: 'Done' }).click();

  await expect(app.getByText('Nothing needs you today')).toBeVisible();
  await expect(app.getByText(/Next care is due on .*26 January/)).toBeVisible();
  await expect(getReminders(app, 'Pending').first()).toContainText('2027-01-26 09:00');
});

test('a press on a reminder opens its plant', async ({ app }) => {
  const reminder = await deliverReminder(app);
  await reminder.getByRole('button', { name: 'Open' }).click();
  await expect(app.getByRole('heading', 'Fern')).toBeVisible();
});

test('a press that starts the app opens its plant once the navigator is mounted', async ({
  app,
}) => {
  await deliverReminder(app);
  // The preview assigns `window.preview` after it creates the store and before it renders.
  await app.page.addInitScript(() => {
    Object.defineProperty(window, 'preview', {
      async set({ services: { reminderScheduler } }) {
        const [reminder] = await reminderScheduler.listDelivered();
        await reminderScheduler.pressReminder(reminder, 'opened');
      },
    });
  });
  await app.relaunch();
  await expect(app.getByRole('heading', 'Fern')).toBeVisible();
});

test('a press on a summary opens Today', async ({ app }) => {
  const plants = Array.from({ length: 22 }, () => putPlant());
  await app.launch({ now: '2027-01-15T07:00:00Z', edits: [...plants, putSchedule()] });
  await app.openTab('Settings');
  await app.setNow('2027-01-15T09:00:00Z');
  const summary = getReminders(app, 'Delivered').filter({ hasText: '3 more plants need you' });
  await summary.getByRole('button', { name: 'Open' }).click();
  await expect(app.getByRole('heading', 'Today')).toBeVisible();
});

test('the permission banner clears and reminders are planned once it is granted', async ({
  app,
}) => {
  await app.launch({ deviceSettings: { hasRequestedNotifications: true } });
  const denySwitch = app.controls.getByRole('switch', { name: 'Deny notifications' });
  await denySwitch.check();
  await app.seedRecords([putPlant(), putSchedule()]);
  await expect(app.getByRole('button', 'Open settings')).toBeVisible();
  await expect(getReminders(app, 'Pending')).toHaveCount(0);

  await denySwitch.uncheck();
  await expect(app.getByText('Reminders are off')).toBeHidden();
  await expect(getReminders(app, 'Pending')).toHaveCount(31);
});
