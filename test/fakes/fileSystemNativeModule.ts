import { existsSync } from 'node:fs';
import { link, mkdir, readdir, unlink, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { NativeModules } from 'react-native';

import { createTemporaryDirectory } from '../support/temporaryDirectory';

const directories = {
  CachesDirectoryPath: createTemporaryDirectory(),
  DocumentDirectoryPath: path.join(createTemporaryDirectory(), 'My Documents'),
};

/**
 * The native half of react-native-fs over real files, with the behavior of iOS.
 * Import this before react-native-fs, which looks the module up while it loads.
 */
export const fileSystemNativeModule = {
  getConstants: () => directories,
  exists: async filePath => existsSync(filePath),
  mkdir: directory => mkdir(directory, { recursive: true }),
  readDir: directory => readdir(directory, { withFileTypes: true }),
  unlink: filePath => unlink(filePath),
  writeFile: (filePath, base64) => writeFile(filePath, base64, 'base64'),
  /** Rejects if `targetPath` exists. */
  async moveFile(sourcePath, targetPath) {
    await link(sourcePath, targetPath);
    await unlink(sourcePath);
  },
  downloadFile: jest.fn(),
  onDownloadResumable: jest.fn(() => ({ remove: jest.fn() })),
};

NativeModules.ReactNativeFs = fileSystemNativeModule;
