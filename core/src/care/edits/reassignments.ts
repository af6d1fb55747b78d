import { CARE_TYPES, type RecordEdit } from '../../records';
import { type CareContext, isLive, previewEdits } from '../careRecords';
import { createCoverageLookup } from '../coverage';
import { putCareEvent } from './careEventEdits';

/**
 * Appends a `reassigned` event for each plant that `edits` move to a schedule that already covered
 * it. Without the event, the plant could be overdue for days on which another schedule governed it.
 */
export function appendReassignments(
  { records, today, now }: CareContext,
  edits: RecordEdit[],
): RecordEdit[] {
  const listCoveragesBefore = createCoverageLookup(records);
  const listCoveragesAfter = createCoverageLookup({
    plants: records.plants,
    collections: previewEdits('collection', records.collections, edits, now),
    memberships: previewEdits('membership', records.memberships, edits, now),
    schedules: previewEdits('schedule', records.schedules, edits, now),
  });

  const reassignments = records.plants.filter(isLive).flatMap(plant =>
    CARE_TYPES.filter(type => {
      const before = listCoveragesBefore(plant, type)[0];
      const after = listCoveragesAfter(plant, type)[0];
      return after && after.schedule.id !== before?.schedule.id && after.coveredOn < today;
    }).map(type =>
      putCareEvent({
        plantId: plant.id,
        type,
        action: 'reassigned',
        occurredOn: today,
        previousCareOn: null,
        createdAt: now,
      }),
    ),
  );
  return [...edits, ...reassignments];
}
