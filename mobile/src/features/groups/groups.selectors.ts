import { createSelector } from '@reduxjs/toolkit';
import { foldText, type Group, type GroupKind } from '@sunsill/core';

import {
  type RootState,
  selectCollections,
  selectMemberships,
  selectPlants,
  selectRooms,
} from '../../store';

export function selectGroups(state: RootState, kind: GroupKind): Group[] {
  return kind === 'room' ? selectRooms(state) : selectCollections(state);
}

export function findGroupByName(groups: Group[], name: string): Group | undefined {
  return groups.find(group => foldText(group.name) === foldText(name));
}

/** Maps the id of each room and collection that has plants to their number. */
export const selectPlantCounts = createSelector(
  [selectPlants, selectMemberships],
  (plants, memberships) => {
    const plantIds = new Set(plants.map(plant => plant.id));
    const groupIds = [
      ...plants.flatMap(plant => plant.roomId ?? []),
      ...memberships
        .filter(({ plantId }) => plantIds.has(plantId))
        .map(({ collectionId }) => collectionId),
    ];
    const counts = new Map<string, number>();
    for (const groupId of groupIds) counts.set(groupId, (counts.get(groupId) ?? 0) + 1);
    return counts;
  },
);
