import { Matrix, solve } from 'ml-matrix';

import { computeProbabilities } from '../../../backend/src/identify/head/scoring';
import { computeDotProduct } from '../../../backend/src/identify/vectors';

/** The starting point, and the result when there is too little held-out data to move it. */
const PRIOR_WEIGHTS = [17, 7, -0.8, -0.3];
const PRIOR_STRENGTH = 0.05;
const ITERATION_COUNT = 8;

/** A photo whose label is less probable than this is probably mislabeled, and counts less. */
const LABEL_NOISE_PROBABILITY = 0.001;

export interface CalibrationSample {
  features: Float32Array[];
  /** 1 for each correct species and 0 for the others. */
  targets: Float32Array;
  weight: number;
}

function multiplyElements(left: Float32Array, right: Float32Array): Float32Array {
  return left.map((value, index) => value * (right[index] ?? 0));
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
  const weights = Matrix.columnVector(PRIOR_WEIGHTS);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    weights.add(computeNewtonStep(samples, weights.to1DArray()));
  }
  return weights.to1DArray();
}
