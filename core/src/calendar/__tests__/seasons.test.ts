import { getNextSeasonStart, getSeason, getSpringStart } from '../seasons';

test.each([
  ['2027-02-28', 'winter', 'summer'],
  ['2027-03-01', 'spring', 'autumn'],
  ['2027-05-31', 'spring', 'autumn'],
  ['2027-06-01', 'summer', 'winter'],
  ['2027-08-31', 'summer', 'winter'],
  ['2027-09-01', 'autumn', 'spring'],
  ['2027-11-30', 'autumn', 'spring'],
  ['2027-12-01', 'winter', 'summer'],
])('%s is %s in the north and %s in the south', (day, north, south) => {
  expect([getSeason(day, 'north'), getSeason(day, 'south')]).toEqual([north, south]);
});

test('the season after a northern December starts in March of the next year', () => {
  expect(getNextSeasonStart('2027-12-01', 'north')).toBe('2028-03-01');
});

test.each([
  ['2027-11-30', 'north', '2027-03-01'],
  ['2027-12-01', 'north', '2028-03-01'],
  ['2027-05-31', 'south', '2026-09-01'],
  ['2027-06-01', 'south', '2027-09-01'],
] as const)('getSpringStart(%s, %s) is %s', (day, hemisphere, expected) => {
  expect(getSpringStart(day, hemisphere)).toBe(expected);
});
