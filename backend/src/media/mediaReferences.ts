import { listDeletedPlantIds, listMediaFileNames, type TaggedRecord } from '@sunsill/core';
import type { EntityManager } from 'typeorm';

import { readStoredVersions } from '../sync/record.repository';

/** The references that the records affected by a write hold, with one element for each. */
interface ReferenceChange {
  before: string[];
  after: string[];
}

/** Lists the files that `records` reference. The journal of a deleted plant references none. */
export async function readMediaReferences(
  manager: EntityManager,
  accountId: string,
  records: TaggedRecord[],
): Promise<string[]> {
  const parents = records.flatMap(({ kind, record }) =>
    kind === 'journalEntry' && record.photoFileName
      ? [{ kind: 'plant' as const, record: { id: record.plantId } }]
      : [],
  );
  const plants = parents.length > 0 ? await readStoredVersions(manager, accountId, parents) : [];
  const deletedPlantIds = new Set(listDeletedPlantIds(plants));
  return records
    .filter(({ kind, record }) => kind !== 'journalEntry' || !deletedPlantIds.has(record.plantId))
    .flatMap(listMediaFileNames);
}

/** Returns `[fileName, delta]` for each file whose reference count changes. */
function listReferenceDeltas({ before, after }: ReferenceChange): [string, number][] {
  const deltas = new Map<string, number>();
  for (const fileName of after) deltas.set(fileName, (deltas.get(fileName) ?? 0) + 1);
  for (const fileName of before) deltas.set(fileName, (deltas.get(fileName) ?? 0) - 1);
  return [...deltas].filter(([, delta]) => delta !== 0);
}

/**
 * Updates the reference counts in the transaction that writes the records, and releases each file
 * that loses its last reference. Returns true if any file may have been released.
 */
export async function updateMediaReferences(
  manager: EntityManager,
  accountId: string,
  change: ReferenceChange,
): Promise<boolean> {
  const deltas = listReferenceDeltas(change);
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
