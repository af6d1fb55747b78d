import type { Species } from '@sunsill/core';

import { decodePhoto, inspectPhoto } from '../../images/photo';
import { readManifest } from '../photoManifest';
import { type CommonsClient, THUMBNAIL_WIDTH } from './commonsClient';
import { buildSearchQueries } from './commonsQueries';
import { type PhotoCandidate, selectPhotoCandidates } from './photoCandidates';
import { markSpeciesExhausted, savePhoto } from './photoStore';

const JPEG_QUALITY = 78;

/** One failed download is a broken file. This many in a row is an outage or a block. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 5;

interface SpeciesImporter {
  /** Saves up to `maxCount` photos that the manifest does not list yet, and returns how many. */
  importPhotos(species: Species, maxCount: number): Promise<number>;
}

/** Re-encoding also removes the metadata, including the location. */
async function resizePhoto(bytes: Buffer): Promise<Buffer> {
  return decodePhoto(await inspectPhoto(bytes), image =>
    image
      .resize(THUMBNAIL_WIDTH, THUMBNAIL_WIDTH, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: JPEG_QUALITY, mozjpeg: true })
      .toBuffer(),
  );
}

export async function createSpeciesImporter(
  directory: string,
  client: CommonsClient,
): Promise<SpeciesImporter> {
  const knownSourceUrls = new Set((await readManifest(directory)).map(row => row.source_page));
  let consecutiveFailureCount = 0;

  async function* findNewCandidates(species: Species): AsyncGenerator<PhotoCandidate> {
    for (const query of buildSearchQueries(species)) {
      for (const candidate of selectPhotoCandidates(await client.searchFiles(query))) {
        if (knownSourceUrls.has(candidate.credit.sourceUrl)) continue;
        knownSourceUrls.add(candidate.credit.sourceUrl);
        yield candidate;
      }
    }
  }

  async function downloadPhoto({ downloadUrl }: PhotoCandidate): Promise<Buffer | undefined> {
    try {
      const bytes = await resizePhoto(await client.downloadFile(downloadUrl));
      consecutiveFailureCount = 0;
      return bytes;
    } catch (error) {
      consecutiveFailureCount++;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) throw error;
      return undefined;
    }
  }

  return {
    async importPhotos(species, maxCount) {
      let savedCount = 0;
      let hasFailedDownload = false;
      for await (const candidate of findNewCandidates(species)) {
        const bytes = await downloadPhoto(candidate);
        if (!bytes) {
          hasFailedDownload = true;
          continue;
        }
        await savePhoto(directory, species, candidate, bytes);
        savedCount++;
        if (savedCount === maxCount) return savedCount;
      }
      if (!hasFailedDownload) await markSpeciesExhausted(directory, species);
      return savedCount;
    },
  };
}
