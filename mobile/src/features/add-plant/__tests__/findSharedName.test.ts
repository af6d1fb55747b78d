import { searchSpecies } from '@sunsill/core';

import { findSharedName } from '../findSharedName';

test.each([
  ['money plant', 'Money Plant'],
  ['ZEBRA plant ', 'Zebra Plant'],
  ['monstera', null],
  ['pothos', null],
  ['qqqq', null],
])('the shared name for the query %j is %j', (query, expected) => {
  expect(findSharedName(searchSpecies(query))).toBe(expected);
});
