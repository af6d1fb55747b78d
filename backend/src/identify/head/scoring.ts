import { computeDotProduct, normalizeVector, sumVectors, transposeRows } from '../vectors';
import type { HeadSpecies, PlantDetector, Projection } from './speciesHead';

/** The inverse temperature of the soft maximum over a species' examples. */
const EXAMPLE_SHARPNESS = 15;

export function projectEmbedding(
  { mean, rows }: Projection,
  embedding: Float32Array,
): Float32Array {
  const centered = sumVectors([embedding, mean], [1, -1]);
  return normalizeVector(Float32Array.from(rows, row => computeDotProduct(row, centered)));
}

function computeExampleSimilarity({ examples }: HeadSpecies, query: Float32Array): number {
  let sum = 0;
  for (const { vector, weight } of examples) {
    sum += weight * Math.exp(EXAMPLE_SHARPNESS * computeDotProduct(vector, query));
  }
  return Math.log(sum) / EXAMPLE_SHARPNESS;
}

/**
 * Returns one vector per feature for a projected `query`. Each has an element per species and a
 * last one for "none of these", whose score is a constant: the weight of the first feature.
 */
export function computeSpeciesFeatures(
  species: HeadSpecies[],
  query: Float32Array,
): Float32Array[] {
  const rows = species.map(entry => [
    0,
    computeDotProduct(entry.centroid, query),
    computeDotProduct(entry.genusCentroid, query),
    computeExampleSimilarity(entry, query),
    ...entry.priorFeatures,
  ]);
  return transposeRows([...rows, [1]]);
}

/** Returns the softmax of the weighted sum of `features`. */
export function computeProbabilities(features: Float32Array[], weights: number[]): Float32Array {
  const logits = sumVectors(features, weights);
  const maxLogit = Math.max(...logits);
  const exponentials = logits.map(logit => Math.exp(logit - maxLogit));
  const total = exponentials.reduce((sum, value) => sum + value, 0);
  return exponentials.map(value => value / total);
}

export function computePlantProbability(detector: PlantDetector, embedding: Float32Array): number {
  return 1 / (1 + Math.exp(-computeDotProduct(detector.weights, embedding) - detector.bias));
}
