import { zodResolver } from '@hookform/resolvers/zod';
import { CARE_TYPES, findSchedule, type Schedule, type ScheduleTarget } from '@sunsill/core';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import type { RootRoutes } from '../../../shared/navigation';
import { selectPreferences, selectRecord, selectSchedules, useAppSelector } from '../../../store';
import {
  createTargetValues,
  createTimingValues,
  getTarget,
  scheduleFormSchema,
} from '../scheduleForm.schema';

const TIMING_FIELDS = ['baseIntervalDays', 'timeOfDay', 'seasonal'] as const;

/** Defaults to all plants, and to the first care type that the scope has no schedule for. */
function completeTarget(
  schedules: Schedule[],
  { type, scopeKind = 'all', scopeId = null }: Partial<ScheduleTarget> = {},
): ScheduleTarget {
  const unscheduledType = CARE_TYPES.find(
    candidate => !findSchedule(schedules, { type: candidate, scopeKind, scopeId }),
  );
  return { type: type ?? unscheduledType ?? 'water', scopeKind, scopeId };
}

/** `existingSchedule` is another schedule with the form's target, which saving would overwrite. */
export function useScheduleForm({ scheduleId, target: routeTarget }: RootRoutes['ScheduleForm']) {
  const editedSchedule = useAppSelector(state => selectRecord(state, 'schedule', scheduleId));
  const schedules = useAppSelector(selectSchedules);
  const { defaultReminderTime } = useAppSelector(selectPreferences);

  const initialTarget = editedSchedule ?? completeTarget(schedules, routeTarget);
  const initialSchedule = findSchedule(schedules, initialTarget);
  const form = useForm({
    resolver: zodResolver(scheduleFormSchema),
    mode: 'onTouched',
    defaultValues: {
      ...createTargetValues(initialTarget),
      ...createTimingValues(initialSchedule, initialTarget.type, defaultReminderTime),
    },
  });
  const { control, getFieldState, resetField, setValue } = form;

  const [type, scopeKind, scopeIds] = useWatch({
    control,
    name: ['type', 'scopeKind', 'scopeIds'],
  });
  const target = getTarget({ type, scopeKind, scopeIds });
  const targetSchedule = target && findSchedule(schedules, target);

  // `ScopePickerScreen` returns its selection by replacing the route's target.
  useEffect(() => {
    if (!routeTarget?.scopeKind || !routeTarget.scopeId) return;
    const options = { shouldDirty: true, shouldValidate: true };
    setValue(`scopeIds.${routeTarget.scopeKind}`, routeTarget.scopeId, options);
  }, [routeTarget, setValue]);

  // In a new schedule, the fields that the user has left alone follow the selected target.
  useEffect(() => {
    if (scheduleId) return;
    const values = createTimingValues(targetSchedule, type, defaultReminderTime);
    for (const name of TIMING_FIELDS) {
      const { isDirty, isTouched } = getFieldState(name);
      if (!isDirty && !isTouched) resetField(name, { defaultValue: values[name] });
    }
  }, [defaultReminderTime, getFieldState, resetField, scheduleId, targetSchedule, type]);

  const existingSchedule = targetSchedule === editedSchedule ? undefined : targetSchedule;
  return { form, editedSchedule, existingSchedule };
}
