import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeReferencePhotos } from '../../../../test/support/referencePhotos';
import { createReferencePhotoService } from '../referencePhoto.service';

const ALOE_PHOTO = {
  url: '/reference-photos/0.jpg',
  credit: { author: 'Ada', license: 'CC BY 4.0', sourceUrl: 'https://photos.example/0' },
};

let directory;
let service;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'sunsill-'));
  service = createReferencePhotoService(directory);
});
afterEach(() => rm(directory, { recursive: true, force: true }));

async function listFileNames(speciesId) {
  return (await service.listPhotos(speciesId)).map(photo => path.basename(photo.url));
}

async function editManifest(edit) {
  const manifestPath = path.join(directory, 'photos.tsv');
  await writeFile(manifestPath, edit(await readFile(manifestPath, 'utf8')));
}

describe('listPhotos', () => {
  it('returns the URL and credit of a photo', async () => {
    await writeReferencePhotos(directory, ['Aloe vera']);

    expect(await service.listPhotos('aloe-vera')).toEqual([ALOE_PHOTO]);
  });

  it('returns only the first three photos', async () => {
    await writeReferencePhotos(directory, Array(5).fill('Aloe vera'));

    expect(await listFileNames('aloe-vera')).toEqual(['0.jpg', '1.jpg', '2.jpg']);
  });

  it('finds a photo that is listed under a former name', async () => {
    await writeReferencePhotos(directory, ['Sansevieria trifasciata']);

    expect(await listFileNames('dracaena-trifasciata')).toEqual(['0.jpg']);
  });

  it('does not show a genus-only photo for a species', async () => {
    await writeReferencePhotos(directory, ['Phalaenopsis sp.']);

    expect(await listFileNames('phalaenopsis-amabilis')).toEqual([]);
  });

  it('shows a genus entry its own photos, then those of its species', async () => {
    await writeReferencePhotos(directory, ['Phalaenopsis amabilis', 'Phalaenopsis sp.']);

    expect(await listFileNames('phalaenopsis')).toEqual(['1.jpg', '0.jpg']);
  });

  it('does not show a genus entry a species that has left the genus', async () => {
    await writeReferencePhotos(directory, ['Haworthia attenuata']);

    expect(await listFileNames('haworthia')).toEqual([]);
  });

  it('returns no photos when the directory is missing', async () => {
    await rm(directory, { recursive: true });

    expect(await listFileNames('aloe-vera')).toEqual([]);
  });

  it('picks up a photo that is added after the first call', async () => {
    await writeReferencePhotos(directory, ['Aloe vera']);
    await service.listPhotos('aloe-vera');

    await writeReferencePhotos(directory, ['Aloe vera', 'Aloe vera']);

    expect(await listFileNames('aloe-vera')).toEqual(['0.jpg', '1.jpg']);
  });

  it.each([
    ['a byte order mark', text => `\uFEFF${text}`],
    ['CRLF line endings', text => `${text}\n`.replaceAll('\n', '\r\n')],
    ['a truncated last row', text => `${text}\nAloe vera\tphot`],
    ['a repeated row', text => `${text}\n${text.split('\n')[1]}`],
    ['an unbalanced quotation mark', text => `${text}"12 inch pot`],
  ])('reads a manifest with %s', async (_description, edit) => {
    await writeReferencePhotos(directory, ['Aloe vera']);
    await editManifest(edit);

    expect(await service.listPhotos('aloe-vera')).toEqual([ALOE_PHOTO]);
  });

  it.each([
    ['a missing file', 'photos/0.jpg', 'photos/deleted.jpg'],
    ['a file outside the photo subdirectory', 'photos/0.jpg', 'photos/../photos.tsv'],
    ['no license', 'CC BY 4.0', ''],
    ['a source that is not a web page', 'https://photos.example/0', 'tel:123'],
  ])('omits a row with %s', async (_description, validValue, invalidValue) => {
    await writeReferencePhotos(directory, ['Aloe vera']);
    await editManifest(text => text.replace(validValue, invalidValue));

    expect(await listFileNames('aloe-vera')).toEqual([]);
  });
});
