import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { findSpeciesById } from '@sunsill/core';
import sharp from 'sharp';

import { startFakeCommonsServer } from '../../../../../test/fakes/fakeCommonsServer';
import { writeReferencePhotos } from '../../../../../test/support/referencePhotos';
import { createReferencePhotoService } from '../../referencePhoto.service';
import { importReferencePhotos } from '../importReferencePhotos';

const FIRST_ALOE_FILE = 'photos/Aloe_vera/commons-1.jpg';

let commons;
let directory;
let logLines;

beforeEach(async () => {
  commons = await startFakeCommonsServer();
  directory = path.join(await mkdtemp(path.join(tmpdir(), 'sunsill-')), 'reference-photos');
  logLines = [];
});
afterEach(async () => {
  await commons.close();
  await rm(path.dirname(directory), { recursive: true });
});

function addCommonsFiles(count, file = { category: 'Aloe vera' }) {
  for (let index = 0; index < count; index++) {
    commons.files.push({ pageId: commons.files.length + 1, ...file });
  }
}

function runImport(options = {}) {
  return importReferencePhotos({
    settings: { REFERENCE_PHOTO_DIRECTORY: directory, COMMONS_API_URL: commons.apiUrl },
    logger: { info: line => logLines.push(line), warn: line => logLines.push(line) },
    catalog: [findSpeciesById('aloe-vera')],
    sleep: () => Promise.resolve(),
    ...options,
  });
}

async function listFileNames(speciesId = 'aloe-vera') {
  const photos = await createReferencePhotoService(directory).listPhotos(speciesId);
  return photos.map(photo => path.basename(photo.url, '.jpg'));
}

describe('importReferencePhotos', () => {
  it('stores a photo with its credit', async () => {
    addCommonsFiles(1);

    await runImport();

    const [photo] = await createReferencePhotoService(directory).listPhotos('aloe-vera');
    expect(photo.credit).toEqual({
      author: 'Ada',
      license: 'CC BY-SA 4.0',
      sourceUrl: 'https://commons.example/wiki/File:Photo_1.jpg',
    });
  });

  it('resizes a photo to 960 px on its long edge', async () => {
    addCommonsFiles(1);

    await runImport();

    const metadata = await sharp(path.join(directory, FIRST_ALOE_FILE)).metadata();
    expect(metadata).toMatchObject({ format: 'jpeg', width: 720, height: 960 });
  });

  it('starts with the most popular species', async () => {
    addCommonsFiles(1);
    addCommonsFiles(1, { category: 'Monstera deliciosa' });
    const controller = new AbortController();

    await runImport({
      catalog: undefined,
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });

    expect(await listFileNames('monstera-deliciosa')).toEqual(['commons-2']);
  });

  it('adds only the missing photos to an existing manifest', async () => {
    await writeReferencePhotos(directory, ['Aloe barbadensis', 'Aloe vera']);
    addCommonsFiles(3);

    await runImport();

    expect(await listFileNames()).toEqual(['0', '1', 'commons-1']);
    expect(logLines).toEqual(['Reference photo import finished: 1 added.']);
  });

  it.each([
    ['aloe-vera', { title: 'Aloe vera on a sill' }],
    ['aloe-vera', { category: 'Aloe barbadensis' }],
    ['sedum-rubrotinctum', { category: 'Sedum × rubrotinctum' }],
    ['rosa', { category: 'Rosa cultivars' }],
  ])('finds %s by %j', async (speciesId, file) => {
    addCommonsFiles(1, file);

    await runImport({ catalog: [findSpeciesById(speciesId)] });

    expect(await listFileNames(speciesId)).toEqual(['commons-1']);
  });

  it.each([0, 1, 3])('sends no request after a finished run that found %i photos', async count => {
    addCommonsFiles(count);
    await runImport();
    commons.requests.length = 0;

    expect(await runImport()).toBe(true);
    expect(commons.requests).toEqual([]);
  });

  it('resumes a species whose import was interrupted', async () => {
    addCommonsFiles(3);
    const controller = new AbortController();
    commons.responseOverrides.set(3, () => controller.abort());
    await runImport({ signal: controller.signal });

    await runImport();

    expect(await listFileNames()).toEqual(['commons-1', 'commons-2', 'commons-3']);
    expect(logLines).toEqual(['Reference photo import finished: 2 added.']);
  });

  it('replaces a deleted photo with a different one', async () => {
    addCommonsFiles(4);
    await runImport();
    await rm(path.join(directory, FIRST_ALOE_FILE));

    await runImport();

    expect(await listFileNames()).toEqual(['commons-2', 'commons-3', 'commons-4']);
  });

  it.each([
    ['missing', response => response.sendStatus(404)],
    ['not an image', response => response.send('<html>Error</html>')],
  ])('skips a download that is %s', async (_description, respond) => {
    addCommonsFiles(2);
    commons.responseOverrides.set(2, respond);

    await runImport();

    expect(await listFileNames()).toEqual(['commons-2']);
  });

  it('stops after five failed downloads in a row', async () => {
    const thumburl = new URL('/missing', commons.apiUrl).href;
    addCommonsFiles(20, { category: 'Aloe vera', imageInfo: { thumburl } });

    expect(await runImport()).toBe(false);
    expect(commons.requests.filter(request => request.path === '/missing')).toHaveLength(5);
  });

  it('logs one line and writes nothing when the connection fails', async () => {
    commons.responseOverrides.set(1, response => response.destroy());

    await runImport({ catalog: undefined });

    expect(logLines).toEqual([expect.stringMatching(/^Reference photo import stopped .*$/)]);
    expect(existsSync(directory)).toBe(false);
  });
});
