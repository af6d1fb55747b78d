import { createHash, randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';

import { downloadFile, type DownloadOptions } from './downloadFile';

export interface ModelFile {
  fileName: string;
  url: string;
  byteLength: number;
  sha256: string;
}

interface ModelFileOptions extends DownloadOptions {
  directory: string;
}

export async function computeFileSha256(filePath: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(filePath), hash);
  return hash.digest('hex');
}

/** Downloads to a temporary name first, so `filePath` only ever holds a verified file. */
async function installModelFile(model: ModelFile, filePath: string, options: DownloadOptions) {
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${randomUUID()}.partial`;
  try {
    await downloadFile(model, temporaryPath, options);
    if ((await computeFileSha256(temporaryPath)) !== model.sha256) {
      throw new Error('the SHA-256 checksum does not match');
    }
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}

/**
 * Returns the path of the verified `model` in `directory`, downloading it if it is missing.
 * Nothing is written when the file is present, so `directory` may be read-only.
 */
export async function ensureModelFile(
  model: ModelFile,
  { directory, ...downloadOptions }: ModelFileOptions,
): Promise<string> {
  const filePath = path.resolve(directory, model.fileName);
  if (!existsSync(filePath)) {
    await installModelFile(model, filePath, downloadOptions).catch((cause: Error) => {
      throw new Error(
        `Could not download ${model.url} (${cause.message}). Save that file as ${filePath} and restart.`,
        { cause },
      );
    });
  } else if ((await computeFileSha256(filePath)) !== model.sha256) {
    throw new Error(
      `${filePath} does not have the SHA-256 checksum ${model.sha256}. Delete it and restart to download it again.`,
    );
  }
  return filePath;
}
