import { createSelector } from '@reduxjs/toolkit';
import { foldText, type Plant } from '@sunsill/core';

import { type RootState, selectCollections, selectPlantsByName, selectRooms } from '../../store';

export interface ScopeOption {
  id: string;
  name: string;
  /** The species and room, which tell plants of the same name apart. */
  detail?: string;
  plant?: Plant;
  searchText: string;
}

const selectPlantOptions = createSelector([selectPlantsByName, selectRooms], (plants, rooms) => {
  const roomNames = new Map<string | null, string>(rooms.map(({ id, name }) => [id, name]));
  return plants.map((plant): ScopeOption => {
    const detail = [plant.commonName, roomNames.get(plant.roomId)].filter(Boolean).join(' · ');
    const searchText = foldText(`${plant.nickname} ${detail} ${plant.scientificName ?? ''}`);
    return { id: plant.id, name: plant.nickname, detail: detail || undefined, plant, searchText };
  });
});

const selectCollectionOptions = createSelector([selectCollections], collections =>
  collections.map(({ id, name }): ScopeOption => ({ id, name, searchText: foldText(name) })),
);

export function selectScopeOptions(state: RootState, scopeKind: 'plant' | 'collection') {
  return scopeKind === 'plant' ? selectPlantOptions(state) : selectCollectionOptions(state);
}

/** Keeps the options that contain every word of `query`, ignoring case and accents. */
export function filterScopeOptions(options: ScopeOption[], query: string): ScopeOption[] {
  const words = foldText(query).split(' ');
  return options.filter(({ searchText }) => words.every(word => searchText.includes(word)));
}
