import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';

import { type Label, parseLabel } from './labels';

const MANIFEST_FILE_NAME = 'manifest.tsv';
const PHOTO_FILE_PATTERN = /^[^.].*\.(jpe?g|png|webp)$/i;

export interface LabeledPhoto {
  filePath: string;
  label: Label;
  /** The photo's origin. One source tends to repeat one plant, so it is never split across folds. */
  source: string;
}

/** Maps absolute photo paths to the sources that the manifest in `directory` gives them. */
async function readSources(directory: string): Promise<Map<string, string>> {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  if (!existsSync(manifestPath)) return new Map();

  const rows = parse<{ file: string; source: string }>(await readFile(manifestPath), {
    bom: true,
    columns: true,
    delimiter: '\t',
    quote: false,
    skip_empty_lines: true,
  });
  return new Map(rows.map(({ file, source }) => [path.resolve(directory, file), source]));
}

async function listDirectory(directory: string): Promise<LabeledPhoto[]> {
  const sources = await readSources(path.dirname(directory));
  const relativePaths = (await readdir(directory, { recursive: true })).sort();
  const photos = relativePaths.flatMap(relativePath => {
    const [labelName = '', fileName = ''] = relativePath.split(path.sep);
    if (!PHOTO_FILE_PATTERN.test(fileName)) return [];

    const filePath = path.join(directory, relativePath);
    return { filePath, label: parseLabel(labelName), source: sources.get(filePath) ?? directory };
  });
  if (photos.length === 0) {
    throw new Error(`${directory} has no photos laid out as <Genus_species>/<name>.jpg.`);
  }
  return photos;
}

/** Each of `directories` holds one subdirectory per label, and may have a manifest beside it. */
export async function listLabeledPhotos(directories: string[]): Promise<LabeledPhoto[]> {
  const lists = await Promise.all(
    directories.map(directory => listDirectory(path.resolve(directory))),
  );
  return lists.flat();
}
