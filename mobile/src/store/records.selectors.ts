import { createSelector } from '@reduxjs/toolkit';
import {
  type BaseRecord,
  DEFAULT_PREFERENCES,
  getNameSortKey,
  type Group,
  type Plant,
  type Preferences,
  PREFERENCES_ID,
  type RecordKind,
  type RecordOf,
} from '@sunsill/core';

import type { CachedKind } from './records.slice';
import type { RootState } from './types';

function listLiveRecords<Item extends BaseRecord>(recordsById: Record<string, Item>): Item[] {
  return Object.values(recordsById).filter(record => record.deletedAt === null);
}

function createLiveRecordsSelector<Kind extends CachedKind>(kind: Kind) {
  const selectRecordsById = (state: RootState) => state.records.byKind[kind];
  return createSelector([selectRecordsById], listLiveRecords<RecordOf<Kind>>) as (
    state: RootState,
  ) => RecordOf<Kind>[];
}

function sortGroups(groups: Group[]): Group[] {
  return [...groups].sort(
    (left, right) => left.sortOrder - right.sortOrder || (left.id < right.id ? -1 : 1),
  );
}

/** Compares precomputed keys, because `localeCompare` is a slow native call on Hermes. */
function sortPlantsByName(plants: Plant[]): Plant[] {
  return plants
    .map(plant => ({ plant, key: `${getNameSortKey(plant.nickname)}\n${plant.id}` }))
    .sort((left, right) => (left.key < right.key ? -1 : 1))
    .map(({ plant }) => plant);
}

export const selectPlants = createLiveRecordsSelector('plant');
export const selectPlantsByName = createSelector([selectPlants], sortPlantsByName);
export const selectMemberships = createLiveRecordsSelector('membership');
export const selectSchedules = createLiveRecordsSelector('schedule');
export const selectRooms = createSelector([createLiveRecordsSelector('room')], sortGroups);
export const selectCollections = createSelector(
  [createLiveRecordsSelector('collection')],
  sortGroups,
);

/** Returns undefined for a record that is deleted or has not synced to this device yet. */
export function selectRecord<Kind extends CachedKind>(
  state: RootState,
  kind: Kind,
  id: string | null | undefined,
): RecordOf<Kind> | undefined {
  const recordsById: Record<string, RecordOf<Kind>> = state.records.byKind[kind];
  const record = id ? recordsById[id] : undefined;
  return record?.deletedAt === null ? record : undefined;
}

export function selectPreferences(state: RootState): Preferences {
  return selectRecord(state, 'preferences', PREFERENCES_ID) ?? DEFAULT_PREFERENCES;
}

export function selectRevision(state: RootState, kind: RecordKind): number {
  return state.records.revisions[kind] ?? 0;
}

export function selectIsLoaded(state: RootState): boolean {
  return state.records.isLoaded;
}
