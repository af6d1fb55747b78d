import { INITIAL_SYNC_CURSOR, SYNC_PAGE_MAX_RECORDS, takeSyncPage } from '@sunsill/core';

import { getApiErrorCode } from '../../api/getApiErrorCode';
import { postSyncPage } from '../../api/sync.service';
import { type AccountLink, createUpdateLinkStatement } from '../../data/accountLink.repository';
import { createEnqueueAllStatements, readOutboxEntries } from '../../data/outbox.repository';
import type { Database } from '../../platform/Database';
import type { AppThunk } from '../../store';
import { type ActiveSession, runInSession, writeInSession } from './activeSession';
import { applySyncResponse } from './applySyncResponse';
import { loadAccountLink } from './snapshot.thunks';

interface RecordSyncResult {
  /** Sent records that the server refused. */
  rejectedCount: number;
  /** Received records that this app version could not parse. */
  unparsedCount: number;
}

/** Nothing is pushed until the account's preferences are known, so that they are not overwritten. */
async function readNextPage(database: Database, link: AccountLink, afterSequence: number) {
  const queued = link.hasPulledPreferences
    ? await readOutboxEntries(database, afterSequence, SYNC_PAGE_MAX_RECORDS)
    : [];
  return takeSyncPage(queued);
}

/** Sends each queued record once. A rejected record stays queued for the next run. */
function exchangePages(session: ActiveSession): AppThunk<Promise<RecordSyncResult>> {
  return async (dispatch, _getState, context) => {
    const { apiClient, database } = context;
    let lastSyncAt = await runInSession(context, session, async link => link.syncCursor);
    let sentSequence = 0;
    let rejectedCount = 0;
    let unparsedCount = 0;
    let hasMore = true;

    while (hasMore) {
      const entries = await runInSession(context, session, link =>
        readNextPage(database, link, sentSequence),
      );
      const records = entries.map(entry => entry.taggedRecord);
      const response = await postSyncPage(apiClient, session.token, { lastSyncAt, records });
      unparsedCount += await runInSession(context, session, link =>
        dispatch(applySyncResponse(link, { lastSyncAt, entries }, response)),
      );
      await dispatch(loadAccountLink());

      lastSyncAt = response.lastSyncAt;
      sentSequence = entries[entries.length - 1]?.sequence ?? sentSequence;
      rejectedCount += response.rejected.length;
      hasMore = response.hasMore || (await readOutboxEntries(database, sentSequence, 1)).length > 0;
    }
    return { rejectedCount, unparsedCount };
  };
}

/** Pushes the outbox and pulls the account's changes until neither has more. */
export function syncRecords(session: ActiveSession): AppThunk<Promise<RecordSyncResult>> {
  return async (dispatch, _getState, context) => {
    try {
      return await dispatch(exchangePages(session));
    } catch (error) {
      if (getApiErrorCode(error) !== 'sync_cursor_invalid') throw error;
      // The server was restored from a backup and may lack records that it once accepted.
      await writeInSession(context, session, [
        createUpdateLinkStatement({ syncCursor: INITIAL_SYNC_CURSOR }),
        ...createEnqueueAllStatements(),
      ]);
      return dispatch(exchangePages(session));
    }
  };
}
