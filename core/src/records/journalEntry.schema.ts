import { z } from 'zod';

import { daySchema, timestampSchema } from '../calendar';
import { createTextSchema } from '../text';
import { baseRecordSchema, mediaFileNameSchema, recordIdSchema } from './base.schema';

export const JOURNAL_KINDS = ['new_leaf', 'flower', 'moved', 'repotted', 'rooted', 'note'] as const;
export type JournalKind = (typeof JOURNAL_KINDS)[number];

export const JOURNAL_NOTE_MAX_LENGTH = 1000;

export const journalEntrySchema = baseRecordSchema.extend({
  plantId: recordIdSchema,
  kind: z.enum(JOURNAL_KINDS),
  occurredOn: daySchema,
  note: createTextSchema(JOURNAL_NOTE_MAX_LENGTH).nullable(),
  photoFileName: mediaFileNameSchema.nullable(),
  createdAt: timestampSchema,
});
export type JournalEntry = z.infer<typeof journalEntrySchema>;
