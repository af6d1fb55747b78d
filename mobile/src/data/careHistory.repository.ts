import { type CareCompletion, listCareHistory } from '@sunsill/core';

import type { Database } from '../platform/Database';
import { readRecords } from './records.repository';

interface CareHistory {
  entries: CareCompletion[];
  hasMore: boolean;
}

const PLANT_COMPLETIONS = "plantId = ? AND deletedAt IS NULL AND action IN ('done', 'skipped')";

/** Reads the newest `limit` entries of a plant's done and skipped care. */
export async function readCareHistory(
  database: Database,
  plantId: string,
  limit: number,
): Promise<CareHistory> {
  // Limits days instead of rows, so that same-day duplicates are always read together.
  const events = await readRecords(
    database,
    'careEvent',
    `WHERE ${PLANT_COMPLETIONS} AND occurredOn IN (
       SELECT DISTINCT occurredOn FROM careEvents WHERE ${PLANT_COMPLETIONS}
       ORDER BY occurredOn DESC LIMIT ${limit + 1}
     )`,
    [plantId, plantId],
  );
  const entries = listCareHistory(events);
  return { entries: entries.slice(0, limit), hasMore: entries.length > limit };
}
