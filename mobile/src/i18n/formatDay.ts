import type { Day } from '@sunsill/core';

import { i18n } from '.';

const DAY_FORMATS = {
  /** 1 March */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 1 March 2027 */
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  /** Monday 1 March */
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Mon */
  weekdayShort: { weekday: 'short' },
  /** March 2027 */
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type DayFormat = keyof typeof DAY_FORMATS;

// Constructing a formatter is a slow native call on Hermes.
const formatters: Partial<Record<DayFormat, Intl.DateTimeFormat>> = {};

export function formatDay(day: Day, format: DayFormat): string {
  const options = { ...DAY_FORMATS[format], timeZone: 'UTC' };
  formatters[format] ??= new Intl.DateTimeFormat(i18n.t('dateLocale'), options);
  return formatters[format].format(new Date(`${day}T12:00:00Z`));
}

/** Formats `day` without its year when that is the year of `today`. */
export function formatDayCompact(day: Day, today: Day): string {
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'dayMonthYear');
}
