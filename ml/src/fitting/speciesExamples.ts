import { groupBy, SPECIES_CATALOG, type Species } from '@sunsill/core';

import { whitenEmbedding } from '../../../backend/src/identify/head/scoring';
import type { HeadSpecies, Whitening } from '../../../backend/src/identify/head/speciesHead';
import {
  averageDirections,
  normalizeVector,
  sumVectors,
} from '../../../backend/src/identify/vectors';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';
import { fitWhitening } from './whitening';

function createHeadSpecies(
  { speciesId, rank }: Species,
  photos: EmbeddedPhoto[],
  whitening: Whitening,
): HeadSpecies {
  const examples = photos.map(({ fullEmbedding, cropEmbedding }) =>
    whitenEmbedding(whitening, averageDirections([fullEmbedding, cropEmbedding])),
  );
  // n photos from one source count as √n, because they often show the same plant.
  const weights = photos.map(
    ({ source }) => 1 / Math.sqrt(photos.filter(photo => photo.source === source).length),
  );
  return {
    speciesId,
    rank,
    effectivePhotoCount: weights.reduce((sum, weight) => sum + weight),
    centroid: normalizeVector(sumVectors(examples, weights)),
    examples,
  };
}

/** Plants outside the catalog contribute to the whitening only. */
export function fitSpeciesExamples(photos: EmbeddedPhoto[]) {
  const plantPhotos = photos.filter(({ label }) => label.isPlant);
  const photosByLabel = groupBy(plantPhotos, ({ label }) => label.name);
  const whitening = fitWhitening(
    [...photosByLabel.values()].map(group =>
      group.flatMap(photo => [photo.fullEmbedding, photo.cropEmbedding]),
    ),
  );
  const species = SPECIES_CATALOG.flatMap(entry => {
    const group = photosByLabel.get(entry.speciesId);
    return group ? createHeadSpecies(entry, group, whitening) : [];
  });
  return { whitening, species };
}
