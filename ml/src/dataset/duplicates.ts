import { computeDotProduct, normalizeVector } from '../../../backend/src/identify/vectors';
import { decodePhoto, type Photo } from '../../../backend/src/images/photo';
import type { EmbeddedPhoto } from './photoEmbedder';

const FINGERPRINT_SIZE = 32;
export const FINGERPRINT_LENGTH = FINGERPRINT_SIZE ** 2;

/** The fingerprint finds resized and recompressed copies; the embedding finds lightly cropped ones. */
const MIN_FINGERPRINT_CORRELATION = 0.95;
const MIN_EMBEDDING_SIMILARITY = 0.96;
const MAX_UNRELATED_SIMILARITY = 0.5;

/** Returns a grayscale thumbnail with zero mean and unit length. */
export async function computeFingerprint(photo: Photo): Promise<Float32Array> {
  const pixels = await decodePhoto(photo, image =>
    image.resize(FINGERPRINT_SIZE, FINGERPRINT_SIZE).flatten().grayscale().raw().toBuffer(),
  );
  const mean = pixels.reduce((sum, value) => sum + value) / pixels.length;
  return normalizeVector(Float32Array.from(pixels, value => value - mean));
}

export function isNearDuplicate(left: EmbeddedPhoto, right: EmbeddedPhoto): boolean {
  const similarity = computeDotProduct(left.fullEmbedding, right.fullEmbedding);
  if (similarity < MAX_UNRELATED_SIMILARITY) return false;
  return (
    similarity >= MIN_EMBEDDING_SIMILARITY ||
    computeDotProduct(left.fingerprint, right.fingerprint) >= MIN_FINGERPRINT_CORRELATION
  );
}
