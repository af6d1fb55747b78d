import { v5 as createNameBasedUuid, NIL as NIL_UUID } from 'uuid';
import { z } from 'zod';

import { daySchema, timeOfDaySchema } from '../calendar';
import { baseRecordSchema, recordIdSchema } from './base.schema';

export const CARE_TYPES = ['water', 'feed', 'rotate'] as const;
export type CareType = (typeof CARE_TYPES)[number];

export const SCOPE_KINDS = ['plant', 'collection', 'all'] as const;
export type ScopeKind = (typeof SCOPE_KINDS)[number];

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
  /** The day it was created, resumed or given new intervals. None of its tasks is due earlier. */
  effectiveOn: daySchema,
});
export type Schedule = z.infer<typeof scheduleSchema>;

export type ScheduleTarget = Pick<Schedule, 'type' | 'scopeKind' | 'scopeId'>;

/** Derives the id from the target, so two devices that schedule one target write one record. */
export function getScheduleId({ type, scopeKind, scopeId }: ScheduleTarget): string {
  return createNameBasedUuid(`${scopeKind}:${type}`, scopeId ?? NIL_UUID);
}
