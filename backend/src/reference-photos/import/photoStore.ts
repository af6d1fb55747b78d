import { appendFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { Species } from '@sunsill/core';

import { ignoreMissingFile } from '../../files/missingFile';
import { appendManifestRow, PHOTO_SUBDIRECTORY } from '../photoManifest';
import type { PhotoCandidate } from './photoCandidates';

/** Lists the species for which Commons has no further photos, one `speciesId` per line. */
const EXHAUSTED_SPECIES_FILE_NAME = 'exhausted-species.txt';

/** Writes the manifest row last, so that an interrupted import never lists a partial file. */
export async function savePhoto(
  directory: string,
  species: Species,
  { pageId, credit }: PhotoCandidate,
  bytes: Buffer,
): Promise<void> {
  const speciesDirectory = species.scientificName.replaceAll("'", '').replaceAll(' ', '_');
  const file = `${PHOTO_SUBDIRECTORY}/${speciesDirectory}/commons-${pageId}.jpg`;
  const filePath = path.join(directory, file);
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, bytes);
  await appendManifestRow(directory, {
    scientific_name: species.scientificName,
    file,
    author: credit.author,
    licence: credit.license,
    source_page: credit.sourceUrl,
  });
}

export async function readExhaustedSpeciesIds(directory: string): Promise<Set<string>> {
  const filePath = path.join(directory, EXHAUSTED_SPECIES_FILE_NAME);
  const text = await readFile(filePath, 'utf8').catch(ignoreMissingFile);
  return new Set(text?.split(/\s+/));
}

export async function markSpeciesExhausted(directory: string, species: Species): Promise<void> {
  await mkdir(directory, { recursive: true });
  await appendFile(path.join(directory, EXHAUSTED_SPECIES_FILE_NAME), `${species.speciesId}\n`);
}
