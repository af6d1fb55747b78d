import { randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync } from 'node:fs';
import { readdir, rename, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import type { FileStore } from '@sunsill/mobile/src/platform/FileStore';
import type { ImageResizer } from '@sunsill/mobile/src/platform/ImageResizer';
import sharp from 'sharp';

/** Stores files in `<documentsDirectory>/media`. URIs are plain paths. */
export function createNodeFileStore(documentsDirectory: string): FileStore {
  const mediaDirectory = path.join(documentsDirectory, 'media');
  mkdirSync(mediaDirectory, { recursive: true });
  const getUri = (fileName: string) => path.join(mediaDirectory, fileName);

  return {
    getUri,
    listFileNames: () => readdir(mediaDirectory),
    moveFile: (temporaryUri, fileName) => rename(temporaryUri, getUri(fileName)),
    deleteFile: fileName => rm(getUri(fileName), { force: true }),
    async writeTemporaryFile(fileName, base64) {
      const uri = path.join(documentsDirectory, fileName);
      await writeFile(uri, base64, 'base64');
      return uri;
    },
    async downloadTemporaryFile(fileName, url, headers) {
      const uri = path.join(documentsDirectory, fileName);
      const response = await new Promise<http.IncomingMessage>((resolve, reject) => {
        http.get(url, { headers }, resolve).on('error', reject);
      });
      await writeFile(uri, response);
      return { status: response.statusCode, uri };
    },
    appendToForm(form, fieldName, fileName) {
      form.append(fieldName, new Blob([readFileSync(getUri(fileName))]), fileName);
    },
  };
}

export function createNodeImageResizer(temporaryDirectory: string): ImageResizer {
  return {
    async resizeImage(uri, { maxEdgePixels, format, quality }) {
      const outputPath = path.join(temporaryDirectory, randomUUID());
      const image = sharp(uri)
        .autoOrient()
        .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true });
      await (format === 'PNG' ? image.png() : image.jpeg({ quality })).toFile(outputPath);
      return outputPath;
    },
  };
}
