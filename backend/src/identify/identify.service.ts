import type { IdentifyResult, Suggestion } from '@sunsill/core';

import type { Photo } from '../images/photo';
import type { ReferencePhotoService } from '../reference-photos';
import type { Identifier } from './identifier';
import { selectMatches, type SpeciesMatch } from './suggestions';

export interface IdentifyDependencies {
  identifier: Identifier;
  referencePhotos: ReferencePhotoService;
}

async function createSuggestion(
  { species, probability }: SpeciesMatch,
  referencePhotos: ReferencePhotoService,
): Promise<Suggestion> {
  const { speciesId, scientificName, commonNames, light, watering, petSafe } = species;
  const photos = await referencePhotos.listPhotos(speciesId);
  return {
    speciesId,
    scientificName,
    commonName: commonNames[0],
    confidence: probability,
    light,
    watering,
    petSafe,
    referencePhotoUrls: photos.map(({ url }) => url),
    referencePhotoCredits: photos.map(({ credit }) => credit),
  };
}

export async function identifyPhoto(
  { identifier, referencePhotos }: IdentifyDependencies,
  photo: Photo,
  signal: AbortSignal,
): Promise<IdentifyResult> {
  const { matches, ...toxicity } = selectMatches(await identifier.identify(photo, signal));
  const suggestions = await Promise.all(
    matches.map(match => createSuggestion(match, referencePhotos)),
  );
  return { suggestions, ...toxicity };
}
