import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import {
  type RootState,
  selectCollections,
  selectDeviceSettings,
  selectMemberships,
  selectPlantsByName,
  selectRooms,
} from '../../store';
import { filterPlants } from './plantSearch';
import { groupByCollection, groupByRoom, type PlantSection } from './plantSections';

/** The plants that match the search query, grouped as the device settings specify. */
export const selectPlantSections = createSelector(
  [
    selectPlantsByName,
    selectRooms,
    selectCollections,
    selectMemberships,
    (state: RootState) => selectDeviceSettings(state).shelfGrouping,
    (_state: RootState, query: string) => query,
  ],
  (sortedPlants, rooms, collections, memberships, grouping, query): PlantSection[] => {
    const plants = filterPlants(sortedPlants, query);
    if (grouping === 'room') return groupByRoom(plants, rooms);
    if (grouping === 'collection') return groupByCollection(plants, collections, memberships);
    return [{ group: null, plants }];
  },
  // The default cache would retain one result for every query typed.
  { memoize: lruMemoize },
);
