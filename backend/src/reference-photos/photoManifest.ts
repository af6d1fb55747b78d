import { appendFile, readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { ignoreMissingFile } from '../files/missingFile';

export const PHOTO_SUBDIRECTORY = 'photos';

const MANIFEST_FILE_NAME = 'photos.tsv';

/** The router serves only the photo subdirectory, and no path segment that starts with a dot. */
function isServedPath(file: string): boolean {
  return file.startsWith(`${PHOTO_SUBDIRECTORY}/`) && !file.includes('/.');
}

const manifestRowSchema = z.object({
  scientific_name: z.string(),
  /** Relative to the manifest, with forward slashes. */
  file: z.string().trim().refine(isServedPath),
  /** Empty where the license requires no attribution and the author is unknown. */
  author: z.string().trim(),
  licence: z.string().trim().min(1),
  source_page: z.url({ protocol: /^https?$/ }),
});
export type ManifestRow = z.infer<typeof manifestRowSchema>;

async function readManifestText(directory: string): Promise<string> {
  const manifestPath = path.join(directory, MANIFEST_FILE_NAME);
  return (await readFile(manifestPath, 'utf8').catch(ignoreMissingFile)) ?? '';
}

/** Returns a value that changes whenever the manifest does. */
export async function getManifestVersion(directory: string): Promise<string> {
  const stats = await stat(path.join(directory, MANIFEST_FILE_NAME)).catch(ignoreMissingFile);
  return stats ? `${stats.mtimeMs}:${stats.size}` : 'missing';
}

/** Omits rows without a license or a source page, because their photos cannot be credited. */
export async function readManifest(directory: string): Promise<ManifestRow[]> {
  const records: unknown[] = parse(await readManifestText(directory), {
    bom: true,
    columns: true,
    delimiter: '\t',
    quote: false,
    record_delimiter: ['\r\n', '\n'],
    relax_column_count: true,
  });
  return records.flatMap(record => manifestRowSchema.safeParse(record).data ?? []);
}

/** Follows the column order of an existing manifest, and leaves its extra columns empty. */
export async function appendManifestRow(directory: string, row: ManifestRow): Promise<void> {
  const text = await readManifestText(directory);
  const header = text.split('\n', 1)[0] || Object.keys(manifestRowSchema.shape).join('\t');
  const values: Record<string, string> = row;
  const cells = header.split('\t').map(column => values[column.trim()]?.replace(/\s+/g, ' '));

  const missingHeader = text === '' ? header : '';
  const missingNewline = text.endsWith('\n') ? '' : '\n';
  await appendFile(
    path.join(directory, MANIFEST_FILE_NAME),
    `${missingHeader}${missingNewline}${cells.join('\t')}\n`,
  );
}
