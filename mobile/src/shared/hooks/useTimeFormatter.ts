import type { TimeOfDay } from '@sunsill/core';

import { formatTimeOfDay } from '../../i18n/formatTimeOfDay';
import { useServices } from './useServices';

/** Returns a function that formats a time of day by the device's 12- or 24-hour setting. */
export function useTimeFormatter(): (time: TimeOfDay) => string {
  const { device } = useServices();
  return time => formatTimeOfDay(time, device.uses24HourClock());
}
