export interface Whitening {
  mean: Float32Array;
  /** The rows of the matrix that turns the within-species covariance into the identity. */
  rows: Float32Array[];
}

export interface HeadSpecies {
  speciesId: string;
  /** The catalog's popularity rank. */
  rank: number;
  /** The number of photos, with repeats from one source discounted. */
  effectivePhotoCount: number;
  /** The centroid and the examples are whitened unit vectors. */
  centroid: Float32Array;
  examples: Float32Array[];
}

/** A logistic regression on the embedding. */
export interface PlantDetector {
  weights: Float32Array;
  bias: number;
}

/** The fitted part of the identifier, which maps embeddings to species. `ml:fit` produces it. */
export interface SpeciesHead {
  embeddingVersion: number;
  whitening: Whitening;
  species: HeadSpecies[];
  /** One weight for each vector that `computeSpeciesFeatures` returns. */
  featureWeights: { oneView: number[]; twoViews: number[] };
  plantDetector: PlantDetector;
}
