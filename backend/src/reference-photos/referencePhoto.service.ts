import { stat } from 'node:fs/promises';
import path from 'node:path';

import { findSpeciesByScientificName, type PhotoCredit } from '@sunsill/core';

import { ignoreMissingFile } from '../files/missingFile';
import { getManifestVersion, type ManifestRow, readManifest } from './photoManifest';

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

/** Keyed by `speciesId`. */
type ManifestIndex = Map<string, ManifestRow[]>;

function convertToPhoto(row: ManifestRow): ReferencePhoto {
  const pathSegments = row.file.split('/').slice(1).map(encodeURIComponent);
  return {
    url: [REFERENCE_PHOTO_ROUTE, ...pathSegments].join('/'),
    credit: { author: row.author, license: row.licence, sourceUrl: row.source_page },
  };
}

function indexRows(rows: ManifestRow[]): ManifestIndex {
  const index: ManifestIndex = new Map();
  const addRow = (scientificName: string, row: ManifestRow) => {
    const species = findSpeciesByScientificName(scientificName);
    if (!species) return;
    const speciesRows = index.get(species.speciesId) ?? [];
    if (!speciesRows.some(({ file }) => file === row.file)) speciesRows.push(row);
    index.set(species.speciesId, speciesRows);
  };

  for (const row of rows) addRow(row.scientific_name, row);
  // A genus entry with too few photos of its own also shows those of its species.
  for (const row of rows) {
    const currentName = findSpeciesByScientificName(row.scientific_name)?.scientificName;
    const [genus = ''] = (currentName ?? row.scientific_name).split(' ');
    addRow(genus, row);
  }
  return index;
}

async function listExistingPhotos(directory: string, rows: ManifestRow[]) {
  const photos: ReferencePhoto[] = [];
  for (const row of rows) {
    const stats = await stat(path.join(directory, row.file)).catch(ignoreMissingFile);
    if (stats?.isFile()) photos.push(convertToPhoto(row));
    if (photos.length === PHOTOS_PER_SPECIES) break;
  }
  return photos;
}

/** Reloads `directory` whenever its manifest changes. A missing `directory` has no photos. */
export function createReferencePhotoService(directory: string): ReferencePhotoService {
  let cache: { version: string; index: Promise<ManifestIndex> } | undefined;

  async function loadIndex(): Promise<ManifestIndex> {
    try {
      return indexRows(await readManifest(directory));
    } catch (error) {
      cache = undefined;
      throw error;
    }
  }

  return {
    async listPhotos(speciesId) {
      const version = await getManifestVersion(directory);
      if (cache?.version !== version) cache = { version, index: loadIndex() };
      return listExistingPhotos(directory, (await cache.index).get(speciesId) ?? []);
    },
  };
}
