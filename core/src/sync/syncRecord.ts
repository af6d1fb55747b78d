import { z } from 'zod';

import { describeFirstIssue } from '../api';
import { RECORD_KINDS, RECORD_SCHEMAS, type TaggedRecord } from '../records';
import type { RejectedRecord } from './sync.schema';

const taggedValueSchema = z.object({ kind: z.enum(RECORD_KINDS), record: z.unknown() });

const labelSchema = z.string().max(64).nullable().catch(null);
const recordLabelsSchema = z
  .object({ kind: labelSchema, record: z.object({ id: labelSchema }).catch({ id: null }) })
  .catch({ kind: null, record: { id: null } });

type SyncRecordResult =
  { isValid: true; taggedRecord: TaggedRecord } | { isValid: false; rejection: RejectedRecord };

function rejectRecord(value: unknown, error: z.ZodError): SyncRecordResult {
  const { kind, record } = recordLabelsSchema.parse(value);
  return { isValid: false, rejection: { kind, id: record.id, message: describeFirstIssue(error) } };
}

/** Validates and normalizes one element of `records`, in a request or in a response. */
export function parseSyncRecord(value: unknown): SyncRecordResult {
  const tagged = taggedValueSchema.safeParse(value);
  if (!tagged.success) return rejectRecord(value, tagged.error);

  const { kind } = tagged.data;
  const record = RECORD_SCHEMAS[kind].safeParse(tagged.data.record);
  if (!record.success) return rejectRecord(value, record.error);
  return { isValid: true, taggedRecord: { kind, record: record.data } as TaggedRecord };
}
