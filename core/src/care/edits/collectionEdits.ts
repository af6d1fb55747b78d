import { deleteRecord, getMembershipId, putRecord, type RecordEdit } from '../../records';
import { type CareContext, isLive } from '../careRecords';
import { appendReassignments } from './reassignments';

/** Leaves the memberships that the plant already has, and their `joinedOn`, unchanged. */
export function createSetPlantCollectionsEdits(
  context: CareContext,
  plantId: string,
  collectionIds: readonly string[],
): RecordEdit[] {
  const memberships = context.records.memberships.filter(
    membership => isLive(membership) && membership.plantId === plantId,
  );
  const removals = memberships
    .filter(({ collectionId }) => !collectionIds.includes(collectionId))
    .map(({ id }) => deleteRecord('membership', id));
  const additions = collectionIds
    .filter(id => !memberships.some(({ collectionId }) => collectionId === id))
    .map(collectionId =>
      putRecord('membership', getMembershipId(plantId, collectionId), {
        plantId,
        collectionId,
        joinedOn: context.today,
      }),
    );
  return appendReassignments(context, [...removals, ...additions]);
}

/** Deletes the collection with its memberships and schedules. */
export function createDeleteCollectionEdits(
  context: CareContext,
  collectionId: string,
): RecordEdit[] {
  const { memberships, schedules } = context.records;
  return appendReassignments(context, [
    deleteRecord('collection', collectionId),
    ...memberships
      .filter(membership => membership.collectionId === collectionId)
      .map(({ id }) => deleteRecord('membership', id)),
    ...schedules
      .filter(({ scopeId }) => scopeId === collectionId)
      .map(({ id }) => deleteRecord('schedule', id)),
  ]);
}
