import type { Day } from './calendar.schema';

export const MILLISECONDS_PER_DAY = 86_400_000;

/** Formatting dominates the cost of `addDays`, and thousands of tasks share a few due days. */
const daysByEpochDay = new Map<number, Day>();

/** Returns the number of days from 1970-01-01 to `day`. */
export function getEpochDay(day: Day): number {
  return Date.parse(day) / MILLISECONDS_PER_DAY;
}

export function addDays(day: Day, dayCount: number): Day {
  const epochDay = getEpochDay(day) + dayCount;
  const result = daysByEpochDay.get(epochDay) ?? formatUtcDay(epochDay * MILLISECONDS_PER_DAY);
  daysByEpochDay.set(epochDay, result);
  return result;
}

/** The result is negative if `endDay` precedes `startDay`. */
export function countDaysBetween(startDay: Day, endDay: Day): number {
  return getEpochDay(endDay) - getEpochDay(startDay);
}

/** Returns the latest argument, ignoring nulls. */
export function getLatestDay(day: Day, ...otherDays: (Day | null)[]): Day {
  let latestDay = day;
  for (const otherDay of otherDays) {
    if (otherDay !== null && otherDay > latestDay) latestDay = otherDay;
  }
  return latestDay;
}

/** Returns 0 for January through 11 for December. */
export function getMonthIndex(day: Day): number {
  return Number(day.slice(5, 7)) - 1;
}

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  return formatUtcDay(Date.UTC(Number(day.slice(0, 4)), getMonthIndex(day) + monthOffset, 1));
}

export function formatUtcDay(timestamp: number): Day {
  return new Date(timestamp).toISOString().slice(0, 10);
}
