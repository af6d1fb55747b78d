import { listMediaFileNames, type TaggedRecord } from '@sunsill/core';
import type { EntityManager } from 'typeorm';

interface RecordChanges {
  accepted: TaggedRecord[];
  /** The stored versions that `accepted` overwrites. */
  replaced: TaggedRecord[];
}

/** Returns `[fileName, delta]` for each file whose reference count changes. */
function listReferenceDeltas({ accepted, replaced }: RecordChanges): [string, number][] {
  const deltas = new Map<string, number>();
  for (const fileName of accepted.flatMap(listMediaFileNames)) {
    deltas.set(fileName, (deltas.get(fileName) ?? 0) + 1);
  }
  for (const fileName of replaced.flatMap(listMediaFileNames)) {
    deltas.set(fileName, (deltas.get(fileName) ?? 0) - 1);
  }
  return [...deltas].filter(([, delta]) => delta !== 0);
}

/**
 * Updates the reference counts in the transaction that writes the records, and releases each file
 * that loses its last reference. Returns true if any file may have been released.
 */
export async function updateMediaReferences(
  manager: EntityManager,
  accountId: string,
  changes: RecordChanges,
): Promise<boolean> {
  const deltas = listReferenceDeltas(changes);
  if (deltas.length === 0) return false;

  await manager.query(
    `INSERT INTO media_files AS stored (account_id, file_name, reference_count)
     SELECT $1, * FROM unnest($2::text[], $3::integer[])
     ON CONFLICT (account_id, file_name) DO UPDATE SET
       reference_count = stored.reference_count + excluded.reference_count,
       byte_count = CASE WHEN stored.reference_count + excluded.reference_count > 0
         THEN stored.byte_count END`,
    [accountId, deltas.map(([fileName]) => fileName), deltas.map(([, delta]) => delta)],
  );
  return deltas.some(([, delta]) => delta < 0);
}
