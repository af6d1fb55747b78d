import {
  parseSyncRecord,
  SYNC_PAGE_MAX_RECORDS,
  type SyncRequest,
  type SyncResponse,
  type TaggedRecord,
  takeSyncPage,
} from '@sunsill/core';
import type { DataSource } from 'typeorm';

import { readAccount, runWithAccountLock } from '../account/accountLock';
import type { AppDependencies, ServerContext } from '../app/dependencies';
import { purgeReleasedMedia } from '../media/mediaCleanup';
import { checkCursor } from './cursor.service';
import { createEmptyPushResult, pushRecords, type PushResult } from './push.service';
import { readRevisionRange } from './record.repository';

async function pushChanges(
  { dataSource, settings }: ServerContext,
  accountId: string,
  lastSyncAt: number,
  records: TaggedRecord[],
): Promise<PushResult> {
  if (records.length === 0) {
    const account = await readAccount(dataSource.manager, accountId);
    await checkCursor(dataSource.manager, account, lastSyncAt);
    return createEmptyPushResult(account);
  }
  return runWithAccountLock(dataSource, accountId, async (manager, account) => {
    await checkCursor(manager, account, lastSyncAt);
    return pushRecords(manager, account, records, settings.RECORD_QUOTA);
  });
}

/**
 * Reads the next page of what was committed before `push`. After the last page the cursor moves
 * past the pushed records, which the client already has.
 */
async function pullChanges(
  { manager }: DataSource,
  accountId: string,
  lastSyncAt: number,
  push: PushResult,
): Promise<Omit<SyncResponse, 'rejected'>> {
  const limit = SYNC_PAGE_MAX_RECORDS + 1;
  const range = { after: lastSyncAt, through: push.previousRevision, limit };
  const rows =
    range.after < range.through ? await readRevisionRange(manager, accountId, range) : [];
  const page = takeSyncPage(rows);
  const pageEnd = page.at(-1)?.revision ?? lastSyncAt;
  const hasMore = page.length < rows.length;
  return {
    lastSyncAt: hasMore ? pageEnd : push.revision,
    hasMore,
    records: page.map(({ kind, record }) => ({ kind, record })),
  };
}

export async function syncAccount(
  dependencies: AppDependencies,
  accountId: string,
  { lastSyncAt, records }: SyncRequest,
): Promise<SyncResponse> {
  const results = records.map(parseSyncRecord);
  const validRecords = results.filter(result => result.isValid).map(result => result.taggedRecord);
  const rejections = results.filter(result => !result.isValid).map(result => result.rejection);

  const push = await pushChanges(dependencies, accountId, lastSyncAt, validRecords);
  if (push.hasReleasedMedia) await purgeReleasedMedia(dependencies, accountId);
  const page = await pullChanges(dependencies.dataSource, accountId, lastSyncAt, push);
  return { ...page, rejected: [...rejections, ...push.rejected] };
}
