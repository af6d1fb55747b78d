import notifee, {
  AuthorizationStatus,
  type EventDetail,
  type Notification,
} from '@notifee/react-native';
import { CARE_ACTIONS } from '@sunsill/core';
import { Platform } from 'react-native';

import type { ReminderActionHandler, ReminderScheduler } from '../../platform/ReminderScheduler';
import {
  CHANNEL_ID,
  createCategory,
  createChannel,
  createNotification,
  createTrigger,
  OPEN_ACTION_ID,
  parseReminder,
} from './notifeePayloads';

/** Notifee rejects a trigger in the past, and `fireAt` can pass between planning and scheduling. */
const MIN_TRIGGER_DELAY_MS = 2000;

function parseReminders(entries: { notification: Notification }[]) {
  return entries.flatMap(({ notification }) => parseReminder(notification) ?? []);
}

/** Ignores events without a `pressAction`, such as delivery and trigger creation. */
async function forwardPress(
  { notification, pressAction }: EventDetail,
  handler: ReminderActionHandler,
): Promise<void> {
  const action =
    pressAction?.id === OPEN_ACTION_ID ? 'opened' : CARE_ACTIONS.find(id => id === pressAction?.id);
  const reminder = action && parseReminder(notification);
  if (reminder) await handler(reminder, action);
}

export const notifeeReminderScheduler: ReminderScheduler = {
  needsGroupHeader: Platform.OS === 'android',

  async hasPermission() {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL_ID));
  },

  async requestPermission() {
    await notifee.requestPermission();
  },

  async schedule(reminders, labels) {
    await notifee.createChannel(createChannel(labels));
    await notifee.setNotificationCategories([createCategory(labels)]);
    // Concurrent, so that one rejected trigger does not keep the later ones from being created.
    await Promise.all(
      reminders.map(async reminder =>
        notifee.createTriggerNotification(
          createNotification(reminder, labels, Platform),
          createTrigger(Math.max(reminder.fireAt, Date.now() + MIN_TRIGGER_DELAY_MS)),
        ),
      ),
    );
  },

  cancelPending: ids => notifee.cancelTriggerNotifications(ids),
  dismissDelivered: ids => notifee.cancelDisplayedNotifications(ids),
  listPending: async () => parseReminders(await notifee.getTriggerNotifications()),
  listDelivered: async () => parseReminders(await notifee.getDisplayedNotifications()),

  onAction(handler) {
    notifee.onBackgroundEvent(({ detail }) => forwardPress(detail, handler));
    notifee.onForegroundEvent(({ detail }) => forwardPress(detail, handler));
    // Android drops the event of a press that starts the process; iOS queues it.
    if (Platform.OS === 'android') {
      void notifee.getInitialNotification().then(detail => forwardPress(detail ?? {}, handler));
    }
  },
};
