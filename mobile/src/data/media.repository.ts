import { PHOTO_JPEG_QUALITY } from '@sunsill/core';

import type { Database } from '../platform/Database';
import type { FileStore } from '../platform/FileStore';
import type { Services } from '../platform/Services';

const THUMBNAIL_PREFIX = 'thumbnail-';
const THUMBNAIL_EDGE_PIXELS = 560;

export function getThumbnailFileName(fileName: string): string {
  return THUMBNAIL_PREFIX + fileName;
}

/** Stores a temporary image with its thumbnail. The thumbnail goes first, so no image lacks one. */
export async function writeMediaFile(
  { fileStore, imageResizer }: Pick<Services, 'fileStore' | 'imageResizer'>,
  temporaryUri: string,
  fileName: string,
): Promise<void> {
  const thumbnailUri = await imageResizer.resizeImage(temporaryUri, {
    maxEdgePixels: THUMBNAIL_EDGE_PIXELS,
    format: fileName.endsWith('.png') ? 'PNG' : 'JPEG',
    quality: PHOTO_JPEG_QUALITY,
  });
  await fileStore.moveFile(thumbnailUri, getThumbnailFileName(fileName));
  await fileStore.moveFile(temporaryUri, fileName);
}

export async function listStoredMedia(fileStore: FileStore): Promise<string[]> {
  const fileNames = await fileStore.listFileNames();
  return fileNames.filter(fileName => !fileName.startsWith(THUMBNAIL_PREFIX));
}

/** Never rejects: a file that remains is unreferenced and is deleted at the next launch. */
export async function deleteMediaFiles(fileStore: FileStore, fileNames: string[]): Promise<void> {
  const allFileNames = [...fileNames, ...fileNames.map(getThumbnailFileName)];
  await Promise.allSettled(allFileNames.map(fileName => fileStore.deleteFile(fileName)));
}

/** Reads the name of every media file that a live record references. */
export async function readReferencedMedia(database: Database): Promise<string[]> {
  const rows = await database.query<{ fileName: string | null }>(
    `SELECT photoFileName AS fileName FROM plants WHERE deletedAt IS NULL
     UNION SELECT cutoutFileName FROM plants WHERE deletedAt IS NULL
     UNION SELECT photoFileName FROM journalEntries WHERE deletedAt IS NULL`,
  );
  return rows.map(row => row.fileName).filter(fileName => fileName !== null);
}
