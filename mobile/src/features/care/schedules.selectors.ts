import { createSelector } from '@reduxjs/toolkit';
import {
  CARE_TYPES,
  createCoverageLookup,
  getScheduleOverrides,
  listScheduleUsages,
  type Schedule,
  type ScheduleDraft,
} from '@sunsill/core';

import { type RootState, selectPlants, selectRecord } from '../../store';
import { selectCoverageRecords } from './careRecords.selectors';

export interface CoveringSchedule {
  schedule: Schedule;
  isGoverning: boolean;
}

const selectCoverageLookup = createSelector([selectCoverageRecords], createCoverageLookup);

export const selectScheduleUsages = createSelector([selectCoverageRecords], listScheduleUsages);

/** The schedules that cover a plant, ordered by care type and then by precedence. */
export const selectCoveringSchedules = createSelector(
  [
    selectCoverageLookup,
    (state: RootState, plantId: string) => selectRecord(state, 'plant', plantId),
  ],
  (listCoverages, plant): CoveringSchedule[] => {
    if (!plant) return [];
    return CARE_TYPES.flatMap(type =>
      listCoverages(plant, type).map(({ schedule }, rank) => ({
        schedule,
        isGoverning: rank === 0,
      })),
    );
  },
);

/** Memoized on the identity of `draft`. */
export const selectScheduleOverrides = createSelector(
  [selectCoverageRecords, (_state: RootState, draft: ScheduleDraft) => draft],
  getScheduleOverrides,
);

/** The plants that no water schedule covers. A paused schedule still covers its plants. */
export const selectPlantsWithoutWatering = createSelector(
  [selectCoverageLookup, selectPlants],
  (listCoverages, plants) => plants.filter(plant => listCoverages(plant, 'water').length === 0),
);
