import { SingleBar } from 'cli-progress';

import { ensureModelFile, type ModelFile } from '../models/modelFile';
import type { Settings } from './settings';

function convertToMegabytes(byteCount: number): number {
  return Math.round(byteCount / 1_000_000);
}

/** Returns the path of `model`. If it must be downloaded, a progress bar is drawn on stderr. */
export async function prepareModelFile(
  model: ModelFile,
  { MODEL_DIRECTORY: directory, MODEL_MIRROR_URL: mirrorUrl }: Settings,
  signal: AbortSignal,
): Promise<string> {
  const url = mirrorUrl ? `${mirrorUrl.replace(/\/$/, '')}/${model.fileName}` : model.url;
  const progressBar = new SingleBar({
    format: `${model.fileName} [{bar}] {value}/{total} MB`,
    barsize: 30,
    linewrap: true,
    noTTYOutput: true,
  });

  function reportProgress(receivedBytes: number, totalBytes: number) {
    if (!progressBar.isActive) progressBar.start(convertToMegabytes(totalBytes), 0);
    progressBar.update(convertToMegabytes(receivedBytes));
  }

  try {
    return await ensureModelFile(
      { ...model, url },
      { directory, onProgress: reportProgress, signal },
    );
  } finally {
    progressBar.stop();
  }
}
