import { INITIAL_SYNC_CURSOR } from '@sunsill/core';
import { type EntityManager, MoreThanOrEqual } from 'typeorm';

import type { AccountRow } from '../account/account.entity';
import { ApiError } from '../http/apiError';
import { RevisionRangeEntity, type RevisionRangeRow } from './sync.entity';

/** Allocates the account's next `count` revisions. The caller must hold the account lock. */
export async function allocateRevisions(
  manager: EntityManager,
  account: AccountRow,
  count: number,
): Promise<RevisionRangeRow> {
  // The clock is a lower bound, so a database restored from a backup reissues no revision.
  const firstRevision = Math.max(account.revision + 1, Date.now());
  const range = { accountId: account.id, firstRevision, lastRevision: firstRevision + count - 1 };
  await manager.insert(RevisionRangeEntity, range);
  return range;
}

/**
 * Throws unless this database issued `cursor`. After a restore from a backup it has no record of
 * later revisions, and a client that holds one also holds changes that the server has lost.
 */
export async function checkCursor(
  manager: EntityManager,
  account: AccountRow,
  cursor: number,
): Promise<void> {
  if (cursor === INITIAL_SYNC_CURSOR || cursor === account.revision) return;

  const range = await manager.findOne(RevisionRangeEntity, {
    where: { accountId: account.id, lastRevision: MoreThanOrEqual(cursor) },
    order: { lastRevision: 'ASC' },
  });
  if (range && range.firstRevision <= cursor) return;
  throw new ApiError(
    'sync_cursor_invalid',
    'lastSyncAt is not a revision of this account. Reset it to 0 and send every record again.',
  );
}
