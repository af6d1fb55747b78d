import { type Day, journalEntrySchema } from '@sunsill/core';
import { z } from 'zod';

const { kind, occurredOn, note, photoFileName } = journalEntrySchema.shape;

/** The fields of an entry that the user edits. A blank `note` is the empty string. */
export function createJournalDraftSchema(today: Day) {
  return z.object({
    kind,
    occurredOn: occurredOn.refine(day => day <= today, { error: `Expected ${today} or earlier` }),
    note: note.unwrap(),
    photoFileName,
  });
}

export type JournalDraft = z.infer<ReturnType<typeof createJournalDraftSchema>>;
