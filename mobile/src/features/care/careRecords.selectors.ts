import { createSelector } from '@reduxjs/toolkit';
import type { CareRecords, Hemisphere } from '@sunsill/core';

import {
  type RootState,
  selectCollections,
  selectMemberships,
  selectPlants,
  selectPreferences,
  selectSchedules,
} from '../../store';

/** The records that determine which schedule governs a plant. Logging care leaves them unchanged. */
export const selectCoverageRecords = createSelector(
  [selectPlants, selectCollections, selectMemberships, selectSchedules],
  (plants, collections, memberships, schedules) => ({
    plants,
    collections,
    memberships,
    schedules,
  }),
);

export const selectCareRecords = createSelector(
  [selectCoverageRecords, selectPreferences, (state: RootState) => state.records.recentCareEvents],
  (coverageRecords, preferences, eventsByPlantId): CareRecords => ({
    ...coverageRecords,
    preferences,
    careEvents: Object.values(eventsByPlantId).flat(),
  }),
);

export function selectHemisphere(state: RootState): Hemisphere {
  return selectPreferences(state).hemisphere;
}
