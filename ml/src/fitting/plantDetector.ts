import { computePlantProbability } from '../../../backend/src/identify/head/scoring';
import type { PlantDetector } from '../../../backend/src/identify/head/speciesHead';
import { sumVectors } from '../../../backend/src/identify/vectors';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';

const ITERATION_COUNT = 200;
const LEARNING_RATE = 40;

/** The plants' share of the loss. Refusing a plant is the worse error. */
const PLANT_WEIGHT = 0.9;

/** Fits by gradient descent. The fixed iteration count is the only regularization. */
export function fitPlantDetector(photos: EmbeddedPhoto[]): PlantDetector {
  const embeddings = photos.map(photo => photo.fullEmbedding);
  const plantCount = photos.filter(({ label }) => label.isPlant).length;
  const plantStep = (LEARNING_RATE * PLANT_WEIGHT) / plantCount;
  const nonPlantStep = (LEARNING_RATE * (1 - PLANT_WEIGHT)) / (photos.length - plantCount);

  const detector: PlantDetector = {
    weights: new Float32Array(embeddings[0]?.length ?? 0),
    bias: 0,
  };
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const steps = photos.map(({ label, fullEmbedding }) => {
      const probability = computePlantProbability(detector, fullEmbedding);
      return label.isPlant ? (1 - probability) * plantStep : -probability * nonPlantStep;
    });
    detector.weights = sumVectors([detector.weights, sumVectors(embeddings, steps)]);
    detector.bias += steps.reduce((sum, step) => sum + step);
  }
  return detector;
}
