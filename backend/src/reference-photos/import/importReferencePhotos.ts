import { setTimeout } from 'node:timers/promises';

import { type Species, SPECIES_CATALOG } from '@sunsill/core';

import { createReferencePhotoService, PHOTOS_PER_SPECIES } from '../referencePhoto.service';
import { createCommonsClient } from './commonsClient';
import type { ImportSettings } from './importSettings';
import { readExhaustedSpeciesIds } from './photoStore';
import { createSpeciesImporter } from './speciesImporter';

interface ImportProgress {
  species: Species;
  savedCount: number;
  completedSpeciesCount: number;
  totalSpeciesCount: number;
}

interface ImportOptions {
  settings: ImportSettings;
  logger: { info(message: string): void; warn(message: string): void };
  signal?: AbortSignal;
  onProgress?: (progress: ImportProgress) => void;
  /** In import order. */
  catalog?: readonly Species[];
  sleep?: (durationMs: number) => Promise<void>;
}

async function listPendingSpecies(directory: string, catalog: readonly Species[]) {
  const exhaustedIds = await readExhaustedSpeciesIds(directory);
  const service = createReferencePhotoService(directory);
  const pendingSpecies = [];
  for (const species of catalog.filter(({ speciesId }) => !exhaustedIds.has(speciesId))) {
    const missingCount = PHOTOS_PER_SPECIES - (await service.listPhotos(species.speciesId)).length;
    if (missingCount > 0) pendingSpecies.push({ species, missingCount });
  }
  return pendingSpecies;
}

async function importPendingSpecies({
  settings,
  signal,
  onProgress,
  catalog = SPECIES_CATALOG,
  sleep = durationMs => setTimeout(durationMs, undefined, { signal }),
}: ImportOptions): Promise<number> {
  const directory = settings.REFERENCE_PHOTO_DIRECTORY;
  const client = createCommonsClient({ settings, signal, sleep });
  const importer = await createSpeciesImporter(directory, client);
  const pendingSpecies = await listPendingSpecies(directory, catalog);
  const totalSpeciesCount = pendingSpecies.length;

  let totalSavedCount = 0;
  for (const [index, { species, missingCount }] of pendingSpecies.entries()) {
    const savedCount = await importer.importPhotos(species, missingCount);
    signal?.throwIfAborted();
    totalSavedCount += savedCount;
    onProgress?.({ species, savedCount, completedSpeciesCount: index + 1, totalSpeciesCount });
  }
  return totalSavedCount;
}

/** `fetch` reports every network failure as "fetch failed", with the reason in `cause`. */
function describeError({ message, cause }: Error): string {
  const code = (cause as NodeJS.ErrnoException | undefined)?.code;
  return (code ? `${message}: ${code}` : message).replace(/\s+/g, ' ');
}

/**
 * Adds photos from Wikimedia Commons for the species that have too few, and returns whether the
 * import finished. It logs at most one line and never rejects, so it can run in the background.
 */
export async function importReferencePhotos(options: ImportOptions): Promise<boolean> {
  const { logger, signal } = options;
  try {
    const savedCount = await importPendingSpecies(options);
    if (savedCount > 0) logger.info(`Reference photo import finished: ${savedCount} added.`);
    return true;
  } catch (error) {
    if (!signal?.aborted) {
      const reason = describeError(error as Error);
      logger.warn(`Reference photo import stopped (${reason}). The next run resumes it.`);
    }
    return false;
  }
}
