import { notifeeNativeModule } from '../../../../../test/fakes/notifeeNativeModule';

import {
  AlarmType,
  AndroidGroupAlertBehavior,
  AuthorizationStatus,
  EventType,
} from '@notifee/react-native';
import validateAndroidNotification from '@notifee/react-native/dist/validators/validateAndroidNotification';
import { DeviceEventEmitter } from 'react-native';

import type { Reminder } from '../../../platform/ReminderScheduler';
import { createNotification } from '../notifeePayloads';
import { notifeeReminderScheduler as scheduler } from '../notifeeReminderScheduler';

const LABELS = {
  channelName: 'Care reminders',
  actionTitles: { done: 'Done', skipped: 'Skip', snoozed: 'Snooze' },
};

const REMINDER: Reminder = {
  id: 'slot/fern',
  kind: 'plant',
  day: '2027-04-01',
  fireAt: Date.now() + 86_400_000,
  groupId: null,
  isAudible: true,
  plantId: 'fern',
  title: 'Fern',
  body: 'Time to water',
  occurrenceKeys: ['fern:water:first'],
};

/** Returns the arguments that reach the native module after Notifee's validation. */
async function scheduleReminder(fields: Partial<Reminder> = {}) {
  await scheduler.schedule([{ ...REMINDER, ...fields }], LABELS);
  const [notification, trigger] = notifeeNativeModule.createTriggerNotification.mock.lastCall;
  return { notification, trigger };
}

/** Jest runs as iOS, where Notifee only logs an invalid `android` section. */
function validateAndroidOptions(fields: Partial<Reminder> = {}) {
  const { android } = createNotification({ ...REMINDER, ...fields }, LABELS, {
    OS: 'android',
    Version: 31,
  });
  return validateAndroidNotification(android);
}

test('the trigger is a one-shot inexact alarm', async () => {
  expect((await scheduleReminder()).trigger).toMatchObject({
    timestamp: REMINDER.fireAt,
    repeatFrequency: -1,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
});

test('a reminder whose time passed since it was planned is still scheduled', async () => {
  const fireAt = Date.now() - 1;
  expect((await scheduleReminder({ fireAt })).trigger.timestamp).toBeGreaterThan(fireAt);
});

test('a pending reminder reads back unchanged', async () => {
  notifeeNativeModule.getTriggerNotifications.mockResolvedValue([await scheduleReminder()]);
  expect(await scheduler.listPending()).toEqual([REMINDER]);
});

test('a delivered notification without reminder data is ignored', async () => {
  notifeeNativeModule.getDisplayedNotifications.mockResolvedValue([{ notification: { id: '1' } }]);
  expect(await scheduler.listDelivered()).toEqual([]);
});

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)('hasPermission for status %s is %s', async (status, expected) => {
  const authorizationStatus = AuthorizationStatus[status];
  notifeeNativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  expect(await scheduler.hasPermission()).toBe(expected);
});

describe('on iOS', () => {
  test('the category has three buttons that neither open nor unlock the app', async () => {
    const { notification } = await scheduleReminder();
    expect(notifeeNativeModule.setNotificationCategories).toHaveBeenLastCalledWith([
      {
        id: notification.ios.categoryId,
        actions: Object.entries(LABELS.actionTitles).map(([id, title]) => ({ id, title })),
      },
    ]);
  });

  test.each([
    [true, 'default'],
    [false, undefined],
  ])('a group member with isAudible=%s has the sound %s', async (isAudible, sound) => {
    const { ios } = (await scheduleReminder({ groupId: 'slot', isAudible })).notification;
    expect([ios.threadId, ios.sound]).toEqual(['slot', sound]);
  });
});

describe('on Android', () => {
  test('only a press on the notification itself launches the app', () => {
    const { pressAction, actions = [] } = validateAndroidOptions();
    expect([pressAction, ...actions.map(action => action.pressAction)]).toEqual([
      { id: 'default', launchActivity: 'default' },
      { id: 'done' },
      { id: 'skipped' },
      { id: 'snoozed' },
    ]);
  });

  test.each([
    ['header', true],
    ['plant', false],
  ] as const)('a grouped %s leaves the sound to the group summary', (kind, groupSummary) => {
    expect(validateAndroidOptions({ kind, groupId: 'slot' })).toMatchObject({
      groupId: 'slot',
      groupSummary,
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    });
  });
});

test.each([
  ['android', '&lt;b>Ivy &amp;amp; Co'],
  ['ios', '<b>Ivy &amp; Co'],
] as const)('markup in a nickname stays text on %s', (platform, expected) => {
  const reminder = { ...REMINDER, title: '<b>Ivy &amp; Co' };
  expect(createNotification(reminder, LABELS, { OS: platform }).title).toBe(expected);
});

describe.each(['app.notifee.notification-event', 'app.notifee.notification-event-background'])(
  'the native event %s',
  eventName => {
    const handler = jest.fn();
    beforeAll(() => scheduler.onAction(handler));
    beforeEach(() => handler.mockClear());

    test.each([
      ['ACTION_PRESS', { id: 'snoozed' }, [[REMINDER, 'snoozed']]],
      ['PRESS', { id: 'default' }, [[REMINDER, 'opened']]],
      ['DISMISSED', undefined, []],
      ['TRIGGER_NOTIFICATION_CREATED', undefined, []],
    ] as const)('of type %s is forwarded only if it is a press', (type, pressAction, expected) => {
      const notification = createNotification(REMINDER, LABELS, { OS: 'ios' });
      DeviceEventEmitter.emit(eventName, {
        type: EventType[type],
        detail: { notification, pressAction },
      });
      expect(handler.mock.calls).toEqual(expected);
    });
  },
);

test('a reminder has no action buttons below Android 12', () => {
  const { android } = createNotification(REMINDER, LABELS, { OS: 'android', Version: 30 });

  expect(android.actions).toEqual([]);
});
