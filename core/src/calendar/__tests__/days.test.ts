import fc from 'fast-check';

import { addDays, countDaysBetween, getLatestDay, getMonthStart } from '../days';

test.each([
  ['2027-01-31', 1, '2027-02-01'],
  ['2027-02-28', 1, '2027-03-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %i) is %s', (day, dayCount, expected) => {
  expect(addDays(day, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), dayCount => {
      expect(countDaysBetween('2027-03-10', addDays('2027-03-10', dayCount))).toBe(dayCount);
    }),
  );
});

test('getLatestDay ignores nulls', () => {
  expect(getLatestDay('2027-03-10', null, '2027-04-01', '2026-12-31')).toBe('2027-04-01');
});

test('getMonthStart crosses a year boundary', () => {
  expect(getMonthStart('2027-12-31', 2)).toBe('2028-02-01');
});
