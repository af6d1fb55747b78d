import { writeFile } from 'node:fs/promises';

import { encodeHead } from '../../../backend/src/identify/head/headFile';
import { isNearDuplicate } from '../dataset/duplicates';
import { type LabeledPhoto, listLabeledPhotos } from '../dataset/labeledPhotos';
import { createPhotoEmbedder, type EmbedderOptions } from '../dataset/photoEmbedder';
import { mapWithProgress, type ProgressOptions } from '../progress';
import { holdOutFold, splitIntoFolds } from './crossValidation';
import { fitHead } from './fitHead';

interface FitOptions extends EmbedderOptions, ProgressOptions {
  photoDirectories: string[];
  /** Evaluation photos. A near-duplicate of one of them is left out of the fit. */
  excludedDirectories?: string[];
  headPath: string;
}

function validateLabels(photos: LabeledPhoto[]): void {
  if (!photos.some(({ label }) => label.speciesId)) {
    throw new Error('No photo directory is named after a catalog species.');
  }
  if (photos.every(({ label }) => label.isPlant)) {
    throw new Error('The plant detector needs photos in a directory named not_a_plant.');
  }
}

/** Embeds the labeled photos, fits a head on them and writes it to `headPath`. */
export async function fitHeadFile(options: FitOptions) {
  const { photoDirectories, excludedDirectories = [], headPath, showsProgress } = options;
  const labeledPhotos = await listLabeledPhotos(photoDirectories);
  validateLabels(labeledPhotos);

  const embeddedPhotos = await mapWithProgress(
    [...labeledPhotos, ...(await listLabeledPhotos(excludedDirectories))],
    await createPhotoEmbedder(options),
    { title: 'Embedding', showsProgress },
  );
  const excludedPhotos = embeddedPhotos.slice(labeledPhotos.length);
  const photos = embeddedPhotos
    .slice(0, labeledPhotos.length)
    .filter(photo => !excludedPhotos.some(excluded => isNearDuplicate(photo, excluded)));

  const folds = await mapWithProgress(splitIntoFolds(photos), fold => holdOutFold(photos, fold), {
    title: 'Cross-validating',
    showsProgress,
  });
  const heldOutPhotos = folds.flat();
  const head = fitHead(photos, heldOutPhotos);
  await writeFile(headPath, encodeHead(head));
  return { head, photos, heldOutPhotos, excludedCount: labeledPhotos.length - photos.length };
}
