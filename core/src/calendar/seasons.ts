import type { Day, Hemisphere } from './calendar.schema';
import { getMonthIndex, getMonthStart } from './days';

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

const MONTHS_PER_SEASON = 3;
const WINTER_START_MONTH_INDEX: Record<Hemisphere, number> = { north: 11, south: 5 };

function countMonthsSinceWinterStart(day: Day, hemisphere: Hemisphere): number {
  return (getMonthIndex(day) - WINTER_START_MONTH_INDEX[hemisphere] + 12) % 12;
}

export function getSeason(day: Day, hemisphere: Hemisphere): Season {
  const monthCount = countMonthsSinceWinterStart(day, hemisphere);
  if (monthCount < MONTHS_PER_SEASON) return 'winter';
  if (monthCount < 2 * MONTHS_PER_SEASON) return 'spring';
  return monthCount < 3 * MONTHS_PER_SEASON ? 'summer' : 'autumn';
}

export function getNextSeasonStart(day: Day, hemisphere: Hemisphere): Day {
  const elapsedMonthCount = countMonthsSinceWinterStart(day, hemisphere) % MONTHS_PER_SEASON;
  return getMonthStart(day, MONTHS_PER_SEASON - elapsedMonthCount);
}

/** Returns the first day of the coming spring if `day` is in winter, else of the latest spring. */
export function getSpringStart(day: Day, hemisphere: Hemisphere): Day {
  return getMonthStart(day, MONTHS_PER_SEASON - countMonthsSinceWinterStart(day, hemisphere));
}
