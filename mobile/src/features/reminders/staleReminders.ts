import { groupBy } from '@sunsill/core';

import type { Reminder } from '../../platform/ReminderScheduler';

export function listsAnyOccurrence(reminder: Reminder, keys: ReadonlySet<string>): boolean {
  return reminder.occurrenceKeys.some(key => keys.has(key));
}

/** A delivered reminder is stale once each of its tasks is closed, snoozed or in a later reminder. */
export function listStaleReminders(
  delivered: Reminder[],
  dueKeys: ReadonlySet<string>,
): Reminder[] {
  const newestFirst = [...delivered].sort((left, right) => right.fireAt - left.fireAt);
  const unlistedKeys = new Set(dueKeys);
  const staleReminders: Reminder[] = [];
  for (const reminders of groupBy(newestFirst, ({ day }) => day).values()) {
    staleReminders.push(
      ...reminders.filter(reminder => !listsAnyOccurrence(reminder, unlistedKeys)),
    );
    for (const key of reminders.flatMap(({ occurrenceKeys }) => occurrenceKeys)) {
      unlistedKeys.delete(key);
    }
  }
  return staleReminders;
}
