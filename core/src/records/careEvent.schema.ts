import { z } from 'zod';

import { daySchema, timestampSchema } from '../calendar';
import { baseRecordSchema, recordIdSchema } from './base.schema';
import { CARE_TYPES } from './schedule.schema';

export const CARE_ACTIONS = ['done', 'skipped', 'snoozed'] as const;
export type CareAction = (typeof CARE_ACTIONS)[number];

export const careEventSchema = baseRecordSchema.extend({
  plantId: recordIdSchema,
  type: z.enum(CARE_TYPES),
  /** `reassigned` marks the day on which the plant fell back to an already existing schedule. */
  action: z.enum([...CARE_ACTIONS, 'reassigned']),
  occurredOn: daySchema,
  /** Identifies the occurrence: the done or skipped day before it, or null for the first. */
  previousCareOn: daySchema.nullable(),
  createdAt: timestampSchema,
});
export type CareEvent = z.infer<typeof careEventSchema>;
