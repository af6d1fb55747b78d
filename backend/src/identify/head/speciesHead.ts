/** Maps an embedding to the directions that best separate species. */
export interface Projection {
  mean: Float32Array;
  rows: Float32Array[];
}

/** The vectors are projected embeddings of unit length. */
export interface HeadSpecies {
  speciesId: string;
  /** The features that do not depend on the photo, such as popularity. */
  priorFeatures: number[];
  centroid: Float32Array;
  genusCentroid: Float32Array;
  /** The weights sum to 1. */
  examples: { vector: Float32Array; weight: number }[];
}

/** A logistic regression on the embedding. */
export interface PlantDetector {
  weights: Float32Array;
  bias: number;
}

/** The fitted part of the identifier, which maps embeddings to species. `ml:fit` produces it. */
export interface SpeciesHead {
  embeddingVersion: number;
  projection: Projection;
  species: HeadSpecies[];
  /** One weight for each vector that `computeSpeciesFeatures` returns. */
  featureWeights: { oneView: number[]; twoViews: number[] };
  plantDetector: PlantDetector;
}
