import type { RecordKind } from '@sunsill/core';

import type { Database } from '../platform/Database';

/** Reads references to the live records that belong to a plant. */
export function readPlantDependents(
  database: Database,
  plantId: string,
): Promise<{ kind: RecordKind; id: string }[]> {
  return database.query(
    `SELECT kind, id FROM (
       SELECT 'schedule' AS kind, id, scopeId AS plantId, deletedAt FROM schedules
       UNION ALL SELECT 'membership', id, plantId, deletedAt FROM memberships
       UNION ALL SELECT 'careEvent', id, plantId, deletedAt FROM careEvents
       UNION ALL SELECT 'journalEntry', id, plantId, deletedAt FROM journalEntries
     ) WHERE plantId = ? AND deletedAt IS NULL`,
    [plantId],
  );
}
