import { z } from 'zod';

import { timestampSchema } from '../calendar';

export const recordIdSchema = z.uuid().lowercase();

/** `<uuid>.jpg` or `<uuid>.png`, relative to the media directory on the device and on the server. */
export const mediaFileNameSchema = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|png)$/);

export const baseRecordSchema = z.object({
  id: recordIdSchema,
  updatedAt: timestampSchema,
  /** Non-null marks a tombstone. */
  deletedAt: timestampSchema.nullable(),
});
export type BaseRecord = z.infer<typeof baseRecordSchema>;
