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

const targetSchema = scheduleSchema.pick({ type: true, scopeKind: true }).extend({
  /** One id per scope kind, so that switching the kind and back keeps the selection. */
  scopeIds: z.object({ plant: scopeIdSchema, collection: scopeIdSchema, all: z.null() }),
});

const timingSchema = scheduleSchema
  .pick({ timeOfDay: true, seasonal: true })
  .extend({ baseIntervalDays: intervalTextSchema });

type TargetValues = z.input<typeof targetSchema>;
type TimingValues = z.input<typeof timingSchema>;
export type ScheduleFormValues = TargetValues & TimingValues;

/** Returns undefined until the plant or collection is chosen. */
export function getTarget({ type, scopeKind, scopeIds }: TargetValues): ScheduleTarget | undefined {
  const scopeId = scopeIds[scopeKind];
  return scopeKind === 'all' || scopeId !== null ? { type, scopeKind, scopeId } : undefined;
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

function requireScope({ scopeKind, scopeIds }: TargetValues, context: z.RefinementCtx) {
  if (scopeKind === 'all' || scopeIds[scopeKind] !== null) return;
  const message = i18n.t(`schedules:picker.${scopeKind}.required`);
  context.addIssue({ code: 'custom', path: ['scopeIds', scopeKind], message });
}

/** An intersection validates both sides, so an invalid interval does not hide a missing scope. */
export const scheduleFormSchema = z
  .intersection(targetSchema.superRefine(requireScope), timingSchema)
  .transform(({ scopeIds, ...fields }): ScheduleDraft => ({
    ...fields,
    scopeId: scopeIds[fields.scopeKind],
  }));
