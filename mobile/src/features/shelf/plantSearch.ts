import { weakMapMemoize } from '@reduxjs/toolkit';
import { findPlantSpecies, foldText, type Plant, type Species } from '@sunsill/core';

/** Removes the spaces within each name, so that "snakeplant" matches "snake plant". */
function createSearchText(names: (string | null)[]): string {
  return names.map(name => foldText(name ?? '').replace(/ /g, '')).join(' ');
}

const getSpeciesSearchText = weakMapMemoize((species: Species) =>
  createSearchText([species.scientificName, ...species.commonNames, ...species.formerNames]),
);

const getPlantSearchText = weakMapMemoize((plant: Plant) => {
  const species = findPlantSpecies(plant);
  const text = createSearchText([plant.nickname, plant.commonName, plant.scientificName]);
  return species ? `${text} ${getSpeciesSearchText(species)}` : text;
});

/** Keeps the plants whose nickname or species names contain every word of `query`. */
export function filterPlants(plants: Plant[], query: string): Plant[] {
  const words = foldText(query).split(' ').filter(Boolean);
  return plants.filter(plant => words.every(word => getPlantSearchText(plant).includes(word)));
}
