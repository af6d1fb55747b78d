import fc from 'fast-check';

import { shouldReplaceRecord } from '../mergeRule';

const stored = { id: 'a', updatedAt: 5, deletedAt: null, name: 'Kitchen' };

const versionArbitrary = fc.record({
  id: fc.constant('a'),
  updatedAt: fc.nat(2),
  deletedAt: fc.option(fc.nat(2)),
  name: fc.constantFrom('Kitchen', 'Küche', '台所', '🪴'),
});

function mergeVersions(versions) {
  return versions.reduce((winner, next) => (shouldReplaceRecord(winner, next) ? next : winner));
}

describe('shouldReplaceRecord', () => {
  it('accepts a record that is not stored yet', () => {
    expect(shouldReplaceRecord(undefined, stored)).toBe(true);
  });

  it.each([
    ['a newer edit', { updatedAt: 6 }, true],
    ['an older edit', { updatedAt: 4, name: 'Study' }, false],
    ['a newer tombstone', { updatedAt: 6, deletedAt: 6 }, true],
    ['a simultaneous tombstone', { deletedAt: 5 }, false],
  ])('decides on %s', (_description, fields, expected) => {
    expect(shouldReplaceRecord(stored, { ...stored, ...fields })).toBe(expected);
  });

  it('treats versions that differ only in key order as equal', () => {
    const reordered = { name: 'Kitchen', deletedAt: null, updatedAt: 5, id: 'a' };

    expect(shouldReplaceRecord(stored, reordered)).toBe(false);
    expect(shouldReplaceRecord(reordered, stored)).toBe(false);
  });

  it('picks the same winner in any order of arrival', () => {
    const orderingsArbitrary = fc
      .array(versionArbitrary, { minLength: 2 })
      .chain(versions =>
        fc.tuple(
          fc.constant(versions),
          fc.shuffledSubarray(versions, { minLength: versions.length }),
        ),
      );

    fc.assert(
      fc.property(orderingsArbitrary, ([versions, shuffled]) => {
        expect(mergeVersions(shuffled)).toEqual(mergeVersions(versions));
      }),
    );
  });
});
