import { createSelector } from '@reduxjs/toolkit';

import { type RootState, selectCollections, selectMemberships } from '../../store';

export const selectPlantCollections = createSelector(
  [selectCollections, selectMemberships, (_state: RootState, plantId: string) => plantId],
  (collections, memberships, plantId) => {
    const collectionIds = memberships
      .filter(membership => membership.plantId === plantId)
      .map(membership => membership.collectionId);
    return collections.filter(collection => collectionIds.includes(collection.id));
  },
);
