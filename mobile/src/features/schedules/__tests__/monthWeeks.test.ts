import { addDays } from '@sunsill/core';

import { listMonthWeeks } from '../monthWeeks';

test.each([
  ['starts on a Friday', '2027-01-15', '2026-12-28', 5],
  ['fills exactly four weeks', '2027-02-28', '2027-02-01', 4],
  ['starts on a Sunday', '2027-08-01', '2027-07-26', 6],
  ['has its leap day on a Monday', '2044-02-10', '2044-02-01', 5],
])('lists the weeks of a month that %s', (_description, day, firstMonday, weekCount) => {
  const expectedWeeks = Array.from({ length: weekCount }, (_, weekIndex) =>
    [0, 1, 2, 3, 4, 5, 6].map(dayIndex => addDays(firstMonday, 7 * weekIndex + dayIndex)),
  );
  expect(listMonthWeeks(day)).toEqual(expectedWeeks);
});
