import { listSeasonIntervals } from '../intervals';

test.each([
  ['water', 7, true, [7, 6, 9, 11]],
  ['water', 2, true, [2, 2, 3, 3]],
  ['water', 1, true, [1, 1, 1, 2]],
  ['water', 7, false, [7, 7, 7, 7]],
  ['feed', 14, true, [14, 14, 28, null]],
  ['feed', 14, false, [14, 14, 14, 14]],
  ['rotate', 10, true, [10, 10, 10, 10]],
] as const)(
  '%s with base %i and seasonal=%s has the intervals %j from spring to winter',
  (type, baseIntervalDays, seasonal, expected) => {
    const intervals = listSeasonIntervals({ type, baseIntervalDays, seasonal });
    expect(intervals.map(({ intervalDays }) => intervalDays)).toEqual(expected);
  },
);
