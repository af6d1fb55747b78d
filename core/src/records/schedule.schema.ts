import { z } from 'zod';

import { daySchema, timeOfDaySchema } from '../calendar';
import { baseRecordSchema, recordIdSchema } from './base.schema';

export const CARE_TYPES = ['water', 'feed', 'rotate'] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const SCOPE_KINDS = ['plant', 'collection', 'all'] as const;

export const MIN_INTERVAL_DAYS = 1;
export const MAX_INTERVAL_DAYS = 90;

export const scheduleSchema = baseRecordSchema.extend({
  type: z.enum(CARE_TYPES),
  scopeKind: z.enum(SCOPE_KINDS),
  scopeId: recordIdSchema.nullable(),
  baseIntervalDays: z.int().min(MIN_INTERVAL_DAYS).max(MAX_INTERVAL_DAYS),
  timeOfDay: timeOfDaySchema,
  seasonal: z.boolean(),
  active: z.boolean(),
  /** The day on which the schedule was created or last resumed. */
  activatedOn: daySchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;
