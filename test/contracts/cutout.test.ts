import { updateRecord } from '@sunsill/core';
import { createApiClient } from '@sunsill/mobile/src/api/client';
import { getThumbnailFileName } from '@sunsill/mobile/src/data/media.repository';
import { selectCutoutFailure } from '@sunsill/mobile/src/features/cutouts/cutouts.slice';
import { requestCutout } from '@sunsill/mobile/src/features/cutouts/cutouts.thunks';
import { commitEdits, selectRecord } from '@sunsill/mobile/src/store';
import sharp from 'sharp';

import { ModelBackgroundRemover } from '../../backend/src/cutout/modelBackgroundRemover';
import { drawPicture } from '../support/drawnPictures';
import { putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { storeTestPhoto } from '../support/storeTestPhoto';
import { createTestServices, createTestStore } from '../support/testServices';
import { createTinyBackgroundRemover } from '../support/tinyBackgroundRemover';

const backgroundRemover = createTinyBackgroundRemover();

afterAll(() => backgroundRemover.close());

/** Requests the cutout of a drawn picture from a new guest device. */
async function requestPictureCutout(server, pictureName) {
  const edit = putPlant({ displayMode: 'photo' });
  const services = createTestServices({ apiClient: createApiClient(server.url) });
  const { store } = await createTestStore([edit], services);
  const photoFileName = await store.dispatch(storeTestPhoto(await drawPicture(pictureName)));
  await store.dispatch(commitEdits([updateRecord('plant', edit.id, { photoFileName })]));

  await store.dispatch(requestCutout(edit.id));

  const plant = selectRecord(store.getState(), 'plant', edit.id);
  const failure = selectCutoutFailure(store.getState(), plant);
  return { plant, failure, fileStore: services.fileStore };
}

describe('with a loaded model', () => {
  const server = setUpTestServer({ backgroundRemover });

  test("a guest's cutout and its thumbnail are stored with transparency", async () => {
    const { plant, fileStore } = await requestPictureCutout(server, 'monstera');

    for (const fileName of [plant.cutoutFileName, getThumbnailFileName(plant.cutoutFileName)]) {
      const { channels } = await sharp(fileStore.getUri(fileName)).stats();
      expect(channels[3]).toMatchObject({ min: 0, max: 255 });
    }
  });

  test('a photo without a plant fails with noForeground', async () => {
    const { failure } = await requestPictureCutout(server, 'nonPlant');

    expect(failure).toBe('noForeground');
  });
});

describe('with a limit of one request a minute', () => {
  const server = setUpTestServer({ backgroundRemover, settings: { CUTOUT_PER_MINUTE: 1 } });

  test('the second request fails with busy', async () => {
    await requestPictureCutout(server, 'monstera');

    const { failure } = await requestPictureCutout(server, 'monstera');

    expect(failure).toBe('busy');
  });
});

describe('without a model', () => {
  const server = setUpTestServer({ backgroundRemover: new ModelBackgroundRemover() });

  test('a request fails with unexpected', async () => {
    const { failure } = await requestPictureCutout(server, 'monstera');

    expect(failure).toBe('unexpected');
  });
});
