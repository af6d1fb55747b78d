import { MAX_PENDING_REMINDERS } from '@sunsill/core';

import type { Reminder } from '../../platform/ReminderScheduler';
import { type AppThunk, selectToday } from '../../store';
import { selectDueTasks } from '../care';
import { buildReminders } from './buildReminders';
import { checkReminderPermission } from './permission.thunks';
import { getReminderLabels } from './reminderText';
import { listsAnyOccurrence, listStaleReminders } from './staleReminders';

function listIds(reminders: Reminder[]): string[] {
  return reminders.map(({ id }) => id);
}

function omitUnchanged(planned: Reminder[], pending: Reminder[]): Reminder[] {
  const pendingById = new Map(pending.map(reminder => [reminder.id, reminder]));
  return planned.filter(
    reminder => JSON.stringify(reminder) !== JSON.stringify(pendingById.get(reminder.id)),
  );
}

/** Makes the scheduler match the plan, with at most one call to each of its methods. */
export function reconcileReminders({ shouldRescheduleAll = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, reminderScheduler: scheduler }) => {
    const [hasPermission, pending, delivered] = await Promise.all([
      dispatch(checkReminderPermission()),
      scheduler.listPending(),
      scheduler.listDelivered(),
    ]);
    const state = getState();
    const now = clock.getNow();
    const dueKeys = new Set(selectDueTasks(state).map(task => task.occurrenceKey));

    // An inexact alarm can fire an hour late. Canceling it in that hour would leave the day silent.
    const delayed = pending
      .filter(({ fireAt, day }) => fireAt <= now && day === selectToday(state))
      .filter(reminder => listsAnyOccurrence(reminder, dueKeys));
    const planned = buildReminders(state, {
      now,
      capacity: MAX_PENDING_REMINDERS - delayed.length,
      needsGroupHeader: scheduler.needsGroupHeader,
    });

    const keptIds = new Set(listIds([...planned, ...delayed]));
    const obsoleteIds = listIds(pending).filter(id => !keptIds.has(id));
    const staleIds = listIds(listStaleReminders(delivered, dueKeys));
    const changed = shouldRescheduleAll ? planned : omitUnchanged(planned, pending);

    if (staleIds.length > 0) await scheduler.dismissDelivered(staleIds);
    if (obsoleteIds.length > 0) await scheduler.cancelPending(obsoleteIds);
    if (changed.length > 0 && hasPermission) await scheduler.schedule(changed, getReminderLabels());
  };
}
