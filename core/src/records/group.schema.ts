import { z } from 'zod';

import { createNameSchema } from '../text';
import { baseRecordSchema } from './base.schema';

export const GROUP_NAME_MAX_LENGTH = 40;

/** Rooms and collections share one shape: a named, ordered group of plants. */
export const groupSchema = baseRecordSchema.extend({
  name: createNameSchema(GROUP_NAME_MAX_LENGTH),
  sortOrder: z.int32(),
});
export type Group = z.infer<typeof groupSchema>;
export type GroupKind = 'room' | 'collection';
