import {
  type CareContext,
  createNewPlantCareEdits,
  createSaveScheduleEdits,
  createSetPlantCollectionsEdits,
  findOwnWaterSchedule,
  getDefaultWaterInterval,
  getPlantChanges,
  putRecord,
  type RecordEdit,
  updateRecord,
} from '@sunsill/core';

import type { AppThunk } from '../../store';
import { commitCareEdits } from '../care';
import { requestCutout } from '../cutouts';
import type { PlantFormValues, PlantSubmission } from './plantForm.schema';

function createAddEdits(context: CareContext, plantId: string, submission: PlantSubmission) {
  const { plant, collectionIds, lastWateredOn } = submission;
  const waterIntervalDays =
    submission.waterIntervalDays ??
    getDefaultWaterInterval({
      schedules: context.records.schedules,
      storedPlant: undefined,
      watering: plant.watering,
      collectionIds,
    });
  return [
    putRecord('plant', plantId, {
      ...plant,
      cutoutFileName: null,
      addedOn: context.today,
      createdAt: context.now,
    }),
    ...createNewPlantCareEdits(context, {
      plantId,
      collectionIds,
      waterIntervalDays,
      lastWateredOn,
    }),
  ];
}

function createWaterIntervalEdits(
  context: CareContext,
  plantId: string,
  baseIntervalDays: number | null,
): RecordEdit[] {
  const schedule = findOwnWaterSchedule(context.records.schedules, plantId);
  if (baseIntervalDays === null || baseIntervalDays === schedule?.baseIntervalDays) return [];
  return createSaveScheduleEdits(context, {
    type: 'water',
    scopeKind: 'plant',
    scopeId: plantId,
    baseIntervalDays,
    timeOfDay: schedule?.timeOfDay ?? context.records.preferences.defaultReminderTime,
    seasonal: schedule?.seasonal ?? true,
  });
}

/** Applies the user's additions and removals to the memberships as they are stored now. */
function createCollectionEdits(
  context: CareContext,
  plantId: string,
  initialIds: string[],
  editedIds: string[],
): RecordEdit[] {
  const addedIds = editedIds.filter(id => !initialIds.includes(id));
  const removedIds = initialIds.filter(id => !editedIds.includes(id));
  const retainedIds = context.records.memberships
    .filter(membership => membership.plantId === plantId)
    .map(({ collectionId }) => collectionId)
    .filter(id => !removedIds.includes(id));
  return createSetPlantCollectionsEdits(context, plantId, [...retainedIds, ...addedIds]);
}

function createUpdateEdits(
  context: CareContext,
  plantId: string,
  initialValues: PlantFormValues,
  { plant, collectionIds, waterIntervalDays }: PlantSubmission,
): RecordEdit[] {
  const { plants, schedules } = context.records;
  const storedPlant = plants.find(({ id }) => id === plantId);
  // Deleted by a sync. The form closes to Plant Detail, which reports the deletion.
  if (!storedPlant) return [];

  const changes = getPlantChanges(initialValues.plant, plant, storedPlant);
  const watering = changes.watering ?? storedPlant.watering;
  const intervalDays =
    waterIntervalDays ??
    getDefaultWaterInterval({ schedules, storedPlant, watering, collectionIds });
  return [
    ...(Object.keys(changes).length > 0 ? [updateRecord('plant', plantId, changes)] : []),
    ...createCollectionEdits(context, plantId, initialValues.collectionIds, collectionIds),
    ...createWaterIntervalEdits(context, plantId, intervalDays),
  ];
}

/** Commits the plant with its memberships, water schedule and last watering. */
export function addPlant(plantId: string, submission: PlantSubmission): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(commitCareEdits(context => createAddEdits(context, plantId, submission)));
    void dispatch(requestCutout(plantId));
  };
}

/** Commits only the differences between `initialValues` and `submission`. */
export function updatePlant(
  plantId: string,
  initialValues: PlantFormValues,
  submission: PlantSubmission,
): AppThunk<Promise<void>> {
  return async dispatch => {
    await dispatch(
      commitCareEdits(context => createUpdateEdits(context, plantId, initialValues, submission)),
    );
    const hasNewDisplay =
      submission.plant.displayMode !== initialValues.plant.displayMode ||
      submission.plant.photoFileName !== initialValues.plant.photoFileName;
    if (hasNewDisplay) void dispatch(requestCutout(plantId));
  };
}
