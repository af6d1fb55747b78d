import { groupBy, isGenusEntry, type Species, SPECIES_CATALOG } from '@sunsill/core';

import { projectEmbedding } from '../../../backend/src/identify/head/scoring';
import type { HeadSpecies, Projection } from '../../../backend/src/identify/head/speciesHead';
import { normalizeVector, sumVectors } from '../../../backend/src/identify/vectors';
import { combineViewEmbeddings } from '../../../backend/src/identify/viewFeatures';
import { getGenus } from '../dataset/labels';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';
import { fitProjection } from './projection';

/** Flattens the popularity prior among the first few dozen ranks. */
const RANK_OFFSET = 20;
const CATCH_ALL_RANK_RATIO = 5;

interface Example extends Pick<EmbeddedPhoto, 'label' | 'source'> {
  vector: Float32Array;
  weight: number;
}

/** Of photos with one label, n from one source count as √n, because they often show one plant. */
function createExamples(photos: EmbeddedPhoto[], projection: Projection): Example[] {
  return photos.map(({ label, source, fullEmbedding, cropEmbedding }) => ({
    label,
    source,
    vector: projectEmbedding(projection, combineViewEmbeddings([fullEmbedding, cropEmbedding])),
    weight: 1 / Math.sqrt(photos.filter(photo => photo.source === source).length),
  }));
}

export function computeRankFeature({ rank }: Species): number {
  return Math.log(rank + RANK_OFFSET);
}

/** True for Philodendron, whose species users know by name; false for the moth orchid, sold by genus. */
function isCatchAllGenus(entry: Species): boolean {
  return (
    isGenusEntry(entry) &&
    SPECIES_CATALOG.some(
      ({ scientificName, rank }) =>
        scientificName.startsWith(`${entry.scientificName} `) &&
        rank <= entry.rank * CATCH_ALL_RANK_RATIO,
    )
  );
}

function sumExamples(examples: Example[]): Float32Array {
  return sumVectors(
    examples.map(({ vector }) => vector),
    examples.map(({ weight }) => weight),
  );
}

function createHeadSpecies(
  entry: Species,
  examples: Example[],
  genusExamples: Example[],
): HeadSpecies {
  const sum = sumExamples(examples);
  const totalWeight = examples.reduce((total, { weight }) => total + weight, 0);
  return {
    speciesId: entry.speciesId,
    priorFeatures: Object.values({
      rank: computeRankFeature(entry),
      sourceCount: Math.log(new Set(examples.map(({ source }) => source)).size),
      photoCount: Math.log(totalWeight),
      compactness: Math.hypot(...sum) / totalWeight,
      catchAllGenus: Number(isCatchAllGenus(entry)),
    }),
    centroid: normalizeVector(sum),
    genusCentroid: normalizeVector(sumExamples(genusExamples)),
    examples: examples.map(({ vector, weight }) => ({ vector, weight: weight / totalWeight })),
  };
}

/** A species outside the catalog is an example of its genus entry, if there is one. */
export function fitSpeciesExamples(photos: EmbeddedPhoto[]) {
  const plantPhotos = photos.filter(({ label }) => label.isPlant);
  const classes = [...groupBy(plantPhotos, ({ label }) => label.name).values()];
  const projection = fitProjection(
    classes.map(group => group.flatMap(photo => [photo.fullEmbedding, photo.cropEmbedding])),
  );
  const examplesByGenus = groupBy(
    classes.flatMap(group => createExamples(group, projection)),
    ({ label }) => label.genus,
  );
  const species = SPECIES_CATALOG.flatMap(entry => {
    const genusExamples = examplesByGenus.get(getGenus(entry.scientificName)) ?? [];
    const examples = genusExamples.filter(({ label }) =>
      label.speciesId ? label.speciesId === entry.speciesId : isGenusEntry(entry),
    );
    return examples.length > 0 ? createHeadSpecies(entry, examples, genusExamples) : [];
  });
  return { projection, species };
}
