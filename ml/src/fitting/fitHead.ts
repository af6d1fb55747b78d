import type { SpeciesHead } from '../../../backend/src/identify/head/speciesHead';
import { EMBEDDING_VERSION } from '../../../backend/src/identify/viewFeatures';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';
import type { HeldOutPhoto } from './crossValidation';
import { fitFeatureWeights } from './featureWeights';
import { fitPlantDetector } from './plantDetector';
import { fitSpeciesExamples } from './speciesExamples';

/** The last target, "none of these", is set when the head has no correct species. */
function createTargets({ photo, species }: HeldOutPhoto): Float32Array {
  const isCorrect = species.map(({ speciesId }) =>
    photo.label.acceptedSpeciesIds.includes(speciesId),
  );
  return new Float32Array([...isCorrect, !isCorrect.includes(true)].map(Number));
}

function calibrateStage(heldOutPhotos: HeldOutPhoto[], stage: keyof HeldOutPhoto['features']) {
  return fitFeatureWeights(
    heldOutPhotos.map(heldOut => ({
      features: heldOut.features[stage],
      targets: createTargets(heldOut),
      weight: heldOut.weight,
    })),
  );
}

export function fitHead(photos: EmbeddedPhoto[], heldOutPhotos: HeldOutPhoto[]): SpeciesHead {
  return {
    embeddingVersion: EMBEDDING_VERSION,
    ...fitSpeciesExamples(photos),
    featureWeights: {
      oneView: calibrateStage(heldOutPhotos, 'oneView'),
      twoViews: calibrateStage(heldOutPhotos, 'twoViews'),
    },
    plantDetector: fitPlantDetector(photos),
  };
}
