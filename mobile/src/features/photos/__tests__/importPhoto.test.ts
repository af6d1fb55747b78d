import { renameSync } from 'node:fs';
import path from 'node:path';

import { updateRecord } from '@sunsill/core';
import sharp from 'sharp';

import { putPlant } from '../../../../../test/support/editBuilders';
import { createTemporaryDirectory } from '../../../../../test/support/temporaryDirectory';
import { createTestServices, createTestStore } from '../../../../../test/support/testServices';
import { getThumbnailFileName } from '../../../data/media.repository';
import { commitEdits, selectPlants } from '../../../store';
import { importPhoto } from '../importPhoto';
import { selectIsImportingPhoto } from '../photoImport.slice';

async function importLargePhoto() {
  const documentsDirectory = createTemporaryDirectory();
  const { store, services } = await createTestStore([], createTestServices({}, documentsDirectory));
  const sourcePath = path.join(createTemporaryDirectory(), 'source.png');
  await sharp({ create: { width: 3200, height: 2400, channels: 3, background: 'green' } }).toFile(
    sourcePath,
  );
  const fileName = await store.dispatch(importPhoto(sourcePath));
  return { store, services, fileName, documentsDirectory };
}

const readMetadata = (services, fileName) => sharp(services.fileStore.getUri(fileName)).metadata();

test('stores a JPEG with a long edge of 1600 px', async () => {
  const { services, fileName } = await importLargePhoto();

  expect(await readMetadata(services, fileName)).toMatchObject({
    format: 'jpeg',
    width: 1600,
    height: 1200,
  });
});

test('stores a thumbnail', async () => {
  const { services, fileName } = await importLargePhoto();

  expect(await readMetadata(services, getThumbnailFileName(fileName))).toMatchObject({
    width: 560,
  });
});

test('a photo loads after the documents directory is renamed', async () => {
  const { store, services, fileName, documentsDirectory } = await importLargePhoto();
  await store.dispatch(commitEdits([putPlant({ photoFileName: fileName })]));

  const renamedDirectory = `${documentsDirectory}-renamed`;
  renameSync(documentsDirectory, renamedDirectory);
  const updatedServices = createTestServices({ database: services.database }, renamedDirectory);
  const restarted = await createTestStore([], updatedServices);

  const [plant] = selectPlants(restarted.store.getState());
  expect(await readMetadata(updatedServices, plant.photoFileName)).toMatchObject({ width: 1600 });
});

test('a photo that no record references is deleted at the next launch', async () => {
  const { services } = await importLargePhoto();

  await createTestStore([], services);

  expect(await services.fileStore.listFileNames()).toEqual([]);
});

test('a photo is deleted when its record stops referencing it', async () => {
  const { store, services, fileName } = await importLargePhoto();
  const plant = putPlant({ photoFileName: fileName });
  await store.dispatch(commitEdits([plant]));

  await store.dispatch(commitEdits([updateRecord('plant', plant.id, { photoFileName: null })]));

  expect(await services.fileStore.listFileNames()).toEqual([]);
});

test('an import is pending until it settles, even if it fails', async () => {
  const { store } = await createTestStore();

  const failingImport = store.dispatch(importPhoto('missing.jpg'));
  expect(selectIsImportingPhoto(store.getState())).toBe(true);

  await expect(failingImport).rejects.toBeDefined();
  expect(selectIsImportingPhoto(store.getState())).toBe(false);
});
