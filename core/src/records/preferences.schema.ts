import { z } from 'zod';

import { daySchema, HEMISPHERES, timeOfDaySchema } from '../calendar';
import { baseRecordSchema } from './base.schema';

/** Preferences are a singleton record with the same id on every device. */
export const PREFERENCES_ID = '00000000-0000-4000-8000-000000000001';

export const preferencesSchema = baseRecordSchema.extend({
  hemisphere: z.enum(HEMISPHERES),
  /** No task whose interval depends on the season is due before this day. */
  hemisphereChangedOn: daySchema.nullable(),
  defaultReminderTime: timeOfDaySchema,
});
export type Preferences = z.infer<typeof preferencesSchema>;

export const DEFAULT_PREFERENCES: Preferences = {
  id: PREFERENCES_ID,
  hemisphere: 'north',
  hemisphereChangedOn: null,
  defaultReminderTime: '09:00',
  updatedAt: 0,
  deletedAt: null,
};
