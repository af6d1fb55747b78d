import { listDeletedPlantIds, listMediaFileNames, type TaggedRecord } from '@sunsill/core';

import { readRecentCareEvents } from '../data/careEvents.repository';
import { readJournalPhotos } from '../data/journal.repository';
import { createWriteStatements } from '../data/records.repository';
import type { Database, SqlStatement } from '../platform/Database';
import { selectToday } from './clock.slice';
import { deleteMedia } from './media.thunks';
import { recordsWritten, type WriteSource } from './records.slice';
import type { AppThunk } from './types';

interface RecordWrite {
  source: WriteSource;
  records: TaggedRecord[];
  /** The stored versions that `records` overwrite. */
  replacedRecords: TaggedRecord[];
  /** Run in the same transaction. */
  extraStatements: SqlStatement[];
}

/** A synced plant can arrive after its care events, so it needs them read as well. */
function listAffectedPlantIds({ source, records }: RecordWrite): string[] {
  const plantIds = new Set<string>();
  for (const { kind, record } of records) {
    if (kind === 'careEvent') plantIds.add(record.plantId);
    if (kind === 'plant' && source === 'remote') plantIds.add(record.id);
  }
  return [...plantIds];
}

/** Reads the files that lose their reference, including the journal photos of deleted plants. */
async function readReleasedMedia(
  database: Database,
  { records, replacedRecords }: RecordWrite,
): Promise<string[]> {
  const referenced = new Set(records.flatMap(listMediaFileNames));
  const fileNames = replacedRecords
    .flatMap(listMediaFileNames)
    .filter(name => !referenced.has(name));
  for (const plantId of listDeletedPlantIds(records)) {
    const photos = await readJournalPhotos(database, plantId);
    fileNames.push(...photos.map(photo => photo.fileName));
  }
  return fileNames;
}

/** Writes to the database, then to the store. The caller must hold `writeLock`. */
export function writeRecords(write: RecordWrite): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database }) => {
    const { source, records, extraStatements } = write;
    await database.batch([...createWriteStatements(records), ...extraStatements]);

    const plantIds = listAffectedPlantIds(write);
    const today = selectToday(getState());
    const recentCareEvents =
      plantIds.length > 0 ? await readRecentCareEvents(database, today, plantIds) : {};
    dispatch(recordsWritten({ source, records, recentCareEvents }));
    await dispatch(deleteMedia(await readReleasedMedia(database, write)));
  };
}
