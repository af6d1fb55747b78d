import fc from 'fast-check';

import { splitIntoRows } from '../plantRows';

const sectionsArbitrary = fc.array(
  fc.record({ group: fc.record({ id: fc.uuid() }), plants: fc.array(fc.nat(), { minLength: 1 }) }),
);

test('the rows hold every plant once, in order', () => {
  fc.assert(
    fc.property(sectionsArbitrary, fc.integer({ min: 1, max: 6 }), (sections, columnCount) => {
      const rows = splitIntoRows(sections, columnCount);

      expect(rows.flatMap(row => row.plants)).toEqual(sections.flatMap(section => section.plants));
    }),
  );
});

test('each section starts a new row', () => {
  const sections = [
    { group: { id: 'kitchen' }, plants: [1, 2, 3, 4] },
    { group: null, plants: [5] },
  ];

  expect(splitIntoRows(sections, 3)).toMatchObject([
    { plants: [1, 2, 3], isFirst: true, isLast: false },
    { plants: [4], isFirst: false, isLast: true },
    { plants: [5], isFirst: true, isLast: true },
  ]);
});
