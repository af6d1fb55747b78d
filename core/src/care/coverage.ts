import { type Day, getLatestDay } from '../calendar';
import { CARE_TYPES, type CareType, type Plant, type Schedule, SCOPE_KINDS } from '../records';
import { type CareRecords, isLive } from './careRecords';
import { groupBy } from './groupBy';

export interface Coverage {
  schedule: Schedule;
  /** The first day on which `schedule`, with its current intervals, applied to the plant. */
  coveredOn: Day;
}

export interface ScheduleUsage {
  schedule: Schedule;
  governedCount: number;
  /** Plants in the schedule's scope that another schedule governs. */
  overriddenCount: number;
}

export type CoverageRecords = Omit<CareRecords, 'careEvents' | 'preferences'>;

/** Lists the schedules of `type` that cover `plant` by precedence. The first one governs. */
type CoverageLookup = (plant: Plant, type: CareType) => Coverage[];

type RankedSchedule = Pick<Schedule, 'id' | 'scopeKind' | 'active' | 'baseIntervalDays'>;

/** Orders by narrowest scope, then active first, then shortest base interval, then lowest id. */
export function comparePrecedence(left: RankedSchedule, right: RankedSchedule): number {
  return (
    SCOPE_KINDS.indexOf(left.scopeKind) - SCOPE_KINDS.indexOf(right.scopeKind) ||
    Number(right.active) - Number(left.active) ||
    left.baseIntervalDays - right.baseIntervalDays ||
    (left.id < right.id ? -1 : 1)
  );
}

/** Indexes `records` once, so that a lookup does not depend on the number of plants. */
export function createCoverageLookup(records: CoverageRecords): CoverageLookup {
  const collectionIds = new Set(records.collections.filter(isLive).map(({ id }) => id));
  const memberships = records.memberships.filter(
    membership => isLive(membership) && collectionIds.has(membership.collectionId),
  );
  const membershipsByPlantId = groupBy(memberships, ({ plantId }) => plantId);
  const schedulesByScopeId = groupBy(records.schedules.filter(isLive), ({ scopeId }) => scopeId);

  return (plant, type) => {
    const coverages: Coverage[] = [];
    const addScope = (scopeId: string | null, joinedOn: Day | null) => {
      for (const schedule of schedulesByScopeId.get(scopeId) ?? []) {
        if (schedule.type !== type) continue;
        const coveredOn = getLatestDay(plant.addedOn, schedule.effectiveOn, joinedOn);
        coverages.push({ schedule, coveredOn });
      }
    };
    addScope(plant.id, null);
    for (const { collectionId, joinedOn } of membershipsByPlantId.get(plant.id) ?? []) {
      addScope(collectionId, joinedOn);
    }
    addScope(null, null);
    return coverages.sort((left, right) => comparePrecedence(left.schedule, right.schedule));
  };
}

/** Omits a schedule whose plant or collection is deleted or has not been synced yet. */
export function listScheduleUsages(records: CoverageRecords): ScheduleUsage[] {
  const plants = records.plants.filter(isLive);
  const scopeIds = new Set([...plants, ...records.collections.filter(isLive)].map(({ id }) => id));
  const listCoverages = createCoverageLookup(records);
  const rankedIds = plants.flatMap(plant =>
    CARE_TYPES.flatMap(type =>
      listCoverages(plant, type).map(({ schedule }, rank) => ({ scheduleId: schedule.id, rank })),
    ),
  );
  const ranksByScheduleId = groupBy(rankedIds, ({ scheduleId }) => scheduleId);

  return records.schedules
    .filter(isLive)
    .filter(({ scopeId }) => scopeId === null || scopeIds.has(scopeId))
    .map(schedule => {
      const ranks = ranksByScheduleId.get(schedule.id) ?? [];
      const governedCount = ranks.filter(({ rank }) => rank === 0).length;
      return { schedule, governedCount, overriddenCount: ranks.length - governedCount };
    });
}
