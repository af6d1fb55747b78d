import {
  getRecordKey,
  listMediaFileNames,
  parseSyncRecord,
  shouldReplaceRecord,
  type SyncResponse,
  type TaggedRecord,
} from '@sunsill/core';

import { type AccountLink, createUpdateLinkStatement } from '../../data/accountLink.repository';
import { createAddMissingMediaStatement } from '../../data/missingMedia.repository';
import { createDequeueStatement, type OutboxEntry } from '../../data/outbox.repository';
import { readRecordsByKey } from '../../data/records.repository';
import type { Database } from '../../platform/Database';
import { type AppThunk, writeRecords } from '../../store';
import { mediaQueued } from './sync.slice';

interface SentPage {
  lastSyncAt: number;
  entries: OutboxEntry[];
}

function parseReceivedRecords(values: unknown[]): TaggedRecord[] {
  return values.flatMap(value => {
    const result = parseSyncRecord(value);
    if (result.isValid) return [result.taggedRecord];
    console.warn('Skipped an invalid record from the server', result.rejection);
    return [];
  });
}

/** Applies the merge rule, except that the first preferences from an account always win. */
async function planMerge(database: Database, link: AccountLink, received: TaggedRecord[]) {
  const references = received.map(({ kind, record }) => ({ kind, id: record.id }));
  const storedByKey = await readRecordsByKey(database, references);
  const findStored = ({ kind, record }: TaggedRecord) =>
    storedByKey.get(getRecordKey(kind, record.id));

  const records = received.filter(
    tagged =>
      (tagged.kind === 'preferences' && !link.hasPulledPreferences) ||
      shouldReplaceRecord(findStored(tagged)?.record, tagged.record),
  );
  return { records, replacedRecords: records.flatMap(tagged => findStored(tagged) ?? []) };
}

function listAcceptedEntries(sent: OutboxEntry[], { rejected }: SyncResponse): OutboxEntry[] {
  const rejectedIds = new Set(rejected.map(({ id }) => id));
  return sent.filter(entry => !rejectedIds.has(entry.taggedRecord.record.id));
}

/**
 * Commits the received records, the outbox changes and the cursor in one transaction. Resolves with
 * the number of received records that could not be parsed. The caller must hold `writeLock`.
 */
export function applySyncResponse(
  link: AccountLink,
  sent: SentPage,
  response: SyncResponse,
): AppThunk<Promise<number>> {
  return async (dispatch, _getState, { database }) => {
    const received = parseReceivedRecords(response.records);
    const unparsedCount = response.records.length - received.length;
    // The stored cursor stays before an unparsed record, so that an updated app receives it again.
    const advancesCursor = unparsedCount === 0 && sent.lastSyncAt === link.syncCursor;
    const merge = await planMerge(database, link, received);
    const settlesPreferences =
      !response.hasMore || received.some(({ kind }) => kind === 'preferences');
    const accepted = listAcceptedEntries(sent.entries, response);
    // These files count as missing until the server has listed those that it lacks.
    const fileNames = accepted.flatMap(entry => listMediaFileNames(entry.taggedRecord));

    const extraStatements = [
      createDequeueStatement(accepted),
      ...fileNames.map(createAddMissingMediaStatement),
      createUpdateLinkStatement({
        syncCursor: advancesCursor ? response.lastSyncAt : link.syncCursor,
        hasPulledPreferences: settlesPreferences ? 1 : link.hasPulledPreferences,
      }),
    ];
    await dispatch(writeRecords({ source: 'remote', ...merge, extraStatements }));
    dispatch(mediaQueued(fileNames.length));
    return unparsedCount;
  };
}
