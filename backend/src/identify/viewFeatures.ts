import type { Bounds } from '../models/bounds';
import type { RgbImage } from '../models/rgbImage';
import type { Backbone } from './backbone/backbone';
import { PATCH_SIZE } from './backbone/transformerGraph';
import { computeDotProduct, normalizeVector, splitRows, sumVectors } from './vectors';

/** Increase this, and refit the head, after any change to the views or their embeddings. */
export const EMBEDDING_VERSION = 1;

/** The share of the foreground weight that may lie beyond each edge of the bounds. */
const TRIMMED_WEIGHT_FRACTION = 0.03;
const MIN_BOUNDS_FRACTION = 0.25;
const CROP_VIEW_WEIGHT = 2;

export interface ViewFeatures {
  embedding: Float32Array;
  plantBounds: Bounds;
}

/**
 * Weights each patch by how much it resembles `target`. When `target` describes a plant, the upper
 * half of that range covers the leaves and flowers and excludes the pot and the room.
 */
function computeForegroundWeights(patchTokens: Float32Array[], target: Float32Array): number[] {
  const similarities = patchTokens.map(
    token => computeDotProduct(token, target) / Math.sqrt(computeDotProduct(token, token)),
  );
  const midrange = (Math.min(...similarities) + Math.max(...similarities)) / 2;
  return similarities.map(similarity => Math.max(similarity - midrange, Number.EPSILON));
}

function sumValues(values: Float32Array): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns the fraction of `profile`, from its start, that holds almost none of its weight. */
function measureMargin(profile: Float32Array): number {
  const maxWeight = sumValues(profile) * TRIMMED_WEIGHT_FRACTION;
  const marginLength = profile.findIndex(
    (_, index) => sumValues(profile.subarray(0, index + 1)) > maxWeight,
  );
  return marginLength / profile.length;
}

function findForegroundRange(profile: Float32Array): [start: number, end: number] {
  const start = measureMargin(profile);
  const end = 1 - measureMargin(profile.toReversed());
  const padding = Math.max(0, MIN_BOUNDS_FRACTION - (end - start)) / 2;
  return [Math.max(0, start - padding), Math.min(1, end + padding)];
}

function findForegroundBounds(weights: number[], columnCount: number): Bounds {
  const weightRows = splitRows(Float32Array.from(weights), columnCount);
  const [left, right] = findForegroundRange(sumVectors(weightRows));
  const [top, bottom] = findForegroundRange(Float32Array.from(weightRows, sumValues));
  return { left, top, right, bottom };
}

/**
 * `plantBounds` encloses what resembles `meanPlantEmbedding`. Without that argument it encloses the
 * photo's main subject, which in a furnished room can be a chair.
 */
export async function extractViewFeatures(
  backbone: Backbone,
  view: RgbImage,
  meanPlantEmbedding?: Float32Array,
): Promise<ViewFeatures> {
  const { classToken, patchTokens } = await backbone(view);
  const subjectToken = sumVectors(patchTokens, computeForegroundWeights(patchTokens, classToken));
  const plantWeights = computeForegroundWeights(patchTokens, meanPlantEmbedding ?? classToken);
  return {
    embedding: normalizeVector(sumVectors([classToken, subjectToken].map(normalizeVector))),
    plantBounds: findForegroundBounds(plantWeights, view.width / PATCH_SIZE),
  };
}

/** Merges the full view's embedding with the crop view's, if there is one. */
export function combineViewEmbeddings(embeddings: Float32Array[]): Float32Array {
  return normalizeVector(sumVectors(embeddings, [1, CROP_VIEW_WEIGHT]));
}
