import { findSpeciesById, type IdentifyResult, type Suggestion } from '@sunsill/core';
import type { AxiosAdapter } from 'axios';

import { createObservable } from '../createObservable';
import samplePhoto from './samplePhoto.svg';

export const isSampleIdentifierOn = createObservable('preview.isSampleIdentifierOn', false);

const SAMPLES = [
  { speciesId: 'chamaedorea-elegans', confidence: 0.62, photoCount: 3 },
  { speciesId: 'cycas-revoluta', confidence: 0.31, photoCount: 2 },
  { speciesId: 'nephrolepis-exaltata', confidence: 0.05, photoCount: 0 },
];

function createSuggestion({
  speciesId,
  confidence,
  photoCount,
}: (typeof SAMPLES)[number]): Suggestion {
  const species = findSpeciesById(speciesId);
  if (!species) throw new Error(`Sample species ${speciesId} is not in the catalog`);

  const photoUrl = new URL(samplePhoto.uri, location.href).href;
  const referencePhotoUrls = Array.from(
    { length: photoCount },
    (_, index) => `${photoUrl}#${index}`,
  );
  const credit = { author: 'Sunsill', license: 'sample drawing', sourceUrl: photoUrl };
  return {
    ...species,
    commonName: `Sample: ${species.commonNames[0]}`,
    confidence,
    referencePhotoUrls,
    referencePhotoCredits: referencePhotoUrls.map(() => credit),
  };
}

/** Answers every photo with the same result, whose names are labeled as samples. */
export const sampleIdentifierAdapter: AxiosAdapter = async config => {
  const data: IdentifyResult = {
    suggestions: SAMPLES.map(createSuggestion),
    toxicProbability: 0.31,
    toxicLookalikeId: 'cycas-revoluta',
  };
  return { data, status: 200, statusText: 'OK', headers: {}, config };
};
