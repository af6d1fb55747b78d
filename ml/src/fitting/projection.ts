import { CholeskyDecomposition, EigenvalueDecomposition, inverse, Matrix } from 'ml-matrix';

import type { Projection } from '../../../backend/src/identify/head/speciesHead';
import {
  computeDotProduct,
  sumVectors,
  transposeRows,
} from '../../../backend/src/identify/vectors';

/** How far the covariance is moved toward a sphere, so that noise directions are not amplified. */
const SHRINKAGE = 0.3;
const PROJECTED_LENGTH = 160;
const MIN_VARIANCE = 1e-9;

function computeMean(vectors: Float32Array[]): Float32Array {
  return sumVectors(vectors).map(sum => sum / vectors.length);
}

function computeCovariance(residuals: Float32Array[]): Matrix {
  const columns = transposeRows(residuals);
  const size = columns.length;
  const covariance = new Matrix(size, size);
  columns.forEach((left, row) => {
    columns.slice(0, row + 1).forEach((right, column) => {
      const value = computeDotProduct(left, right) / residuals.length;
      covariance.set(row, column, value).set(column, row, value);
    });
  });
  return covariance;
}

function subtractMean(vectors: Float32Array[], mean = computeMean(vectors)): Float32Array[] {
  return vectors.map(vector => sumVectors([vector, mean], [1, -1]));
}

/** Returns a transform that suppresses what varies within a class, such as the pot and the light. */
function fitWhitening(embeddingsByClass: Float32Array[][]): Matrix {
  const covariance = computeCovariance(
    embeddingsByClass.flatMap(embeddings => subtractMean(embeddings)),
  );
  const size = covariance.rows;
  const meanVariance = Math.max(covariance.trace() / size, MIN_VARIANCE);
  covariance.mul(1 - SHRINKAGE).add(Matrix.eye(size, size, SHRINKAGE * meanVariance));
  return inverse(new CholeskyDecomposition(covariance).lowerTriangularMatrix);
}

/** Linear discriminant analysis: whitens, then keeps the directions in which class means differ most. */
export function fitProjection(embeddingsByClass: Float32Array[][]): Projection {
  const mean = computeMean(embeddingsByClass.flat());
  const whitening = fitWhitening(embeddingsByClass);

  // Squaring gives a class of n embeddings the weight √n in the covariance.
  const classOffsets = embeddingsByClass.map(embeddings =>
    computeMean(subtractMean(embeddings, mean)).map(value => value * embeddings.length ** 0.25),
  );
  const covariance = whitening.mmul(computeCovariance(classOffsets)).mmul(whitening.transpose());
  const { eigenvectorMatrix } = new EigenvalueDecomposition(covariance, { assumeSymmetric: true });

  // The eigenvectors are in ascending order of eigenvalue.
  const rows = eigenvectorMatrix.transpose().mmul(whitening).to2DArray().slice(-PROJECTED_LENGTH);
  return { mean, rows: rows.map(row => new Float32Array(row)) };
}
