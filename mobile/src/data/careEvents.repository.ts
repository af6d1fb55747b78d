import type { CareEntry, CareEvent } from '@sunsill/core';

import type { Database } from '../platform/Database';
import { createPlaceholders, MAX_SQL_PARAMETERS, readRecords } from './records.repository';

/**
 * Reads, by plant id, the events on or after the latest care day of each care type. Reads all
 * plants if `plantIds` is empty.
 */
export async function readRecentCareEvents(
  database: Database,
  plantIds: string[] = [],
): Promise<Record<string, CareEvent[]>> {
  const filterIds = plantIds.length <= MAX_SQL_PARAMETERS ? plantIds : [];
  const clause =
    filterIds.length > 0 ? `WHERE plantId IN (${createPlaceholders(filterIds.length)})` : '';
  const events = await database.query<CareEvent>(
    `SELECT * FROM recentCareEvents ${clause}`,
    filterIds,
  );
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
