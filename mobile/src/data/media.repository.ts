import { PHOTO_JPEG_QUALITY } from '@sunsill/core';

import type { Database } from '../platform/Database';
import type { FileStore } from '../platform/FileStore';
import type { Services } from '../platform/Services';
import { DELETED_PLANT_IDS_SQL } from './records.repository';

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

function omitThumbnails(fileNames: string[]): string[] {
  return fileNames.filter(fileName => !fileName.startsWith(THUMBNAIL_PREFIX));
}

export async function listStoredMedia(fileStore: FileStore): Promise<string[]> {
  return omitThumbnails(await fileStore.listFileNames());
}

/** `unreferenced` includes an image of which only the thumbnail exists, as after a failed write. */
export async function scanMediaDirectory({
  database,
  fileStore,
}: Pick<Services, 'database' | 'fileStore'>): Promise<{
  stored: string[];
  unreferenced: string[];
}> {
  const referenced = new Set(await readReferencedMedia(database));
  const fileNames = await fileStore.listFileNames();
  const imageNames = new Set(fileNames.map(fileName => fileName.replace(THUMBNAIL_PREFIX, '')));
  return {
    stored: omitThumbnails(fileNames),
    unreferenced: [...imageNames].filter(fileName => !referenced.has(fileName)),
  };
}

/** Never rejects: a file that remains is unreferenced and is deleted at the next launch. */
export async function deleteMediaFiles(fileStore: FileStore, fileNames: string[]): Promise<void> {
  const allFileNames = [...fileNames, ...fileNames.map(getThumbnailFileName)];
  await Promise.allSettled(allFileNames.map(fileName => fileStore.deleteFile(fileName)));
}

/** Reads the files that live records reference. The journal of a deleted plant references none. */
export async function readReferencedMedia(database: Database): Promise<string[]> {
  const rows = await database.query<{ fileName: string | null }>(
    `SELECT photoFileName AS fileName FROM plants WHERE deletedAt IS NULL
     UNION SELECT cutoutFileName FROM plants WHERE deletedAt IS NULL
     UNION SELECT photoFileName FROM journalEntries
       WHERE deletedAt IS NULL AND plantId NOT IN (${DELETED_PLANT_IDS_SQL})`,
  );
  return rows.map(row => row.fileName).filter(fileName => fileName !== null);
}
