import { findPlantSpecies, type Plant } from '@sunsill/core';

/** A user's `safe` does not override a catalog listing as toxic. */
export function isToxicToPets(plant: Pick<Plant, 'petSafe' | 'speciesId'>): boolean {
  if (plant.petSafe === 'safe') return findPlantSpecies(plant)?.petSafe === 'toxic';
  return plant.petSafe === 'toxic';
}
