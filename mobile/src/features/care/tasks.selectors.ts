import { createSelector } from '@reduxjs/toolkit';
import {
  type CareTask,
  type Day,
  deriveTasks,
  findEarliestDueDay,
  forecastMonth,
  getSeason,
  getSeasonSummary,
} from '@sunsill/core';
import { shallowEqual } from 'react-redux';

import { type RootState, selectToday } from '../../store';
import { selectCareRecords, selectHemisphere } from './careRecords.selectors';

const KEEP_EQUAL_RESULT = { memoizeOptions: { resultEqualityCheck: shallowEqual } };

let previousTasksById = new Map<string, CareTask>();

function reuseUnchangedTasks(derivedTasks: CareTask[]): CareTask[] {
  const tasks = derivedTasks.map(task => {
    const previousTask = previousTasksById.get(task.id);
    return previousTask && shallowEqual(previousTask, task) ? previousTask : task;
  });
  previousTasksById = new Map(tasks.map(task => [task.id, task]));
  return tasks;
}

/** All open tasks. An unchanged task keeps its identity, so its memoized tile does not re-render. */
export const selectTasks = createSelector([selectCareRecords, selectToday], (records, today) =>
  reuseUnchangedTasks(deriveTasks(records, today)),
);

/** The tasks that are due today or overdue. */
export const selectDueTasks = createSelector(
  [selectTasks, selectToday],
  (tasks, today) => tasks.filter(task => task.dueOn <= today),
  KEEP_EQUAL_RESULT,
);

export const selectPlantTasks = createSelector(
  [selectTasks, (_state: RootState, plantId: string) => plantId],
  (tasks, plantId) => tasks.filter(task => task.plantId === plantId),
  KEEP_EQUAL_RESULT,
);

export const selectEarliestDueDay = createSelector([selectTasks], findEarliestDueDay);

export const selectSeason = createSelector([selectToday, selectHemisphere], getSeason);

export const selectSeasonSummary = createSelector(
  [selectTasks, selectToday, selectHemisphere],
  getSeasonSummary,
  KEEP_EQUAL_RESULT,
);

/** `month` is any day of the month to forecast. */
export const selectMonthForecast = createSelector(
  [selectTasks, selectToday, selectHemisphere, (_state: RootState, month: Day) => month],
  (tasks, today, hemisphere, month) => forecastMonth(tasks, { month, today, hemisphere }),
);
