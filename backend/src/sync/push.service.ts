import {
  getRecordKey,
  listDeletedPlantIds,
  type RejectedRecord,
  shouldReplaceRecord,
  type TaggedRecord,
} from '@sunsill/core';
import type { EntityManager } from 'typeorm';

import { AccountEntity, type AccountRow } from '../account/account.entity';
import { readMediaReferences, updateMediaReferences } from '../media/mediaReferences';
import { allocateRevisions } from './cursor.service';
import { readJournalEntries, readStoredVersions, writeRecords } from './record.repository';

export interface PushResult {
  /** The account's revision before and after the push. */
  previousRevision: number;
  revision: number;
  rejected: RejectedRecord[];
  hasReleasedMedia: boolean;
}

function getKey({ kind, record }: TaggedRecord): string {
  return getRecordKey(kind, record.id);
}

/** Maps each record key to the winning version among `records`. */
function indexByKey(records: TaggedRecord[]): Map<string, TaggedRecord> {
  const recordsByKey = new Map<string, TaggedRecord>();
  for (const tagged of records) {
    const key = getKey(tagged);
    if (shouldReplaceRecord(recordsByKey.get(key)?.record, tagged.record)) {
      recordsByKey.set(key, tagged);
    }
  }
  return recordsByKey;
}

/** Applies the merge rule. New records past `remainingQuota` are rejected; edits never are. */
function planMerge(incoming: TaggedRecord[], stored: TaggedRecord[], remainingQuota: number) {
  const storedByKey = indexByKey(stored);
  const accepted: TaggedRecord[] = [];
  const replaced: TaggedRecord[] = [];
  const rejected: RejectedRecord[] = [];
  let insertCount = 0;

  for (const tagged of incoming) {
    const storedVersion = storedByKey.get(getKey(tagged));
    if (!shouldReplaceRecord(storedVersion?.record, tagged.record)) continue;

    if (storedVersion) {
      accepted.push(tagged);
      replaced.push(storedVersion);
    } else if (insertCount < remainingQuota) {
      accepted.push(tagged);
      insertCount++;
    } else {
      const message = 'The account has reached its record quota.';
      rejected.push({ kind: tagged.kind, id: tagged.record.id, message });
    }
  }
  return { accepted, replaced, rejected, insertCount };
}

/** Writes the accepted records and their media references. Returns `hasReleasedMedia`. */
async function writeMerge(
  manager: EntityManager,
  accountId: string,
  { accepted, replaced }: { accepted: TaggedRecord[]; replaced: TaggedRecord[] },
  firstRevision: number,
): Promise<boolean> {
  // Deleting or restoring a plant also changes the references of its unedited journal entries.
  const plantIds = listDeletedPlantIds([...accepted, ...replaced]);
  const entries = await readJournalEntries(manager, accountId, plantIds);
  const acceptedKeys = new Set(accepted.map(getKey));
  const uneditedEntries = entries.filter(entry => !acceptedKeys.has(getKey(entry)));

  const before = await readMediaReferences(manager, accountId, [...replaced, ...uneditedEntries]);
  await writeRecords(manager, accountId, accepted, firstRevision);
  const after = await readMediaReferences(manager, accountId, [...accepted, ...uneditedEntries]);
  return updateMediaReferences(manager, accountId, { before, after });
}

export function createEmptyPushResult({ revision }: AccountRow): PushResult {
  return { previousRevision: revision, revision, rejected: [], hasReleasedMedia: false };
}

/** Merges `records` into the account. The caller must hold the account lock. */
export async function pushRecords(
  manager: EntityManager,
  account: AccountRow,
  records: TaggedRecord[],
  recordQuota: number,
): Promise<PushResult> {
  const incoming = [...indexByKey(records).values()];
  const stored = await readStoredVersions(manager, account.id, incoming);
  const remainingQuota = recordQuota - account.recordCount;
  const merge = planMerge(incoming, stored, remainingQuota);
  const { accepted, rejected, insertCount } = merge;
  if (accepted.length === 0) return { ...createEmptyPushResult(account), rejected };

  const range = await allocateRevisions(manager, account, accepted.length);
  const revision = range.lastRevision;
  const recordCount = account.recordCount + insertCount;
  await manager.update(AccountEntity, { id: account.id }, { revision, recordCount });
  const hasReleasedMedia = await writeMerge(manager, account.id, merge, range.firstRevision);
  return { previousRevision: account.revision, revision, rejected, hasReleasedMedia };
}
