import { randomUUID } from 'node:crypto';

import { addDays, CARE_ACTIONS, CARE_TYPES, listCareHistory } from '@sunsill/core';
import fc from 'fast-check';

import { createTestStore } from '../../../../test/support/testServices';
import { readCareHistory } from '../careHistory.repository';
import { createWriteStatements } from '../records.repository';

// Few distinct days, so that duplicates often straddle the limit.
const eventFieldsArbitrary = fc.record({
  type: fc.constantFrom(...CARE_TYPES),
  action: fc.constantFrom(...CARE_ACTIONS),
  occurredOn: fc.nat(8).map(offset => addDays('2027-01-01', offset)),
  deletedAt: fc.constantFrom(null, null, 1),
});

test('a limited read equals the start of the full history', async () => {
  const { database } = (await createTestStore()).services;
  await fc.assert(
    fc.asyncProperty(
      fc.array(eventFieldsArbitrary, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 12 }),
      async (eventFields, limit) => {
        const plantId = randomUUID();
        const events = eventFields.map((fields, createdAt) => ({
          ...fields,
          id: randomUUID(),
          plantId,
          previousCareOn: null,
          createdAt,
          updatedAt: 1,
        }));
        await database.batch(
          createWriteStatements(events.map(record => ({ kind: 'careEvent', record }))),
        );

        const history = listCareHistory(events);
        expect(await readCareHistory(database, plantId, limit)).toEqual({
          entries: history.slice(0, limit),
          hasMore: history.length > limit,
        });
      },
    ),
  );
});
