import type { SpeciesProbability } from '../identifier';
import { averageDirections, computeDotProduct, normalizeVector, sumVectors } from '../vectors';
import type { HeadSpecies, PlantDetector, SpeciesHead, Whitening } from './speciesHead';

/** Flattens the popularity prior among the first few dozen ranks. */
const RANK_OFFSET = 20;

const MIN_PLANT_PROBABILITY = 0.5;
const MIN_CONCLUSIVE_PROBABILITY = 0.8;

export interface Prediction {
  /** In descending probability; empty when the photo shows no plant. */
  candidates: SpeciesProbability[];
  /** False when another view of the photo could change the answer. */
  isConclusive: boolean;
}

export function whitenEmbedding({ mean, rows }: Whitening, embedding: Float32Array): Float32Array {
  const centered = sumVectors([embedding, mean], [1, -1]);
  return normalizeVector(Float32Array.from(rows, row => computeDotProduct(row, centered)));
}

/** Returns one vector per feature, with one element per species. `query` is whitened. */
export function computeSpeciesFeatures(
  species: HeadSpecies[],
  query: Float32Array,
): Float32Array[] {
  const computeSimilarity = (vector: Float32Array) => computeDotProduct(vector, query);
  return [
    species.map(({ centroid }) => computeSimilarity(centroid)),
    species.map(({ examples }) => Math.max(...examples.map(computeSimilarity))),
    species.map(({ rank }) => Math.log(rank + RANK_OFFSET)),
    species.map(({ effectivePhotoCount }) => Math.log(effectivePhotoCount)),
  ].map(values => new Float32Array(values));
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

export function rankSpecies(
  species: HeadSpecies[],
  features: Float32Array[],
  weights: number[],
): Prediction {
  const probabilities = computeProbabilities(features, weights);
  return {
    candidates: species
      .map(({ speciesId }, index) => ({ speciesId, probability: probabilities[index] ?? 0 }))
      .sort((left, right) => right.probability - left.probability),
    isConclusive: Math.max(...probabilities) >= MIN_CONCLUSIVE_PROBABILITY,
  };
}

/** `embeddings` holds the full view's, optionally followed by the crop view's. */
export function predictSpecies(head: SpeciesHead, embeddings: Float32Array[]): Prediction {
  const embedding = averageDirections(embeddings);
  if (computePlantProbability(head.plantDetector, embedding) < MIN_PLANT_PROBABILITY) {
    return { candidates: [], isConclusive: true };
  }
  const { oneView, twoViews } = head.featureWeights;
  const features = computeSpeciesFeatures(head.species, whitenEmbedding(head.whitening, embedding));
  return rankSpecies(head.species, features, embeddings.length === 1 ? oneView : twoViews);
}
