import { MAX_INTERVAL_DAYS, MIN_INTERVAL_DAYS, scheduleSchema } from '@sunsill/core';
import { z } from 'zod';

import { i18n } from '../../i18n';

const LIMITS = { min: MIN_INTERVAL_DAYS, max: MAX_INTERVAL_DAYS };

/** Parses the text of an `IntervalField` into `baseIntervalDays`. Its messages are user-facing. */
export const intervalTextSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .min(1, { error: () => i18n.t('schedules:interval.blank', LIMITS), abort: true })
  .regex(/^-?\d+$/, { error: () => i18n.t('schedules:interval.notInteger') })
  .transform(Number)
  .refine(dayCount => scheduleSchema.shape.baseIntervalDays.safeParse(dayCount).success, {
    error: () => i18n.t('schedules:interval.outOfRange', LIMITS),
  });
