import type { SpeciesHead } from '../../../backend/src/identify/head/speciesHead';
import { EMBEDDING_VERSION } from '../../../backend/src/identify/viewFeatures';
import type { EmbeddedPhoto } from '../dataset/photoEmbedder';
import type { HeldOutPhoto } from './crossValidation';
import { fitFeatureWeights } from './featureWeights';
import { fitPlantDetector } from './plantDetector';
import { fitSpeciesExamples } from './speciesExamples';

function calibrateStage(heldOutPhotos: HeldOutPhoto[], stage: keyof HeldOutPhoto['features']) {
  return fitFeatureWeights(
    heldOutPhotos.map(({ photo, weight, species, features }) => ({
      features: features[stage],
      targets: Float32Array.from(species, ({ speciesId }) =>
        Number(photo.label.acceptedSpeciesIds.includes(speciesId)),
      ),
      weight,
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
