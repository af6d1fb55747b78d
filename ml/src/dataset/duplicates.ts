import { computeDotProduct } from '../../../backend/src/identify/vectors';
import type { EmbeddedPhoto } from './photoEmbedder';

/** Resized, recompressed and lightly cropped copies of a photo are at least this similar. */
const MIN_DUPLICATE_SIMILARITY = 0.95;

export function isNearDuplicate(left: EmbeddedPhoto, right: EmbeddedPhoto): boolean {
  return computeDotProduct(left.cropEmbedding, right.cropEmbedding) >= MIN_DUPLICATE_SIMILARITY;
}
