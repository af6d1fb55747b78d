import { planReminders, type ReminderPlanOptions } from '@sunsill/core';

import type { Reminder } from '../../platform/ReminderScheduler';
import { type RootState, selectRecord, selectTimeZone } from '../../store';
import { selectHemisphere, selectTasks } from '../care';
import { createReminderFormatter } from './reminderText';

/** Returns the reminders that should be pending for `state`, with their text. */
export function buildReminders(
  state: RootState,
  options: Pick<ReminderPlanOptions, 'now' | 'capacity' | 'needsGroupHeader'>,
): Reminder[] {
  const plan = planReminders(selectTasks(state), {
    ...options,
    timeZone: selectTimeZone(state),
    hemisphere: selectHemisphere(state),
  });
  const formatText = createReminderFormatter(
    plantId => selectRecord(state, 'plant', plantId)?.nickname ?? '',
  );

  return plan.map(plannedReminder => {
    const { tasks, ...fields } = plannedReminder;
    return {
      ...fields,
      ...formatText(plannedReminder),
      occurrenceKeys: tasks.map(task => task.occurrenceKey),
    };
  });
}
