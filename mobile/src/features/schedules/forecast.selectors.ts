import { createSelector } from '@reduxjs/toolkit';
import { type CareTask, type Day, getMonthStart, groupBy } from '@sunsill/core';

import { type RootState, selectPlantsByName } from '../../store';
import { selectMonthForecast } from '../care';

const NO_TASKS: CareTask[] = [];

/** All days of a month share one memoized forecast. */
export function selectDayForecast(state: RootState, day: Day): CareTask[] {
  return selectMonthForecast(state, getMonthStart(day))[day] ?? NO_TASKS;
}

/** Ordered by plant name. */
export const selectSortedDayForecast = createSelector(
  [selectDayForecast, selectPlantsByName],
  (tasks, plants) => {
    const tasksByPlantId = groupBy(tasks, task => task.plantId);
    return plants.flatMap(plant => tasksByPlantId.get(plant.id) ?? []);
  },
);
