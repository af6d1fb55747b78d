import { addDays, countDaysBetween, type Day, getMonthStart } from '@sunsill/core';

const DAYS_PER_WEEK = 7;

function getWeekStart(day: Day): Day {
  const daysSinceMonday = (new Date(day).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  return addDays(day, -daysSinceMonday);
}

/** Returns Monday through Sunday of the week that contains `day`. */
export function listWeekDays(day: Day): Day[] {
  const weekStart = getWeekStart(day);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => addDays(weekStart, index));
}

/** Returns the full weeks that overlap the month of `day`. */
export function listMonthWeeks(day: Day): Day[][] {
  const firstWeekStart = getWeekStart(getMonthStart(day));
  const dayCount = countDaysBetween(firstWeekStart, getMonthStart(day, 1));
  return Array.from({ length: Math.ceil(dayCount / DAYS_PER_WEEK) }, (_, index) =>
    listWeekDays(addDays(firstWeekStart, index * DAYS_PER_WEEK)),
  );
}
