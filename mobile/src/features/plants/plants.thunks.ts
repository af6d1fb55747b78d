import { deleteRecord } from '@sunsill/core';

import { readJournalEntryIds } from '../../data/journal.repository';
import { commitEdits } from '../../store';

/**
 * Deletes the plant and its journal in one transaction. Its tombstone hides its schedules,
 * memberships and care events, so they apply again if another device's later edit restores it.
 */
export function deletePlant(plantId: string) {
  return commitEdits(async (_state, { database }) => {
    const entryIds = await readJournalEntryIds(database, plantId);
    return [
      deleteRecord('plant', plantId),
      ...entryIds.map(id => deleteRecord('journalEntry', id)),
    ];
  });
}
