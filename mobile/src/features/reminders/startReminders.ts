import type { UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';

import {
  addAppListener,
  type AppDispatch,
  appForegrounded,
  type AppThunk,
  type RootState,
  selectIsLoaded,
  selectTimeZone,
  selectToday,
} from '../../store';
import { selectCareRecords } from '../care';
import { applyReminderAction } from './applyReminderAction';
import { reconcileReminders } from './reconcileReminders';
import { reminderOpened, selectHasReminderPermission } from './reminders.slice';

const PLAN_INPUT_SELECTORS = [
  selectCareRecords,
  selectToday,
  selectTimeZone,
  selectHasReminderPermission,
];

function shouldReconcile(action: UnknownAction, state: RootState, previous: RootState): boolean {
  return (
    appForegrounded.match(action) ||
    PLAN_INPUT_SELECTORS.some(selectInput => selectInput(state) !== selectInput(previous))
  );
}

/** Runs one reconciliation at a time. All requests made during a run share the next one. */
function createReconcileQueue(dispatch: AppDispatch, getState: () => RootState) {
  const lock = new Mutex();
  let queuedRun: Promise<void> | null = null;
  // A force stop disarms Android's alarms but leaves them listed as pending.
  let shouldRescheduleAll = true;

  async function runReconciliation() {
    queuedRun = null;
    if (!selectIsLoaded(getState())) return;
    await dispatch(reconcileReminders({ shouldRescheduleAll }));
    shouldRescheduleAll = !selectHasReminderPermission(getState());
  }

  return () => (queuedRun ??= lock.runExclusive(runReconciliation));
}

/** Keeps the scheduler in step with the store and handles its actions. Dispatch once per process. */
export function startReminders(): AppThunk {
  return (dispatch, getState, { reminderScheduler }) => {
    const requestReconciliation = createReconcileQueue(dispatch, getState);
    dispatch(addAppListener({ predicate: shouldReconcile, effect: requestReconciliation }));

    reminderScheduler.onAction(async (reminder, action) => {
      if (action === 'opened') {
        dispatch(reminderOpened(reminder));
        return;
      }
      await dispatch(applyReminderAction(reminder, action));
      await requestReconciliation();
    });
  };
}
