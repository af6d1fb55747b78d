import { createSelector } from '@reduxjs/toolkit';
import {
  CARE_TYPES,
  groupBy,
  type ScheduleTarget,
  type ScheduleUsage,
  type ScopeKind,
} from '@sunsill/core';

import { i18n } from '../../i18n';
import { type RootState, selectCollections, selectPlantsByName, selectRecord } from '../../store';
import { selectScheduleUsages } from '../care';

/** A `ScopeKind` is the heading of the schedules that follow it. */
export type ScheduleRow = ScopeKind | ScheduleUsage;

function compareCareTypes({ schedule: left }: ScheduleUsage, { schedule: right }: ScheduleUsage) {
  return CARE_TYPES.indexOf(left.type) - CARE_TYPES.indexOf(right.type);
}

/** Widest scope first; collections in their own order, plants by name. */
export const selectScheduleRows = createSelector(
  [selectScheduleUsages, selectCollections, selectPlantsByName],
  (usages, collections, plants) => {
    const sortedUsages = [...usages].sort(compareCareTypes);
    const usagesByScopeId = groupBy(sortedUsages, ({ schedule }) => schedule.scopeId);

    function listSectionRows(scopeKind: ScopeKind, scopes: { id: string | null }[]): ScheduleRow[] {
      const sectionUsages = scopes.flatMap(scope => usagesByScopeId.get(scope.id) ?? []);
      return sectionUsages.length > 0 ? [scopeKind, ...sectionUsages] : [];
    }

    return [
      ...listSectionRows('all', [{ id: null }]),
      ...listSectionRows('collection', collections),
      ...listSectionRows('plant', plants),
    ];
  },
);

/** Returns undefined if the plant or collection is not chosen yet, or is deleted. */
export function selectScopeName(
  state: RootState,
  { scopeKind, scopeId }: Omit<ScheduleTarget, 'type'>,
): string | undefined {
  if (scopeKind === 'plant') return selectRecord(state, 'plant', scopeId)?.nickname;
  if (scopeKind === 'collection') return selectRecord(state, 'collection', scopeId)?.name;
  return i18n.t('schedules:allPlants');
}
