import type { CareAction, PlannedReminder } from '@sunsill/core';

/** A one-shot local notification. It carries everything that its handler needs. */
export interface Reminder extends Omit<PlannedReminder, 'tasks'> {
  title: string;
  body: string;
  occurrenceKeys: string[];
}

/** A press on one of the three buttons, or `opened` for a press on the notification itself. */
export type ReminderAction = CareAction | 'opened';

/** The process may be suspended as soon as the returned promise settles. */
export type ReminderActionHandler = (reminder: Reminder, action: ReminderAction) => Promise<void>;

export interface ReminderLabels {
  channelName: string;
  actionTitles: Record<CareAction, string>;
}

export interface ReminderScheduler {
  /** True if the platform groups notifications only under a header that the app posts. */
  readonly needsGroupHeader: boolean;
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<void>;
  /** Replaces any pending reminders with the same ids. */
  schedule(reminders: Reminder[], labels: ReminderLabels): Promise<void>;
  cancelPending(ids: string[]): Promise<void>;
  dismissDelivered(ids: string[]): Promise<void>;
  listPending(): Promise<Reminder[]>;
  listDelivered(): Promise<Reminder[]>;
  /** Sets the only handler. Call it while the bundle loads, so that it also runs headless. */
  onAction(handler: ReminderActionHandler): void;
}
