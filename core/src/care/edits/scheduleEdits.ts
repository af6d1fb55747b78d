import {
  deleteRecord,
  getScheduleId,
  putRecord,
  type RecordEdit,
  type Schedule,
  updateRecord,
} from '../../records';
import { type CareContext, isLive } from '../careRecords';
import { dependsOnSeason } from '../intervals';
import { findSchedule, getScheduleOverrides, type ScheduleDraft } from '../scheduleDrafts';
import { appendReassignments } from './reassignments';

export interface SaveScheduleOptions {
  /** The schedule that the form was opened on. It is deleted if the draft has another target. */
  editedScheduleId?: string;
  /** Deletes the plant-scoped schedules that keep the draft from governing its plants. */
  shouldMovePlants?: boolean;
}

function hasSameIntervals(schedule: Schedule, draft: ScheduleDraft): boolean {
  return (
    schedule.baseIntervalDays === draft.baseIntervalDays &&
    dependsOnSeason(schedule) === dependsOnSeason(draft)
  );
}

/** Creates the schedule for the draft's target, or updates the one that the target already has. */
export function createSaveScheduleEdits(
  context: CareContext,
  draft: ScheduleDraft,
  { editedScheduleId, shouldMovePlants = false }: SaveScheduleOptions = {},
): RecordEdit[] {
  const { records, today } = context;
  const existing = findSchedule(records.schedules, draft);
  const edited = records.schedules.filter(isLive).find(({ id }) => id === editedScheduleId);
  const active = existing?.active || (edited?.active ?? true);
  const keepsDueDays = existing?.active === active && hasSameIntervals(existing, draft);
  const effectiveOn = keepsDueDays ? existing.effectiveOn : today;

  const deletedIds = [
    ...(edited && edited !== existing ? [edited.id] : []),
    ...(shouldMovePlants ? getScheduleOverrides(records, draft).replaceableScheduleIds : []),
  ];
  return appendReassignments(context, [
    putRecord('schedule', existing?.id ?? getScheduleId(draft), { ...draft, active, effectiveOn }),
    ...[...new Set(deletedIds)].map(id => deleteRecord('schedule', id)),
  ]);
}

/** Pauses or resumes a schedule. */
export function createSetScheduleActiveEdits(
  context: CareContext,
  scheduleId: string,
  active: boolean,
): RecordEdit[] {
  const schedule = context.records.schedules.find(({ id }) => id === scheduleId);
  if (schedule?.active === active) return [];
  return appendReassignments(context, [
    updateRecord('schedule', scheduleId, { active, effectiveOn: context.today }),
  ]);
}

export function createDeleteScheduleEdits(context: CareContext, scheduleId: string): RecordEdit[] {
  return appendReassignments(context, [deleteRecord('schedule', scheduleId)]);
}
