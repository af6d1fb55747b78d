import { z } from 'zod';

import { timestampSchema } from '../calendar';
import { SYNC_PAGE_MAX_RECORDS } from './syncPage';

/** Increment when a record kind, field or valid value is added: older schemas strip or reject it. */
export const SYNC_VERSION = 1;

/** The `lastSyncAt` of a device that has received nothing from the account. */
export const INITIAL_SYNC_CURSOR = 0;

/** Records are validated one at a time, by `parseSyncRecord`, so an invalid one blocks no other. */
const recordPageSchema = z.array(z.unknown()).max(SYNC_PAGE_MAX_RECORDS);

export const syncRequestSchema = z.object({
  version: z.int(),
  /** The `lastSyncAt` of the last response that the device has stored. */
  lastSyncAt: timestampSchema,
  records: recordPageSchema,
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const rejectedRecordSchema = z.object({
  kind: z.string().nullable(),
  id: z.string().nullable(),
  message: z.string(),
});
export type RejectedRecord = z.infer<typeof rejectedRecordSchema>;

export const syncResponseSchema = z.object({
  /** The cursor for the next request. It is not a time for display. */
  lastSyncAt: timestampSchema,
  hasMore: z.boolean(),
  records: recordPageSchema,
  /** Every record of the request that is not listed here has been merged and committed. */
  rejected: z.array(rejectedRecordSchema),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
