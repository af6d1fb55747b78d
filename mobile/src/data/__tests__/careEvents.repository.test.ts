import { addDays, CARE_ACTIONS, type CareEvent } from '@sunsill/core';
import fc from 'fast-check';

import { openNodeDatabase } from '../../../../test/fakes/nodeDatabase';
import { readRecentCareEvents } from '../careEvents.repository';
import { migrateDatabase } from '../migrations/migrateDatabase';
import { createWriteStatements } from '../records.repository';

const days = fc.nat(3).map(dayOffset => addDays('2027-01-01', dayOffset));

/** Ids repeat, so a sequence also deletes and restores events. */
const eventWrites = fc.array(
  fc
    .record({
      plantId: fc.constantFrom('fern', 'ivy'),
      type: fc.constantFrom('water', 'feed'),
      action: fc.constantFrom(...CARE_ACTIONS),
      occurredOn: days,
      deletedAt: fc.constantFrom(null, 1),
    })
    .map((fields): CareEvent => {
      const id = [fields.plantId, fields.type, fields.action, fields.occurredOn].join();
      return { ...fields, id, previousCareOn: null, createdAt: 1, updatedAt: 1 };
    }),
  { maxLength: 80, size: 'max' },
);

async function createDatabase(writes: CareEvent[]) {
  const database = openNodeDatabase();
  await migrateDatabase(database);
  await database.batch(
    createWriteStatements(writes.map(record => ({ kind: 'careEvent', record }))),
  );
  return database;
}

function isSuperseded(event: CareEvent, events: CareEvent[]) {
  return events
    .filter(({ plantId, type }) => plantId === event.plantId && type === event.type)
    .some(({ action, occurredOn }) => action !== 'snoozed' && occurredOn > event.occurredOn);
}

test('the recent events are the live ones without a later care day up to today', async () => {
  await fc.assert(
    fc.asyncProperty(eventWrites, days, async (writes, today) => {
      const storedEvents = [...new Map(writes.map(event => [event.id, event])).values()];
      const liveEvents = storedEvents.filter(({ deletedAt }) => deletedAt === null);
      const pastEvents = liveEvents.filter(({ occurredOn }) => occurredOn <= today);
      const expected = liveEvents.filter(event => !isSuperseded(event, pastEvents));

      const eventsByPlantId = await readRecentCareEvents(await createDatabase(writes), today);
      expect(new Set(Object.values(eventsByPlantId).flat())).toEqual(new Set(expected));
    }),
  );
});

test('clearing the care events clears the recent ones', async () => {
  const database = await createDatabase(fc.sample(eventWrites, 5).flat());
  expect(await readRecentCareEvents(database, '2027-02-01')).not.toEqual({});
  await database.batch([{ sql: 'DELETE FROM careEvents' }]);
  expect(await readRecentCareEvents(database, '2027-02-01')).toEqual({});
});
