import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { findSpeciesByScientificName, type PhotoCredit } from '@sunsill/core';

import { ignoreMissingFile } from './missingFile';
import {
  getManifestVersion,
  type ManifestRow,
  PHOTO_SUBDIRECTORY,
  readManifest,
} from './photoManifest';

export const REFERENCE_PHOTO_ROUTE = '/reference-photos';
export const PHOTOS_PER_SPECIES = 3;

interface ReferencePhoto {
  /** Relative to the server's base URL. */
  url: string;
  credit: PhotoCredit;
}

export interface ReferencePhotoService {
  /** Returns up to `PHOTOS_PER_SPECIES` photos, in manifest order. */
  listPhotos(speciesId: string): Promise<ReferencePhoto[]>;
}

type PhotoIndex = Map<string, ReferencePhoto[]>;

function convertToPhoto(row: ManifestRow): ReferencePhoto {
  const pathSegments = row.file.split('/').slice(1).map(encodeURIComponent);
  return {
    url: [REFERENCE_PHOTO_ROUTE, ...pathSegments].join('/'),
    credit: { author: row.author, license: row.licence, sourceUrl: row.source_page },
  };
}

/** Returns one manifest row for each file that exists in the photo subdirectory. */
async function readAvailableRows(directory: string): Promise<ManifestRow[]> {
  const rows = await readManifest(directory);
  const photoDirectory = path.join(directory, PHOTO_SUBDIRECTORY);
  const entries = await readdir(photoDirectory, { recursive: true }).catch(ignoreMissingFile);
  const files = new Set(
    entries?.map(entry => [PHOTO_SUBDIRECTORY, ...entry.split(path.sep)].join('/')),
  );
  const rowsByFile = new Map(rows.map(row => [row.file, row]));
  return [...rowsByFile.values()].filter(row => files.has(row.file));
}

function indexPhotos(rows: ManifestRow[]): PhotoIndex {
  const index: PhotoIndex = new Map();
  const addPhoto = (scientificName: string, row: ManifestRow) => {
    const species = findSpeciesByScientificName(scientificName);
    if (!species) return;
    const photos = index.get(species.speciesId) ?? [];
    const photo = convertToPhoto(row);
    if (photos.length < PHOTOS_PER_SPECIES && !photos.some(({ url }) => url === photo.url)) {
      index.set(species.speciesId, [...photos, photo]);
    }
  };

  for (const row of rows) addPhoto(row.scientific_name, row);
  // A genus entry with too few photos of its own also shows those of its species.
  for (const row of rows) {
    const currentName = findSpeciesByScientificName(row.scientific_name)?.scientificName;
    const [genus = ''] = (currentName ?? row.scientific_name).split(' ');
    addPhoto(genus, row);
  }
  return index;
}

/** Reloads `directory` whenever its manifest changes. A missing `directory` has no photos. */
export function createReferencePhotoService(directory: string): ReferencePhotoService {
  let cache: { version: string; index: Promise<PhotoIndex> } | undefined;

  async function loadIndex(): Promise<PhotoIndex> {
    try {
      return indexPhotos(await readAvailableRows(directory));
    } catch (error) {
      cache = undefined;
      throw error;
    }
  }

  return {
    async listPhotos(speciesId) {
      const version = await getManifestVersion(directory);
      if (cache?.version !== version) cache = { version, index: loadIndex() };
      return (await cache.index).get(speciesId) ?? [];
    },
  };
}
