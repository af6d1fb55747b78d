import { findInheritedWaterSchedule, findSchedule, PROPOSED_WATER_INTERVAL_DAYS } from '../care';
import type { WateringLevel } from '../plant';
import type { Plant, Schedule } from '../records';

interface WaterIntervalInput {
  schedules: readonly Schedule[];
  /** Undefined for a plant that is being added. */
  storedPlant: Pick<Plant, 'id' | 'watering'> | undefined;
  watering: WateringLevel;
  collectionIds: readonly string[];
}

export function findOwnWaterSchedule(schedules: readonly Schedule[], plantId: string) {
  return findSchedule(schedules, { type: 'water', scopeKind: 'plant', scopeId: plantId });
}

/**
 * Returns the base interval of the plant's own water schedule unless the user enters one, or null
 * if the plant gets no such schedule. A stored interval follows `watering` while it is still the
 * proposed one.
 */
export function getDefaultWaterInterval(input: WaterIntervalInput): number | null {
  const { schedules, storedPlant, watering, collectionIds } = input;
  const proposedDays = PROPOSED_WATER_INTERVAL_DAYS[watering];
  if (!storedPlant) {
    return findInheritedWaterSchedule(schedules, collectionIds) ? null : proposedDays;
  }

  const schedule = findOwnWaterSchedule(schedules, storedPlant.id);
  if (!schedule?.active) return null;
  const isProposed =
    schedule.baseIntervalDays === PROPOSED_WATER_INTERVAL_DAYS[storedPlant.watering];
  return isProposed ? proposedDays : schedule.baseIntervalDays;
}
