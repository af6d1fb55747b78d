import { type CareTask, type Day, getMonthStart } from '@sunsill/core';

import type { RootState } from '../../store';
import { selectMonthForecast } from '../care';

const NO_TASKS: CareTask[] = [];

/** All days of a month share one memoized forecast. */
export function selectDayForecast(state: RootState, day: Day): CareTask[] {
  return selectMonthForecast(state, getMonthStart(day))[day] ?? NO_TASKS;
}
