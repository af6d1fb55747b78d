import { accessSync, constants, mkdirSync } from 'node:fs';
import { mkdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { ignoreMissingFile } from '../files/missingFile';
import type { MediaStore } from './mediaStore';

/** Stores each file as `<rootDirectory>/<accountId>/<fileName>`. Callers validate `fileName`. */
export function createDiskMediaStore(rootDirectory: string): MediaStore {
  // Fails at start-up, not at the first upload, if the directory is not writable.
  mkdirSync(rootDirectory, { recursive: true });
  accessSync(rootDirectory, constants.W_OK);

  const resolvePath = (...segments: string[]) => path.join(rootDirectory, ...segments);

  return {
    async writeFile(accountId, fileName, bytes) {
      const filePath = resolvePath(accountId, fileName);
      const temporaryPath = `${filePath}.partial`;
      await mkdir(resolvePath(accountId), { recursive: true, mode: 0o700 });
      await writeFile(temporaryPath, bytes, { flush: true });
      await rename(temporaryPath, filePath);
    },

    readFile: (accountId, fileName) =>
      readFile(resolvePath(accountId, fileName)).catch(ignoreMissingFile),

    readFileSize: (accountId, fileName) =>
      stat(resolvePath(accountId, fileName)).then(({ size }) => size, ignoreMissingFile),

    deleteFile: (accountId, fileName) => rm(resolvePath(accountId, fileName), { force: true }),

    deleteAccountFiles: accountId => rm(resolvePath(accountId), { recursive: true, force: true }),
  };
}
