import {
  type CareType,
  type Schedule,
  type ScheduleDraft,
  scheduleSchema,
  type ScheduleTarget,
  type TimeOfDay,
} from '@sunsill/core';
import { z } from 'zod';

import { i18n } from '../../i18n';
import { intervalTextSchema } from './intervalText.schema';

const DEFAULT_INTERVAL_DAYS: Record<CareType, number> = { water: 7, feed: 21, rotate: 14 };

const scopeIdSchema = scheduleSchema.shape.scopeId;

const fieldsSchema = scheduleSchema
  .pick({ type: true, scopeKind: true, timeOfDay: true, seasonal: true })
  .extend({
    /** One id per scope kind, so that switching the kind and back keeps the selection. */
    scopeIds: z.object({ plant: scopeIdSchema, collection: scopeIdSchema, all: z.null() }),
    baseIntervalDays: intervalTextSchema,
  });

export type ScheduleFormValues = z.input<typeof fieldsSchema>;
export type TargetValues = Pick<ScheduleFormValues, 'type' | 'scopeKind' | 'scopeIds'>;
type TimingValues = Omit<ScheduleFormValues, keyof TargetValues>;

export function getTarget({ type, scopeKind, scopeIds }: TargetValues): ScheduleTarget {
  return { type, scopeKind, scopeId: scopeIds[scopeKind] };
}

export function createTargetValues({ type, scopeKind, scopeId }: ScheduleTarget): TargetValues {
  const scopeIds = { plant: null, collection: null, all: null, [scopeKind]: scopeId };
  return { type, scopeKind, scopeIds };
}

/** Returns the values of `schedule`, or the defaults for a new schedule of `type`. */
export function createTimingValues(
  schedule: Schedule | undefined,
  type: CareType,
  defaultReminderTime: TimeOfDay,
): TimingValues {
  return {
    baseIntervalDays: String(schedule?.baseIntervalDays ?? DEFAULT_INTERVAL_DAYS[type]),
    timeOfDay: schedule?.timeOfDay ?? defaultReminderTime,
    seasonal: schedule?.seasonal ?? true,
  };
}

export const scheduleFormSchema = fieldsSchema.transform((values, context): ScheduleDraft => {
  const { scopeIds, ...fields } = values;
  const { scopeKind, scopeId } = getTarget(values);
  if (scopeKind !== 'all' && scopeId === null) {
    const message = i18n.t(`schedules:picker.${scopeKind}.required`);
    context.addIssue({ code: 'custom', path: ['scopeIds', scopeKind], message });
  }
  return { ...fields, scopeId };
});
