import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { intervalTextSchema } from '../intervalText.schema';
import { scheduleFormSchema } from '../scheduleForm.schema';

describe('intervalTextSchema', () => {
  test('accepts exactly the integers from 1 to 90', () => {
    fc.assert(
      fc.property(fc.integer({ min: -10, max: 110 }), dayCount => {
        const expected = dayCount >= 1 && dayCount <= 90 ? dayCount : undefined;
        expect(intervalTextSchema.safeParse(String(dayCount)).data).toBe(expected);
      }),
      { examples: [[0], [1], [90], [91]] },
    );
  });

  test.each([' 7 ', '07', '７'])('parses %p as 7', text => {
    expect(intervalTextSchema.parse(text)).toBe(7);
  });

  test.each([
    ['  ', 'Enter a number of days, from 1 to 90.'],
    ['2,5', 'Use a whole number of days, such as 7.'],
    ['1e1', 'Use a whole number of days, such as 7.'],
    ['-3', 'Choose between 1 and 90 days.'],
    ['99999999999999999999', 'Choose between 1 and 90 days.'],
  ])('rejects %p with one message that names the cause', (text, message) => {
    expect(intervalTextSchema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });
});

describe('scheduleFormSchema', () => {
  const values = {
    type: 'water',
    scopeKind: 'collection',
    scopeIds: { plant: randomUUID(), collection: null, all: null },
    baseIntervalDays: '7',
    timeOfDay: '09:00',
    seasonal: true,
  };

  test('ignores the selection of another scope kind', () => {
    expect(scheduleFormSchema.parse({ ...values, scopeKind: 'all' })).toEqual({
      type: 'water',
      scopeKind: 'all',
      scopeId: null,
      baseIntervalDays: 7,
      timeOfDay: '09:00',
      seasonal: true,
    });
  });

  test('reports a missing scope together with an invalid interval', () => {
    const { error } = scheduleFormSchema.safeParse({ ...values, baseIntervalDays: '' });
    expect(error?.issues.map(({ path }) => path.join('.')).sort()).toEqual([
      'baseIntervalDays',
      'scopeIds.collection',
    ]);
  });
});
