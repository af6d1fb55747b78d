import {
  type CareAction,
  type CareContext,
  type CareEntry,
  type CareEvent,
  createDeleteCollectionEdits,
  createDeleteScheduleEdits,
  createLogCareEdits,
  createRemoveEventEdits,
  createSaveScheduleEdits,
  createSetDefaultReminderTimeEdits,
  createSetHemisphereEdits,
  createSetScheduleActiveEdits,
  createTaskActionEdits,
  type Hemisphere,
  type RecordEdit,
  type SaveScheduleOptions,
  type ScheduleDraft,
  type TimeOfDay,
} from '@sunsill/core';

import { readSameDayCareEvents } from '../../data/careEvents.repository';
import { type AppThunk, commitEdits, selectToday } from '../../store';
import { selectCareRecords } from './careRecords.selectors';

/** Calls `createEdits` under the write lock. Resolves with the ids of the written records. */
export function commitCareEdits(
  createEdits: (context: CareContext) => RecordEdit[],
): AppThunk<Promise<string[]>> {
  return async dispatch => {
    const writtenRecords = await dispatch(
      commitEdits((state, { clock }) =>
        createEdits({
          records: selectCareRecords(state),
          today: selectToday(state),
          now: clock.getNow(),
        }),
      ),
    );
    return writtenRecords.map(({ record }) => record.id);
  };
}

/** Resolves with the event ids for `undoCareEvents`: none if every occurrence was already closed. */
export function applyTaskAction(occurrenceKeys: string[], action: CareAction) {
  return commitCareEdits(context => createTaskActionEdits(context, occurrenceKeys, action));
}

/** Resolves with the event ids for `undoCareEvents`: none if that day's care was already logged. */
export function logCare(entry: CareEntry) {
  return commitCareEdits(context => createLogCareEdits(context, entry));
}

export function undoCareEvents(eventIds: string[]) {
  return commitCareEdits(({ records }) => createRemoveEventEdits(records.careEvents, eventIds));
}

/** Reads the entry's duplicates from the database, since the store holds only recent events. */
export function removeCareHistoryEntry(entry: CareEvent) {
  return commitEdits(async (_state, { database }) =>
    createRemoveEventEdits(await readSameDayCareEvents(database, entry), [entry.id]),
  );
}

export function saveSchedule(draft: ScheduleDraft, options?: SaveScheduleOptions) {
  return commitCareEdits(context => createSaveScheduleEdits(context, draft, options));
}

export function setScheduleActive(scheduleId: string, active: boolean) {
  return commitCareEdits(context => createSetScheduleActiveEdits(context, scheduleId, active));
}

export function deleteSchedule(scheduleId: string) {
  return commitCareEdits(context => createDeleteScheduleEdits(context, scheduleId));
}

export function deleteCollection(collectionId: string) {
  return commitCareEdits(context => createDeleteCollectionEdits(context, collectionId));
}

export function setHemisphere(hemisphere: Hemisphere) {
  return commitCareEdits(context => createSetHemisphereEdits(context, hemisphere));
}

export function setDefaultReminderTime(timeOfDay: TimeOfDay) {
  return commitCareEdits(context => createSetDefaultReminderTimeEdits(context, timeOfDay));
}
