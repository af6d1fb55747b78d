import type { Day } from '../../calendar';
import type { RecordEdit } from '../../records';
import type { CareContext } from '../careRecords';
import { createLogCareEdits } from './careEventEdits';
import { createSetPlantCollectionsEdits } from './collectionEdits';
import { createSaveScheduleEdits } from './scheduleEdits';

export interface NewPlantCare {
  plantId: string;
  collectionIds: readonly string[];
  /** The base interval of a plant-scoped water schedule, or null to inherit a broader one. */
  waterIntervalDays: number | null;
  lastWateredOn: Day | null;
}

/** Returns the edits to commit together with a new plant's record. */
export function createNewPlantCareEdits(
  context: CareContext,
  { plantId, collectionIds, waterIntervalDays, lastWateredOn }: NewPlantCare,
): RecordEdit[] {
  const edits = createSetPlantCollectionsEdits(context, plantId, collectionIds);
  if (waterIntervalDays !== null) {
    edits.push(
      ...createSaveScheduleEdits(context, {
        type: 'water',
        scopeKind: 'plant',
        scopeId: plantId,
        baseIntervalDays: waterIntervalDays,
        timeOfDay: context.records.preferences.defaultReminderTime,
        seasonal: true,
      }),
    );
  }
  if (lastWateredOn !== null) {
    edits.push(
      ...createLogCareEdits(context, { plantId, type: 'water', occurredOn: lastWateredOn }),
    );
  }
  return edits;
}
