import type { SpeciesProbability } from '../identifier';
import { combineViewEmbeddings } from '../viewFeatures';
import {
  computePlantProbability,
  computeProbabilities,
  computeSpeciesFeatures,
  projectEmbedding,
} from './scoring';
import type { HeadSpecies, SpeciesHead } from './speciesHead';

const MIN_CONCLUSIVE_CONFIDENCE = 0.6;

/** A blank frame leaves the plant detector undecided, but gives no species this much. */
const MIN_PLAUSIBLE_CONFIDENCE = 0.05;

/** Thresholds on the plant detector's probability. */
const PLANT_PROBABILITY = {
  /** From here, the crop view may still find a small plant in a room. */
  possible: 0.2,
  probable: 0.5,
  /** Below this, the embedding may describe the furniture more than the plant. */
  certain: 0.995,
};

export interface Prediction {
  /** In descending probability; empty when the photo shows no plant. */
  candidates: SpeciesProbability[];
  /** False when another view of the photo could change the answer. */
  isConclusive: boolean;
}

export function rankSpecies(
  species: HeadSpecies[],
  features: Float32Array[],
  weights: number[],
): Prediction {
  const probabilities = computeProbabilities(features, weights);
  const candidates = species
    .map(({ speciesId }, index) => ({ speciesId, probability: probabilities[index] ?? 0 }))
    .sort((left, right) => right.probability - left.probability);
  const isConclusive = candidates.some(
    ({ probability }) => probability >= MIN_CONCLUSIVE_CONFIDENCE,
  );
  return { candidates, isConclusive };
}

/** `embeddings` holds the full view's, optionally followed by the crop view's. */
export function predictSpecies(head: SpeciesHead, embeddings: Float32Array[]): Prediction {
  const embedding = combineViewEmbeddings(embeddings);
  const plantProbability = computePlantProbability(head.plantDetector, embedding);
  if (plantProbability < PLANT_PROBABILITY.probable) {
    return { candidates: [], isConclusive: plantProbability < PLANT_PROBABILITY.possible };
  }

  const features = computeSpeciesFeatures(
    head.species,
    projectEmbedding(head.projection, embedding),
  );
  const { oneView, twoViews } = head.featureWeights;
  const prediction = rankSpecies(
    head.species,
    features,
    embeddings.length === 1 ? oneView : twoViews,
  );
  if (plantProbability >= PLANT_PROBABILITY.certain) return prediction;

  const { candidates } = prediction;
  const isPlausible = candidates.some(({ probability }) => probability >= MIN_PLAUSIBLE_CONFIDENCE);
  return { candidates: isPlausible ? candidates : [], isConclusive: false };
}
