import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Reminder } from '../../platform/ReminderScheduler';
import { rootReducer } from '../../store';

interface RemindersState {
  /** Null until the system has been queried. */
  hasPermission: boolean | null;
  /** The reminder that the user pressed, kept until the navigator is mounted and has opened it. */
  openedReminder: Reminder | null;
}

const initialState: RemindersState = { hasPermission: null, openedReminder: null };

const remindersSlice = createSlice({
  name: 'reminders',
  initialState,
  reducers: {
    permissionChecked(state, { payload }: PayloadAction<boolean>) {
      state.hasPermission = payload;
    },
    reminderOpened(state, { payload }: PayloadAction<Reminder>) {
      state.openedReminder = payload;
    },
    openedReminderHandled(state) {
      state.openedReminder = null;
    },
  },
  selectors: {
    selectHasReminderPermission: state => state.hasPermission,
    selectOpenedReminder: state => state.openedReminder,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices {
    reminders: RemindersState;
  }
}

export const { permissionChecked, reminderOpened, openedReminderHandled } = remindersSlice.actions;
export const { selectHasReminderPermission, selectOpenedReminder } =
  remindersSlice.injectInto(rootReducer).selectors;
