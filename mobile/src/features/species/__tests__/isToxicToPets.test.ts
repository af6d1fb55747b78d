import { isToxicToPets } from '../isToxicToPets';

test.each([
  ['toxic', null, true],
  ['safe', 'lilium', true],
  ['safe', 'chlorophytum-comosum', false],
  ['unknown', null, false],
])('petSafe %s with speciesId %s returns %s', (petSafe, speciesId, expected) => {
  expect(isToxicToPets({ petSafe, speciesId })).toBe(expected);
});
