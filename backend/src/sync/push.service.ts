import {
  getRecordKey,
  type RejectedRecord,
  shouldReplaceRecord,
  type TaggedRecord,
} from '@sunsill/core';
import type { EntityManager } from 'typeorm';

import { AccountEntity, type AccountRow } from '../account/account.entity';
import { updateMediaReferences } from '../media/mediaReferences';
import { allocateRevisions } from './cursor.service';
import { readStoredVersions, writeRecords } from './record.repository';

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
  const { accepted, replaced, rejected, insertCount } = planMerge(incoming, stored, remainingQuota);
  if (accepted.length === 0) return { ...createEmptyPushResult(account), rejected };

  const range = await allocateRevisions(manager, account, accepted.length);
  const revision = range.lastRevision;
  const recordCount = account.recordCount + insertCount;
  await writeRecords(manager, account.id, accepted, range.firstRevision);
  await manager.update(AccountEntity, { id: account.id }, { revision, recordCount });
  const hasReleasedMedia = await updateMediaReferences(manager, account.id, { accepted, replaced });
  return { previousRevision: account.revision, revision, rejected, hasReleasedMedia };
}
