import {
  type CareCompletion,
  type CareEntry,
  type CareEvent,
  listCareHistory,
} from '@sunsill/core';

import type { Database } from '../platform/Database';
import { createPlaceholders, MAX_SQL_PARAMETERS, readRecords } from './records.repository';

/**
 * Reads, by plant id, the events on or after the latest care day of each care type. Reads all
 * plants if `plantIds` is empty. CROSS JOIN fixes the join order, so that each plant and type
 * costs two index seeks however long its history is.
 */
export async function readRecentCareEvents(
  database: Database,
  plantIds: string[] = [],
): Promise<Record<string, CareEvent[]>> {
  const filterIds = plantIds.length <= MAX_SQL_PARAMETERS ? plantIds : [];
  const filter =
    filterIds.length > 0 ? `AND plant.id IN (${createPlaceholders(filterIds.length)})` : '';
  const events = await database.query<CareEvent>(
    `SELECT event.* FROM plants AS plant
     CROSS JOIN (SELECT 'water' AS type UNION ALL SELECT 'feed' UNION ALL SELECT 'rotate') AS care
     CROSS JOIN careEvents AS event
     WHERE plant.deletedAt IS NULL ${filter}
       AND event.plantId = plant.id AND event.type = care.type AND event.deletedAt IS NULL
       AND event.occurredOn >= COALESCE((
         SELECT occurredOn FROM careEvents
         WHERE plantId = plant.id AND type = care.type AND deletedAt IS NULL
           AND action IN ('done', 'skipped')
         ORDER BY occurredOn DESC LIMIT 1
       ), '')`,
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
