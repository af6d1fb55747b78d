import {
  addDays,
  type Day,
  getLatestDay,
  getMonthStart,
  getSeason,
  type Hemisphere,
} from '../calendar';
import { groupBy } from './groupBy';
import { deferPastWinter, getIntervalDays } from './intervals';
import type { CareTask } from './tasks';

interface ForecastOptions {
  /** Any day of the month to forecast. */
  month: Day;
  today: Day;
  hemisphere: Hemisphere;
}

function listCareDays(task: CareTask, { month, today, hemisphere }: ForecastOptions): Day[] {
  const startDay = getMonthStart(month);
  const endDay = getMonthStart(month, 1);
  const careDays: Day[] = [];
  let day = getLatestDay(task.dueOn, today);
  while (day < endDay) {
    if (day >= startDay) careDays.push(day);
    const nextDay = addDays(day, getIntervalDays(task, getSeason(day, hemisphere)));
    day = deferPastWinter(task, nextDay, day, hemisphere);
  }
  return careDays;
}

/** Maps the days of a month to their tasks, assuming each is done when due, or today if overdue. */
export function forecastMonth(
  tasks: readonly CareTask[],
  options: ForecastOptions,
): Partial<Record<Day, CareTask[]>> {
  // Tasks with the same rule and due day recur together, so each series is projected once.
  const tasksBySeries = groupBy(
    tasks,
    task => `${task.type}:${task.baseIntervalDays}:${task.seasonal}:${task.dueOn}`,
  );
  const tasksByDay: Partial<Record<Day, CareTask[]>> = {};
  for (const seriesTasks of tasksBySeries.values()) {
    for (const day of listCareDays(seriesTasks[0], options)) {
      (tasksByDay[day] ??= []).push(...seriesTasks);
    }
  }
  return tasksByDay;
}
