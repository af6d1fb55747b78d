import { putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import {
  createReminderHarness,
  type ReminderHarness,
} from '../../../../../test/support/reminderHarness';
import { createTestServices } from '../../../../../test/support/testServices';
import { appForegrounded, updateDeviceSettings } from '../../../store';
import { enableReminders } from '../permission.thunks';

let app: ReminderHarness;

beforeEach(async () => {
  const services = createTestServices();
  services.reminderScheduler.setPermission(false);
  app = await createReminderHarness([putPlant(), putSchedule()], services);
});

test('nothing is scheduled without the permission', () => {
  expect(app.scheduler.calls).toEqual([]);
});

test('granting the permission at the prompt schedules the reminders', async () => {
  app.scheduler.requestPermission = async () => app.scheduler.setPermission(true);
  await app.runThunk(enableReminders());
  expect(app.scheduler.pending).toHaveLength(31);
});

test('granting the permission in the system settings schedules them on return', async () => {
  app.scheduler.setPermission(true);
  await app.runThunk(dispatch => dispatch(appForegrounded()));
  expect(app.scheduler.pending).toHaveLength(31);
});

test('enabling reminders opens the system settings only after the prompt was refused', async () => {
  const openSettings = jest.spyOn(app.services.device, 'openSettings');
  await app.runThunk(enableReminders());
  expect(openSettings).not.toHaveBeenCalled();
  await app.runThunk(enableReminders());
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a device restored from a backup gets the system prompt', async () => {
  await app.runThunk(updateDeviceSettings({ hasRequestedNotifications: true }));
  app.scheduler.requestPermission = async () => app.scheduler.setPermission(true);
  await app.runThunk(enableReminders());
  expect(app.scheduler.pending).toHaveLength(31);
});
