import {
  AlarmType,
  AndroidCategory,
  type AndroidChannel,
  AndroidGroupAlertBehavior,
  AndroidImportance,
  type IOSNotificationCategory,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
  type TimestampTrigger,
  TriggerType,
} from '@notifee/react-native';
import { CARE_ACTIONS, type Timestamp } from '@sunsill/core';
import type { PlatformOSType } from 'react-native';

import type { Reminder, ReminderLabels } from '../../platform/ReminderScheduler';

export const CHANNEL_ID = 'care-reminders';
const CATEGORY_ID = 'care-reminder';

/** Notifee launches the main activity for this press action id, and for no other. */
export const OPEN_ACTION_ID = 'default';

/**
 * Below Android 12, Notifee numbers its pending intents from a counter that restarts with the
 * process, so the buttons of an older notification would log care for a newer one's plants.
 */
const MIN_API_LEVEL_FOR_ACTIONS = 31;

interface TargetPlatform {
  OS: PlatformOSType;
  Version: number | string;
}

export function createChannel(labels: ReminderLabels): AndroidChannel {
  return {
    id: CHANNEL_ID,
    name: labels.channelName,
    importance: AndroidImportance.DEFAULT,
    sound: 'default',
  };
}

/** Sets neither `foreground` nor `authenticationRequired`, so buttons work on a locked device. */
export function createCategory(labels: ReminderLabels): IOSNotificationCategory {
  return {
    id: CATEGORY_ID,
    actions: CARE_ACTIONS.map(id => ({ id, title: labels.actionTitles[id] })),
  };
}

/** Uses an inexact alarm: without a special permission, Notifee silently drops an exact one. */
export function createTrigger(timestamp: Timestamp): TimestampTrigger {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  };
}

function createAndroidOptions(
  reminder: Reminder,
  labels: ReminderLabels,
  apiLevel: number,
): NotificationAndroid {
  const actions = apiLevel >= MIN_API_LEVEL_FOR_ACTIONS ? CARE_ACTIONS : [];
  const { groupId, kind, fireAt } = reminder;
  return {
    channelId: CHANNEL_ID,
    category: AndroidCategory.REMINDER,
    smallIcon: 'ic_notification',
    timestamp: fireAt,
    showTimestamp: true,
    pressAction: { id: OPEN_ACTION_ID },
    actions: actions.map(id => ({ title: labels.actionTitles[id], pressAction: { id } })),
    ...(groupId !== null && {
      groupId,
      groupSummary: kind === 'header',
      groupAlertBehavior: AndroidGroupAlertBehavior.SUMMARY,
    }),
  };
}

function createIosOptions({ groupId, isAudible }: Reminder): NotificationIOS {
  return {
    categoryId: CATEGORY_ID,
    ...(groupId !== null && { threadId: groupId }),
    ...(isAudible ? { sound: 'default' } : { interruptionLevel: 'passive' }),
  };
}

/** Notifee parses the title and body as HTML on Android, and as plain text on iOS. */
function encodeText(text: string, platform: PlatformOSType): string {
  return platform === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}

export function createNotification(
  reminder: Reminder,
  labels: ReminderLabels,
  platform: TargetPlatform,
): Notification {
  return {
    id: reminder.id,
    title: encodeText(reminder.title, platform.OS),
    body: encodeText(reminder.body, platform.OS),
    data: { reminder: JSON.stringify(reminder) },
    android: createAndroidOptions(reminder, labels, Number(platform.Version)),
    ios: createIosOptions(reminder),
  };
}

/** Returns null for a notification that the app did not create, such as Android's own summary. */
export function parseReminder(notification: Notification | undefined): Reminder | null {
  const json = notification?.data?.reminder;
  return typeof json === 'string' ? (JSON.parse(json) as Reminder) : null;
}
