import fc from 'fast-check';

import { getLocalDay, getLocalTimeOfDay, getLocalTimestamp, getNextMidnight } from '../localTime';

test.each([
  ['2027-03-09T23:59:59-10:00', 'Pacific/Honolulu', '2027-03-09'],
  ['2027-03-10T00:00:00-10:00', 'Pacific/Honolulu', '2027-03-10'],
  ['2027-03-09T23:59:59+13:00', 'Pacific/Auckland', '2027-03-09'],
  ['2027-03-10T00:00:00+13:00', 'Pacific/Auckland', '2027-03-10'],
])('the local day of %s in %s is %s', (instant, timeZone, expected) => {
  expect(getLocalDay(Date.parse(instant), timeZone)).toBe(expected);
});

test.each([
  ['a 45-minute offset', '2027-01-15', '08:00', 'Asia/Kathmandu', '2027-01-15T08:00+05:45'],
  ['the day clocks go forward', '2027-03-28', '08:00', 'Europe/Berlin', '2027-03-28T08:00+02:00'],
  ['the day clocks go back', '2027-10-31', '08:00', 'Europe/Berlin', '2027-10-31T08:00+01:00'],
  ['a skipped time', '2027-10-03', '02:30', 'Australia/Sydney', '2027-10-03T03:30+11:00'],
  ['a repeated time', '2027-04-04', '02:30', 'Australia/Sydney', '2027-04-04T02:30+11:00'],
])('getLocalTimestamp resolves %s', (_name, day, timeOfDay, timeZone, expected) => {
  expect(getLocalTimestamp(day, timeOfDay, timeZone)).toBe(Date.parse(expected));
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const noon = Date.parse('2026-09-05T12:00-04:00');
  expect(getNextMidnight(noon, 'America/Santiago')).toBe(Date.parse('2026-09-06T01:00-03:00'));
});

test('a wall-clock time round-trips in every time zone', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const timestamps = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2030, 0) });
  fc.assert(
    fc.property(timeZones, timestamps, (timeZone, timestamp) => {
      const day = getLocalDay(timestamp, timeZone);
      const timeOfDay = getLocalTimeOfDay(timestamp, timeZone);
      const resolved = getLocalTimestamp(day, timeOfDay, timeZone);

      expect(getLocalDay(resolved, timeZone)).toBe(day);
      expect(getLocalTimeOfDay(resolved, timeZone)).toBe(timeOfDay);
    }),
  );
});
