import { EventEmitter, once } from 'node:events';

import { findSpeciesById, identifyResultSchema } from '@sunsill/core';
import sharp from 'sharp';

import { readError, readJson } from '../../../../test/support/accountClient';
import { createPhotoForm, createSolidJpeg } from '../../../../test/support/photoRequests';
import { COLOR_COPIES, INVALID_UPLOADS } from '../../../../test/support/pictureCopies';
import { writeReferencePhotos } from '../../../../test/support/referencePhotos';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { startTestServer } from '../../../../test/support/testServer';
import { createTinyIdentifier } from '../../../../test/support/tinyIdentifier';

function postIdentify({ url }, body, signal?) {
  return fetch(`${url}/identify`, { method: 'POST', body, signal });
}

describe('POST /identify', () => {
  let server, identifier, pictures;

  async function identifyPicture(picture) {
    return identifyResultSchema.parse(
      await readJson(postIdentify(server, createPhotoForm(picture))),
    );
  }

  beforeAll(async () => {
    ({ identifier, pictures } = await createTinyIdentifier());
    server = await startTestServer({ identifier });
    await writeReferencePhotos(server.settings.REFERENCE_PHOTO_DIRECTORY, ['Monstera deliciosa']);
  });
  afterAll(() => Promise.all([server.close(), identifier.close()]));

  it('names the species with its care basics', async () => {
    const { light, watering } = findSpeciesById('monstera-deliciosa');

    const { suggestions } = await identifyPicture(pictures.monstera);

    expect(suggestions[0]).toMatchObject({
      scientificName: 'Monstera deliciosa',
      commonName: 'Monstera',
      petSafe: 'toxic',
      light,
      watering,
    });
  });

  it('returns three suggestions in descending confidence', async () => {
    const { suggestions } = await identifyPicture(pictures.palm);

    const confidences = suggestions.map(({ confidence }) => confidence);
    expect(confidences).toHaveLength(3);
    expect(confidences).toEqual(confidences.toSorted((left, right) => right - left));
  });

  it('lists reference photos with their credits', async () => {
    const { suggestions } = await identifyPicture(pictures.monstera);

    expect(suggestions[0]).toMatchObject({
      referencePhotoUrls: ['/reference-photos/0.jpg'],
      referencePhotoCredits: [{ author: 'Ada' }],
    });
  });

  it('names no toxic lookalike for a certain match to a safe species', async () => {
    const result = await identifyPicture(pictures.spiderPlant);

    expect(result.suggestions[0].petSafe).toBe('safe');
    expect(result.toxicLookalikeId).toBeNull();
  });

  it('names the toxic lookalike of an uncertain match', async () => {
    expect((await identifyPicture(pictures.palm)).toxicLookalikeId).toBe('cycas-revoluta');
  });

  it('suggests nothing for a picture without a plant', async () => {
    expect((await identifyPicture(pictures.nonPlant)).suggestions).toEqual([]);
  });

  it.each(COLOR_COPIES)('names the same species for a %s copy', async (_name, copy) => {
    const { suggestions } = await identifyPicture(await copy(pictures.spiderPlant));

    expect(suggestions[0].speciesId).toBe('chlorophytum-comosum');
  });

  it.each([
    ['a grayscale copy', image => image.toColorspace('b-w')],
    ['a single pixel', image => image.resize(1, 1)],
    ['a 3000 × 2 strip', image => image.resize(3000, 2, { fit: 'fill' })],
  ])('accepts %s', async (_name, transform) => {
    const picture = await transform(sharp(pictures.palm)).toBuffer();

    expect((await postIdentify(server, createPhotoForm(picture))).status).toBe(200);
  });

  it.each(INVALID_UPLOADS)(
    'refuses %s and then continues',
    async (_name, status, code, createBody) => {
      const error = await readError(postIdentify(server, createBody(pictures.monstera)));

      expect(error).toMatchObject({ status, code });
      expect((await identifyPicture(pictures.monstera)).suggestions).not.toEqual([]);
    },
  );

  it('gives each of 20 concurrent requests its own answer', async () => {
    const batch = Array(10).fill([pictures.monstera, pictures.spiderPlant]).flat();

    const results = await Promise.all(batch.map(identifyPicture));

    expect(results.map(({ suggestions }) => suggestions[0].commonName)).toEqual(
      Array(10).fill(['Monstera', 'Spider Plant']).flat(),
    );
  });
});

describe('POST /identify without a model', () => {
  const server = setUpTestServer();

  it('answers 503', async () => {
    const error = await readError(postIdentify(server, createPhotoForm(await createSolidJpeg())));

    expect(error).toMatchObject({ status: 503, code: 'model_unavailable' });
  });
});

describe('POST /identify with a slow identifier', () => {
  const calls = new EventEmitter();
  const identify = (_photo, signal) => new Promise(() => calls.emit('call', signal));
  const server = setUpTestServer({ identifier: { isReady: () => true, identify } });

  it('aborts the identification when the client disconnects', async () => {
    const client = new AbortController();
    postIdentify(server, createPhotoForm(await createSolidJpeg()), client.signal).catch(() => {});
    const [signal] = await once(calls, 'call');
    expect(signal.aborted).toBe(false);

    client.abort();

    await expect(once(signal, 'abort')).resolves.toHaveLength(1);
  });
});
