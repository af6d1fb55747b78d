import { useCallback, useMemo } from 'react';

import { type JournalPhoto, readJournalPhotos } from '../../../data/journal.repository';
import type { Database } from '../../../platform/Database';
import { selectRecord, useAppSelector, useDatabaseQuery } from '../../../store';

/** The plant's own photo has no date: it can be replaced at any time. */
export type PlantPhoto = JournalPhoto | { kind: 'plant'; fileName: string };

/** Returns the plant's own photo followed by its journal photos, oldest first. */
export function usePlantPhotos(plantId: string) {
  const fileName = useAppSelector(state => selectRecord(state, 'plant', plantId)?.photoFileName);
  const readPhotos = useCallback(
    (database: Database) => readJournalPhotos(database, plantId),
    [plantId],
  );
  const { data: journalPhotos, hasFailed } = useDatabaseQuery('journalEntry', readPhotos);
  const photos = useMemo<PlantPhoto[] | undefined>(
    () =>
      journalPhotos && fileName ? [{ kind: 'plant', fileName }, ...journalPhotos] : journalPhotos,
    [journalPhotos, fileName],
  );
  return { photos, hasFailed };
}
