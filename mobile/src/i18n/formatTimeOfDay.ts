import type { TimeOfDay } from '@sunsill/core';

import { i18n } from '.';

export function formatTimeOfDay(time: TimeOfDay, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const hour = Number(time.slice(0, 2));
  const clockTime = `${hour % 12 || 12}:${time.slice(3)}`;
  return i18n.t(hour < 12 ? 'time.am' : 'time.pm', { time: clockTime });
}
