import type { FileStore } from '@sunsill/mobile/src/platform/FileStore';
import { createStore, del, entries, set } from 'idb-keyval';

import { fetchBlob } from './fetchBlob';

function createEntry(blob: Blob) {
  return { blob, uri: URL.createObjectURL(blob) };
}

/** Files are blobs in IndexedDB. Their object URLs change on every load, as iOS paths can. */
export async function openBrowserFileStore(): Promise<FileStore> {
  const store = createStore('sunsill-media', 'files');
  const storedBlobs = await entries<string, Blob>(store);
  const files = new Map(storedBlobs.map(([fileName, blob]) => [fileName, createEntry(blob)]));

  function getEntry(fileName: string) {
    const entry = files.get(fileName);
    if (!entry) throw new Error(`File ${fileName} does not exist`);
    return entry;
  }

  return {
    getUri: fileName => files.get(fileName)?.uri ?? '',
    listFileNames: async () => [...files.keys()],
    async moveFile(temporaryUri, fileName) {
      const blob = await fetchBlob(temporaryUri);
      await set(fileName, blob, store);
      files.set(fileName, createEntry(blob));
      URL.revokeObjectURL(temporaryUri);
    },
    async deleteFile(fileName) {
      files.delete(fileName);
      await del(fileName, store);
    },
    writeTemporaryFile: async (_fileName, base64) =>
      `data:application/octet-stream;base64,${base64}`,
    async downloadTemporaryFile(_fileName, url, headers) {
      const response = await fetch(url, { headers });
      return { status: response.status, uri: URL.createObjectURL(await response.blob()) };
    },
    appendToForm: (form, fieldName, fileName) =>
      form.append(fieldName, getEntry(fileName).blob, fileName),
  };
}
