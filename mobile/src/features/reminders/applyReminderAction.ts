import type { CareAction } from '@sunsill/core';

import { i18n } from '../../i18n';
import type { Reminder } from '../../platform/ReminderScheduler';
import { type AppThunk, loadAppData, selectToday } from '../../store';
import { applyTaskAction } from '../care';
import { getReminderLabels } from './reminderText';

/** The system has already removed the notification, and there may be no screen for an error. */
function repostFailedReminder(reminder: Reminder): AppThunk<Promise<void>> {
  return (_dispatch, getState, { clock, reminderScheduler }) => {
    const retryReminder: Reminder = {
      ...reminder,
      body: i18n.t('saveFailed'),
      day: selectToday(getState()),
      fireAt: clock.getNow(),
      groupId: null,
      isAudible: true,
    };
    return reminderScheduler.schedule([retryReminder], getReminderLabels());
  };
}

/** Commits a button press. Loads the database first, since the process may have no React tree. */
export function applyReminderAction(
  reminder: Reminder,
  action: CareAction,
): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(loadAppData());
      await dispatch(applyTaskAction(reminder.occurrenceKeys, action));
    } catch (error) {
      console.warn(`Action ${action} failed for reminder ${reminder.id}`, error);
      await dispatch(repostFailedReminder(reminder));
    }
  };
}
