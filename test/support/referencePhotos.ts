import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

const MANIFEST_HEADER = 'scientific_name\tfile\tauthor\tlicence\tsource_page\tnote';

/** Writes a manifest and one file, `photos/<index>.jpg`, for each of `scientificNames`. */
export async function writeReferencePhotos(directory: string, scientificNames: string[]) {
  await mkdir(path.join(directory, 'photos'), { recursive: true });
  const lines = [MANIFEST_HEADER];
  for (const [index, name] of scientificNames.entries()) {
    const file = `photos/${index}.jpg`;
    await writeFile(path.join(directory, file), name);
    lines.push([name, file, 'Ada', 'CC BY 4.0', `https://photos.example/${index}`, ''].join('\t'));
  }
  await writeFile(path.join(directory, 'photos.tsv'), lines.join('\n'));
}
