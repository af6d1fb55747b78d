import { useCallback, useState } from 'react';

import { readJournalEntries } from '../../../data/journal.repository';
import type { Database } from '../../../platform/Database';
import { useDatabaseQuery } from '../../../store';

const FIRST_PAGE_SIZE = 30;

/** Reads a plant's newest entries. Each page rereads the earlier ones, so the limit doubles. */
export function useJournalEntries(plantId: string) {
  const [limit, setLimit] = useState(FIRST_PAGE_SIZE);
  const readEntries = useCallback(
    (database: Database) => readJournalEntries(database, plantId, limit),
    [plantId, limit],
  );
  const { data: entries, hasFailed } = useDatabaseQuery('journalEntry', readEntries);

  function loadNextPage() {
    if (entries?.length === limit) setLimit(limit * 2);
  }

  return { entries, hasFailed, loadNextPage };
}
