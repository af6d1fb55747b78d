import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  type BackboneOptions,
  loadBackbone,
} from '../../../backend/src/identify/backbone/backbone';
import { EMBEDDING_VERSION, extractViewFeatures } from '../../../backend/src/identify/viewFeatures';
import { renderCropView, renderFullView } from '../../../backend/src/identify/views';
import { inspectPhoto } from '../../../backend/src/images/photo';
import { computeFileSha256 } from '../../../backend/src/models/modelFile';

import { computeFingerprint, FINGERPRINT_LENGTH } from './duplicates';
import type { LabeledPhoto } from './labeledPhotos';

export interface EmbeddedPhoto extends LabeledPhoto {
  fullEmbedding: Float32Array;
  cropEmbedding: Float32Array;
  fingerprint: Float32Array;
}

export interface EmbedderOptions extends BackboneOptions {
  cacheDirectory: string;
}

/** Returns a function that embeds both views of a photo, cached by the hash of the file. */
export async function createPhotoEmbedder(options: EmbedderOptions) {
  const backbone = await loadBackbone(options);
  const backboneHash = await computeFileSha256(options.backbonePath);
  const directory = path.join(options.cacheDirectory, `v${EMBEDDING_VERSION}-${backboneHash}`);
  await mkdir(directory, { recursive: true });

  async function writeEmbeddings(photoPath: string, cachePath: string): Promise<void> {
    const photo = await inspectPhoto(await readFile(photoPath));
    const full = await extractViewFeatures(backbone, await renderFullView(photo));
    const cropView = await renderCropView(photo, full.plantBounds);
    const crop = await extractViewFeatures(backbone, cropView);
    const fingerprint = await computeFingerprint(photo);
    const values = Float32Array.of(...full.embedding, ...crop.embedding, ...fingerprint);
    await writeFile(`${cachePath}.partial`, values);
    await rename(`${cachePath}.partial`, cachePath);
  }

  return async (photo: LabeledPhoto): Promise<EmbeddedPhoto> => {
    const cachePath = path.join(directory, await computeFileSha256(photo.filePath));
    if (!existsSync(cachePath)) {
      await writeEmbeddings(photo.filePath, cachePath).catch((cause: Error) => {
        throw new Error(`Could not embed ${photo.filePath}: ${cause.message}`, { cause });
      });
    }

    const values = new Float32Array(new Uint8Array(await readFile(cachePath)).buffer);
    const length = (values.length - FINGERPRINT_LENGTH) / 2;
    return {
      ...photo,
      fullEmbedding: values.subarray(0, length),
      cropEmbedding: values.subarray(length, 2 * length),
      fingerprint: values.subarray(2 * length),
    };
  };
}
