import type { Hemisphere, TimeOfDay } from '../../calendar';
import { PREFERENCES_ID, putRecord, type RecordEdit, updateRecord } from '../../records';
import type { CareContext } from '../careRecords';

export function createSetHemisphereEdits(
  { records: { preferences }, today }: CareContext,
  hemisphere: Hemisphere,
): RecordEdit[] {
  const hemisphereChangedOn =
    hemisphere === preferences.hemisphere ? preferences.hemisphereChangedOn : today;
  return [
    putRecord('preferences', PREFERENCES_ID, { ...preferences, hemisphere, hemisphereChangedOn }),
  ];
}

/** Also moves the schedules that are set to the previous default time. */
export function createSetDefaultReminderTimeEdits(
  { records: { preferences, schedules } }: CareContext,
  defaultReminderTime: TimeOfDay,
): RecordEdit[] {
  if (defaultReminderTime === preferences.defaultReminderTime) return [];
  return [
    putRecord('preferences', PREFERENCES_ID, { ...preferences, defaultReminderTime }),
    ...schedules
      .filter(({ timeOfDay }) => timeOfDay === preferences.defaultReminderTime)
      .map(({ id }) => updateRecord('schedule', id, { timeOfDay: defaultReminderTime })),
  ];
}
