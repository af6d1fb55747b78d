import type { WateringLevel } from '../plant';
import { getScheduleId, type Schedule, type ScheduleTarget } from '../records';
import { isLive } from './careRecords';
import { comparePrecedence, type CoverageRecords, createCoverageLookup } from './coverage';

/** The fields of a schedule that the user enters. */
export type ScheduleDraft = ScheduleTarget &
  Pick<Schedule, 'baseIntervalDays' | 'timeOfDay' | 'seasonal'>;

export interface ScheduleOverrides {
  /** Plants in the draft's scope that have a plant-scoped schedule of its type. */
  plantCount: number;
  /** Those plant-scoped schedules whose deletion would make the draft govern the plant. */
  replaceableScheduleIds: string[];
}

/** The base interval to propose for a new plant that no water schedule covers. */
export const PROPOSED_WATER_INTERVAL_DAYS: Record<WateringLevel, number> = {
  low: 14,
  medium: 7,
  high: 4,
};

export function findSchedule(
  schedules: readonly Schedule[],
  { type, scopeId }: ScheduleTarget,
): Schedule | undefined {
  return schedules.find(
    schedule => isLive(schedule) && schedule.type === type && schedule.scopeId === scopeId,
  );
}

export function getScheduleOverrides(
  records: CoverageRecords,
  draft: ScheduleDraft,
): ScheduleOverrides {
  const overrides: ScheduleOverrides = { plantCount: 0, replaceableScheduleIds: [] };
  const candidate = { ...draft, id: getScheduleId(draft), active: true };
  const listCoverages = createCoverageLookup(records);
  const memberIds = new Set(
    records.memberships
      .filter(membership => isLive(membership) && membership.collectionId === draft.scopeId)
      .map(({ plantId }) => plantId),
  );

  for (const plant of records.plants.filter(isLive)) {
    if (draft.scopeKind !== 'all' && !memberIds.has(plant.id)) continue;
    const [governing, fallback] = listCoverages(plant, draft.type)
      .map(({ schedule }) => schedule)
      .filter(({ scopeId }) => scopeId !== draft.scopeId);
    if (governing?.scopeKind !== 'plant') continue;

    overrides.plantCount += 1;
    if (!fallback || comparePrecedence(candidate, fallback) < 0) {
      overrides.replaceableScheduleIds.push(governing.id);
    }
  }
  return overrides;
}

/** Returns the schedule that would water a new plant in `collectionIds`. A paused one would not. */
export function findInheritedWaterSchedule(
  schedules: readonly Schedule[],
  collectionIds: readonly string[],
): Schedule | null {
  const [governing] = schedules
    .filter(schedule => isLive(schedule) && schedule.type === 'water')
    .filter(({ scopeId }) => scopeId === null || collectionIds.includes(scopeId))
    .sort(comparePrecedence);
  return governing?.active ? governing : null;
}
