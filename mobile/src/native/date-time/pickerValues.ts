import { getLocalDay, getLocalTimeOfDay, getLocalTimestamp } from '@sunsill/core';

import type { DateTimeDialogProps } from '../../platform/DateTimeDialog';
import type { PickerDialogProps } from './PickerDialogProps';

/** No time zone changed its offset on this day, so every time of day exists on it. */
const TIME_PICKER_DAY = '2025-01-15';

/** Converts a dialog's day or time of day to instants in `timeZone`. */
export function createPickerDates(
  { mode, value, maxDay }: Pick<DateTimeDialogProps, 'mode' | 'value' | 'maxDay'>,
  timeZone: string,
): Pick<PickerDialogProps, 'initialDate' | 'maximumDate'> {
  const createDate = (day: string, time: string) =>
    new Date(getLocalTimestamp(day, time, timeZone));
  if (mode === 'time') return { initialDate: createDate(TIME_PICKER_DAY, value) };
  if (maxDay === undefined) return { initialDate: createDate(value, '12:00') };
  return {
    initialDate: createDate(value < maxDay ? value : maxDay, '12:00'),
    maximumDate: createDate(maxDay, '23:59'),
  };
}

export function formatPickedDate(
  mode: DateTimeDialogProps['mode'],
  date: Date,
  timeZone: string,
): string {
  const formatTimestamp = mode === 'date' ? getLocalDay : getLocalTimeOfDay;
  return formatTimestamp(date.getTime(), timeZone);
}
