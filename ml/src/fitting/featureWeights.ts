import { Matrix, solve } from 'ml-matrix';

import { computeProbabilities } from '../../../backend/src/identify/head/scoring';
import { computeDotProduct } from '../../../backend/src/identify/vectors';

/** The starting point, and the result when there is too little held-out data to move it. */
const PRIOR_WEIGHTS = Object.values({
  noneOfThese: 1,
  centroid: 6,
  genusCentroid: 2,
  examples: 13,
  rank: -0.6,
  sourceCount: 1.1,
  photoCount: -1.2,
  compactness: -5.5,
  catchAllGenus: -2,
});
const PRIOR_STRENGTH = 0.05;
const ITERATION_COUNT = 8;
const MIN_RELEVANT_PROBABILITY = 1e-5;

/** A photo whose label is less probable than this is probably mislabeled, and counts less. */
const LABEL_NOISE_PROBABILITY = 0.001;

interface CalibrationSample {
  features: Float32Array[];
  /** 1 for each correct species and 0 for the others. */
  targets: Float32Array;
  weight: number;
}

function multiplyElements(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((value, index) => value * (right[index] ?? 0));
}

/** Drops the incorrect species that are too improbable to affect the fit, which is most of them. */
function pruneSample({ features, targets, weight }: CalibrationSample): CalibrationSample {
  const indexes = [...computeProbabilities(features, PRIOR_WEIGHTS)].flatMap(
    (probability, index) =>
      probability >= MIN_RELEVANT_PROBABILITY || targets[index] ? index : [],
  );
  const selectElements = (values: Float32Array) =>
    new Float32Array(indexes.map(index => values[index] ?? 0));
  return { features: features.map(selectElements), targets: selectElements(targets), weight };
}

function computeNewtonStep(samples: CalibrationSample[], weights: number[]): Matrix {
  const gradient = Matrix.columnVector(PRIOR_WEIGHTS)
    .sub(Matrix.columnVector(weights))
    .mul(PRIOR_STRENGTH);
  const curvature = Matrix.eye(weights.length, weights.length, PRIOR_STRENGTH);

  for (const { features, targets, weight } of samples) {
    const probabilities = computeProbabilities(features, weights);
    const likelihood = computeDotProduct(probabilities, targets) + LABEL_NOISE_PROBABILITY;
    const deviations = features.map(feature => {
      const expectedValue = computeDotProduct(feature, probabilities);
      return feature.map(value => value - expectedValue);
    });
    const weighted = deviations.map(deviation => multiplyElements(deviation, probabilities));
    gradient.add(weighted.map(row => [(weight * computeDotProduct(row, targets)) / likelihood]));
    curvature.add(
      weighted.map(row => deviations.map(column => weight * computeDotProduct(row, column))),
    );
  }
  return solve(curvature, gradient);
}

/** Maximizes the likelihood of the correct species, which also calibrates the confidence. */
export function fitFeatureWeights(samples: CalibrationSample[]): number[] {
  const prunedSamples = samples.map(pruneSample);
  const weights = Matrix.columnVector(PRIOR_WEIGHTS);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    weights.add(computeNewtonStep(prunedSamples, weights.to1DArray()));
  }
  return weights.to1DArray();
}
