import { createCatalogProfile, createPhotoProfile, findSpeciesById } from '@sunsill/core';

export const MONSTERA = findSpeciesById('monstera-deliciosa')!;
export const PARLOR_PALM = findSpeciesById('chamaedorea-elegans')!;
export const SAGO_PALM = findSpeciesById('cycas-revoluta')!;
export const SPIDER_PLANT = findSpeciesById('chlorophytum-comosum')!;

/** Returns the profile of `species` as the best match of an identification. */
export function createMatchProfile(species, toxicLookalikeId: string | null = null) {
  const suggestion = {
    ...createCatalogProfile(species),
    confidence: 0.9,
    referencePhotoUrls: [],
    referencePhotoCredits: [],
  };
  return createPhotoProfile(suggestion, toxicLookalikeId);
}
