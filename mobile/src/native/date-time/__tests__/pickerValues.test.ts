import { addDays } from '@sunsill/core';
import fc from 'fast-check';

import { createPickerDates, formatPickedDate } from '../pickerValues';

const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const days = fc.nat(3650).map(dayCount => addDays('2020-01-01', dayCount));
const timesOfDay = fc
  .nat(24 * 60 - 1)
  .map(minuteCount => new Date(minuteCount * 60_000).toISOString().slice(11, 16));

test.each([
  ['date', days],
  ['time', timesOfDay],
])('confirming an unchanged %s picker returns its value in any time zone', (mode, values) => {
  fc.assert(
    fc.property(values, timeZones, (value, timeZone) => {
      const { initialDate } = createPickerDates({ mode, value }, timeZone);

      expect(formatPickedDate(mode, initialDate, timeZone)).toBe(value);
    }),
  );
});

test('allows the whole of maxDay', () => {
  const props = { mode: 'date', value: '2027-01-10', maxDay: '2027-01-15' };

  const { maximumDate } = createPickerDates(props, 'America/New_York');

  expect(maximumDate).toEqual(new Date('2027-01-15T23:59:00-05:00'));
});

test('starts on maxDay when the value is later', () => {
  const props = { mode: 'date', value: '2027-01-16', maxDay: '2027-01-15' };

  const { initialDate } = createPickerDates(props, 'Asia/Kolkata');

  expect(formatPickedDate('date', initialDate, 'Asia/Kolkata')).toBe('2027-01-15');
});
