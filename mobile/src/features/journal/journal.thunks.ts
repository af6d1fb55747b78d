import { deleteRecord, putRecord, updateRecord } from '@sunsill/core';

import { readLatestCreatedAt } from '../../data/journal.repository';
import { commitEdits, type RootState, selectRecord, selectToday } from '../../store';
import { createJournalDraftSchema, type JournalDraft } from './journalDraft.schema';

function parseDraft(state: RootState, draft: JournalDraft) {
  const fields = createJournalDraftSchema(selectToday(state)).parse(draft);
  return { ...fields, note: fields.note === '' ? null : fields.note };
}

export function addJournalEntry(plantId: string, draft: JournalDraft) {
  return commitEdits(async (state, { clock, createId, database }) => {
    if (!selectRecord(state, 'plant', plantId)) throw new Error(`Plant ${plantId} does not exist`);
    // `createdAt` orders a day's entries, so it must increase even if the clock was set back.
    const createdAt = Math.max(clock.getNow(), (await readLatestCreatedAt(database, plantId)) + 1);
    const fields = { ...parseDraft(state, draft), plantId, createdAt };
    return [putRecord('journalEntry', createId(), fields)];
  });
}

export function updateJournalEntry(entryId: string, draft: JournalDraft) {
  return commitEdits(state => [updateRecord('journalEntry', entryId, parseDraft(state, draft))]);
}

export function deleteJournalEntry(entryId: string) {
  return commitEdits([deleteRecord('journalEntry', entryId)]);
}
