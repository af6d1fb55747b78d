import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  readdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import type { FileStore } from '../../platform/FileStore';
import { MEDIA_DIRECTORY_NAME } from './storageNames';

const MEDIA_DIRECTORY = `${DocumentDirectoryPath}/${MEDIA_DIRECTORY_NAME}`;
const FILE_SCHEME = 'file://';

const getMediaPath = (fileName: string) => `${MEDIA_DIRECTORY}/${fileName}`;
const getTemporaryPath = (fileName: string) => `${CachesDirectoryPath}/${fileName}`;

// react-native-fs takes raw paths, while the other libraries exchange percent-encoded URIs.
const convertPathToUri = (path: string) => FILE_SCHEME + encodeURI(path);
const convertUriToPath = (uri: string) => decodeURIComponent(uri.replace(FILE_SCHEME, ''));

const getUri = (fileName: string) => convertPathToUri(getMediaPath(fileName));

async function deleteFile(fileName: string): Promise<void> {
  const path = getMediaPath(fileName);
  if (await exists(path)) await unlink(path);
}

/** Resolves with the HTTP status code. */
function downloadToPath(path: string, url: string, headers: Record<string, string>) {
  return new Promise<number>((resolve, reject) => {
    const { promise } = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      // On iOS, an interrupted download that could resume never settles `promise`.
      resumable: () => reject(new Error(`The download of ${url} was interrupted`)),
    });
    promise.then(result => resolve(result.statusCode), reject);
  });
}

export const documentsFileStore: FileStore = {
  getUri,
  deleteFile,
  async listFileNames() {
    await mkdir(MEDIA_DIRECTORY);
    return readdir(MEDIA_DIRECTORY);
  },
  async moveFile(temporaryUri, fileName) {
    await mkdir(MEDIA_DIRECTORY);
    // iOS refuses to move onto an existing file.
    await deleteFile(fileName);
    await moveFile(convertUriToPath(temporaryUri), getMediaPath(fileName));
  },
  async writeTemporaryFile(fileName, base64) {
    const path = getTemporaryPath(fileName);
    await writeFile(path, base64, 'base64');
    return convertPathToUri(path);
  },
  async downloadTemporaryFile(fileName, url, headers) {
    const path = getTemporaryPath(fileName);
    return { status: await downloadToPath(path, url, headers), uri: convertPathToUri(path) };
  },
  appendToForm(form, fieldName, fileName) {
    const type = fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
    form.append(fieldName, { uri: getUri(fileName), name: fileName, type });
  },
};
