import { type CareEntry, type CareEvent, type Day, getTaskId, groupBy } from '@sunsill/core';

import type { Database } from '../platform/Database';
import { createPlaceholders, MAX_SQL_PARAMETERS, readRecords } from './records.repository';

/**
 * A wrong clock can date care after `today`, which evicts earlier events from `recentCareEvents`.
 * Reads those of one plant and type, back to the latest done or skipped day up to `today`.
 */
function readEvictedEvents(
  database: Database,
  { plantId, type }: CareEvent,
  today: Day,
): Promise<CareEvent[]> {
  const liveEvents = 'plantId = ? AND type = ? AND deletedAt IS NULL';
  const clause = `WHERE ${liveEvents} AND occurredOn >= COALESCE((
      SELECT MAX(occurredOn) FROM careEvents
      WHERE ${liveEvents} AND action IN ('done', 'skipped') AND occurredOn <= ?
    ), '') AND id NOT IN (SELECT id FROM recentCareEvents WHERE plantId = ?)`;
  return readRecords(database, 'careEvent', clause, [plantId, type, plantId, type, today, plantId]);
}

/**
 * Reads, by plant id, the events since each care type's latest care day up to `today`. Reads all
 * plants if `plantIds` is empty.
 */
export async function readRecentCareEvents(
  database: Database,
  today: Day,
  plantIds: string[] = [],
): Promise<Record<string, CareEvent[]>> {
  const filterIds = plantIds.length <= MAX_SQL_PARAMETERS ? plantIds : [];
  const clause =
    filterIds.length > 0 ? `WHERE plantId IN (${createPlaceholders(filterIds.length)})` : '';
  const events = await database.query<CareEvent>(
    `SELECT * FROM recentCareEvents ${clause}`,
    filterIds,
  );
  const futureEvents = events.filter(event => event.occurredOn > today);
  for (const [event] of groupBy(futureEvents, getTaskId).values()) {
    events.push(...(await readEvictedEvents(database, event, today)));
  }

  const eventsByPlant = Object.fromEntries<CareEvent[]>(plantIds.map(plantId => [plantId, []]));
  for (const event of events) (eventsByPlant[event.plantId] ??= []).push(event);
  // Immer skips a frozen object instead of traversing every event in it.
  return Object.freeze(eventsByPlant);
}

export function readSameDayCareEvents(
  database: Database,
  { plantId, type, occurredOn }: CareEntry,
): Promise<CareEvent[]> {
  const clause = 'WHERE plantId = ? AND type = ? AND occurredOn = ?';
  return readRecords(database, 'careEvent', clause, [plantId, type, occurredOn]);
}
