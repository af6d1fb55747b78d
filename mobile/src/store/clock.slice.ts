import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { type Day, getLocalDay } from '@sunsill/core';

import type { Clock } from '../platform/Clock';

export interface ClockState {
  today: Day;
  timeZone: string;
}

export function readClock(clock: Clock): ClockState {
  const timeZone = clock.getTimeZone();
  return { today: getLocalDay(clock.getNow(), timeZone), timeZone };
}

/** `createAppStore` preloads the real values. */
const initialState: ClockState = { today: '1970-01-01', timeZone: 'UTC' };

export const clockSlice = createSlice({
  name: 'clock',
  initialState,
  reducers: {
    clockTicked(state, { payload }: PayloadAction<ClockState>) {
      state.today = payload.today;
      state.timeZone = payload.timeZone;
    },
  },
  selectors: {
    selectToday: state => state.today,
    selectTimeZone: state => state.timeZone,
  },
});

export const { clockTicked } = clockSlice.actions;
export const { selectToday, selectTimeZone } = clockSlice.selectors;
