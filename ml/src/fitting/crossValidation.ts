import { groupBy } from '@sunsill/core';

import {
  computeSpeciesFeatures,
  projectEmbedding,
} from '../../../backend/src/identify/head/scoring';
import type { HeadSpecies } from '../../../backend/src/identify/head/speciesHead';
import { combineViewEmbeddings } from '../../../backend/src/identify/viewFeatures';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';
import { fitSpeciesExamples } from './speciesExamples';

const FOLD_COUNT = 8;

/** A catalog photo's features under a head that was fitted without the photo's source. */
export interface HeldOutPhoto {
  photo: EmbeddedPhoto;
  /** Keeps large sources, and repeats within a source, from dominating the calibration. */
  weight: number;
  species: HeadSpecies[];
  features: { oneView: Float32Array[]; twoViews: Float32Array[] };
}

/** Splits `photos` so that each source is in exactly one fold. */
export function splitIntoFolds(photos: EmbeddedPhoto[]): EmbeddedPhoto[][] {
  const sources = [...groupBy(photos, photo => photo.source).values()];
  sources.sort((left, right) => right.length - left.length);
  const folds = groupBy(sources, source => sources.indexOf(source) % FOLD_COUNT);
  return [...folds.values()].map(fold => fold.flat());
}

function computePhotoWeight({ source, label }: EmbeddedPhoto, photos: EmbeddedPhoto[]): number {
  const sourceLabels = photos
    .filter(photo => photo.source === source)
    .map(photo => photo.label.name);
  const repeatCount = sourceLabels.filter(name => name === label.name).length;
  return 1 / (repeatCount * Math.sqrt(new Set(sourceLabels).size));
}

export function holdOutFold(photos: EmbeddedPhoto[], fold: EmbeddedPhoto[]): HeldOutPhoto[] {
  const trainingPhotos = photos.filter(photo => !fold.includes(photo));
  if (!trainingPhotos.some(({ label }) => label.speciesId)) return [];

  const { projection, species } = fitSpeciesExamples(trainingPhotos);
  const computeFeatures = (...embeddings: Float32Array[]) =>
    computeSpeciesFeatures(
      species,
      projectEmbedding(projection, combineViewEmbeddings(embeddings)),
    );
  const catalogPhotos = fold.filter(({ label }) => label.speciesId);
  return catalogPhotos.map(photo => ({
    photo,
    weight: computePhotoWeight(photo, catalogPhotos),
    species,
    features: {
      oneView: computeFeatures(photo.fullEmbedding),
      twoViews: computeFeatures(photo.fullEmbedding, photo.cropEmbedding),
    },
  }));
}
