import { writeFile } from 'node:fs/promises';

import { createPhotoProfile } from '@sunsill/core';
import { createApiClient } from '@sunsill/mobile/src/api/client';
import { identifyPhoto } from '@sunsill/mobile/src/api/identify.service';

import { ApiError } from '../../backend/src/http/apiError';
import { createNodeFileStore } from '../fakes/nodeFiles';
import { writeReferencePhotos } from '../support/referencePhotos';
import { createTemporaryDirectory } from '../support/temporaryDirectory';
import { startTestServer } from '../support/testServer';
import { createTinyIdentifier } from '../support/tinyIdentifier';

const FILE_NAME = 'photo.jpg';
const stalledIdentifier = { isReady: () => true, identify: () => new Promise(() => undefined) };

let identifier, pictures, server;

beforeAll(async () => {
  ({ identifier, pictures } = await createTinyIdentifier());
});
afterEach(closeServer);
afterAll(() => identifier.close());

async function closeServer() {
  await server?.close();
  server = undefined;
}

async function sendPhoto(photo, { url = server.url, timeoutMs = 20_000, signal = undefined } = {}) {
  const apiClient = createApiClient(url);
  apiClient.defaults.timeout = timeoutMs;
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  await writeFile(fileStore.getUri(FILE_NAME), photo);
  return identifyPhoto({ apiClient, fileStore }, FILE_NAME, signal);
}

describe('with a loaded model', () => {
  beforeEach(async () => {
    server = await startTestServer({ identifier, settings: { IDENTIFY_PER_MINUTE: 1 } });
  });

  test('a plant is identified with its care basics', async () => {
    const { result } = await sendPhoto(pictures.monstera);
    expect(result.suggestions[0]).toMatchObject({
      commonName: 'Monstera',
      light: 'bright_indirect',
      watering: 'medium',
      petSafe: 'toxic',
    });
  });

  test('a reference photo URL can be loaded as it is', async () => {
    await writeReferencePhotos(server.settings.REFERENCE_PHOTO_DIRECTORY, ['Monstera deliciosa']);
    const { result } = await sendPhoto(pictures.monstera);
    const response = await fetch(result.suggestions[0].referencePhotoUrls[0]);
    expect(response.status).toBe(200);
  });

  test('no suggestion is prefilled as safe while a toxic look-alike is likely', async () => {
    const { result } = await sendPhoto(pictures.palm);
    const profiles = result.suggestions.map(suggestion =>
      createPhotoProfile(suggestion, result.toxicLookalikeId),
    );
    expect(result.suggestions.map(({ petSafe }) => petSafe)).toContain('safe');
    expect(profiles.map(({ petSafe }) => petSafe)).not.toContain('safe');
  });

  test('a photo without a plant fails with noPlant', async () => {
    expect(await sendPhoto(pictures.nonPlant)).toMatchObject({ reason: 'noPlant' });
  });

  test('a file that is not an image fails with invalidPhoto', async () => {
    expect(await sendPhoto('plain text')).toMatchObject({ reason: 'invalidPhoto' });
  });

  test('a request over the rate limit fails with rateLimited', async () => {
    await sendPhoto(pictures.monstera);
    expect(await sendPhoto(pictures.monstera)).toMatchObject({ reason: 'rateLimited' });
  });
});

test('a server without a model fails with unavailable', async () => {
  server = await startTestServer();
  expect(await sendPhoto(pictures.monstera)).toMatchObject({ reason: 'unavailable' });
});

test('a full queue fails with busy', async () => {
  const identify = () => Promise.reject(new ApiError('server_busy', 'The queue is full.'));
  server = await startTestServer({ identifier: { isReady: () => true, identify } });
  expect(await sendPhoto(pictures.monstera)).toMatchObject({ reason: 'busy' });
});

test('a server that does not answer fails with timeout', async () => {
  server = await startTestServer({ identifier: stalledIdentifier });
  expect(await sendPhoto(pictures.monstera, { timeoutMs: 200 })).toMatchObject({
    reason: 'timeout',
  });
});

test('an aborted request fails with canceled', async () => {
  server = await startTestServer({ identifier: stalledIdentifier });
  const signal = AbortSignal.timeout(200);
  expect(await sendPhoto(pictures.monstera, { signal })).toMatchObject({ reason: 'canceled' });
});

test('an unreachable server fails with offline', async () => {
  server = await startTestServer();
  const { url } = server;
  await closeServer();
  expect(await sendPhoto(pictures.monstera, { url })).toMatchObject({ reason: 'offline' });
});
