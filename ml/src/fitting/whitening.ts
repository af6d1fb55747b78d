import { CholeskyDecomposition, inverse, Matrix } from 'ml-matrix';

import type { Whitening } from '../../../backend/src/identify/head/speciesHead';
import { computeDotProduct, sumVectors } from '../../../backend/src/identify/vectors';

/** How far the covariance is moved toward a sphere, so that noise directions are not amplified. */
const SHRINKAGE = 0.3;
const MIN_VARIANCE = 1e-9;

function computeMean(vectors: Float32Array[]): Float32Array {
  return sumVectors(vectors).map(sum => sum / vectors.length);
}

function computeCovariance(residuals: Float32Array[], size: number): Matrix {
  const columns = Array.from({ length: size }, (_, column) =>
    Float32Array.from(residuals, residual => residual[column] ?? 0),
  );
  const covariance = new Matrix(size, size);
  columns.forEach((left, row) => {
    columns.slice(0, row + 1).forEach((right, column) => {
      const value = computeDotProduct(left, right) / residuals.length;
      covariance.set(row, column, value).set(column, row, value);
    });
  });
  return covariance;
}

/** Fits a transform that suppresses what varies within a class, such as the pot and the lighting. */
export function fitWhitening(embeddingsByClass: Float32Array[][]): Whitening {
  const mean = computeMean(embeddingsByClass.flat());
  const residuals = embeddingsByClass.flatMap(embeddings => {
    const classMean = computeMean(embeddings);
    return embeddings.map(embedding => sumVectors([embedding, classMean], [1, -1]));
  });

  const size = mean.length;
  const covariance = computeCovariance(residuals, size);
  const meanVariance = Math.max(covariance.trace() / size, MIN_VARIANCE);
  covariance.mul(1 - SHRINKAGE).add(Matrix.eye(size, size, SHRINKAGE * meanVariance));

  const transform = inverse(new CholeskyDecomposition(covariance).lowerTriangularMatrix);
  return { mean, rows: transform.to2DArray().map(row => new Float32Array(row)) };
}
