import { rename, writeFile } from 'node:fs/promises';

import { deleteRecord, MISSING_MEDIA_PAGE_SIZE, updateRecord } from '@sunsill/core';
import { fetchMissingMedia } from '@sunsill/mobile/src/api/media.service';
import { requestSync, signOut } from '@sunsill/mobile/src/features/sync';
import sharp from 'sharp';

import { createUniqueEmail } from '../support/accountClient';
import { putJournalEntry, putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { dropRequest, dropResponse, SyncDevice } from '../support/SyncDevice';
import { createMediaFileName } from '../support/syncRecords';
import { startTestInstance } from '../support/testServer';

const server = setUpTestServer();
const plant = putPlant();

let email: string;
let source: SyncDevice;
beforeEach(async () => {
  email = createUniqueEmail();
  source = await SyncDevice.createSignedIn(server, email, [plant]);
});

/** Adds journal entries with photos and returns the sorted file names. */
async function addPhotos(device: SyncDevice, count: number) {
  const fileNames = await Promise.all(Array.from({ length: count }, () => device.createPhoto()));
  await device.commitEdits(
    fileNames.map(photoFileName => putJournalEntry(plant.id, { photoFileName })),
  );
  return fileNames.sort();
}

async function restorePhotos() {
  return (await SyncDevice.createSignedIn(server, email)).listPhotos();
}

describe('upload', () => {
  test('a finished upload edits no record', async () => {
    await addPhotos(source, 1);
    const recordsBefore = await source.readAllRecords();

    await source.runSync();

    expect(await source.readAllRecords()).toEqual(recordsBefore);
  });

  test('an interrupted upload resumes after a relaunch and repeats no stored file', async () => {
    const fileNames = await addPhotos(source, 8);
    const stopDropping = source.interceptRequests('/media', dropResponse);
    await source.runSync();

    stopDropping();
    await source.relaunch();
    await source.runSync();

    expect(source.requests.filter(({ path }) => path === '/media')).toHaveLength(8);
    expect(await restorePhotos()).toEqual(fileNames);
  });

  test('an outage costs three requests, not one for each file', async () => {
    await addPhotos(source, 8);
    source.interceptRequests('/media', dropRequest);

    await source.runSync();

    expect(source.requests.filter(({ path }) => path === '/media')).toHaveLength(3);
  });

  test('photos count as unsent from the moment that their records are accepted', async () => {
    await addPhotos(source, 2);
    let stateDuringSync;
    source.runBeforeNextResponse(
      '/media/missing',
      async () => (stateDuringSync = source.syncState),
    );

    await source.runSync();

    expect(stateDuringSync).toMatchObject({ changeCount: 0, uploadCount: 2 });
  });

  test('unsent photos are still counted after an offline relaunch', async () => {
    await addPhotos(source, 2);
    source.interceptRequests('/media/missing', dropRequest);
    await source.runSync();

    source.interceptRequests('/sync', dropRequest);
    await source.relaunch();
    await source.runSync();

    expect(source.syncState).toMatchObject({ changeCount: 0, uploadCount: 2 });
  });

  test('a file that the server refuses blocks no other', async () => {
    const fileNames = await addPhotos(source, 8);
    await writeFile(source.services.fileStore.getUri(fileNames.pop()), 'not an image');
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

    await source.runSync();

    expect(await restorePhotos()).toEqual(fileNames);
  });

  test('a full quota is reported and does not stop downloads', async () => {
    const [uploadedFileName] = await addPhotos(source, 1);
    await source.runSync();
    const settings = { MEDIA_QUOTA_MEGABYTES: 0.001 };
    const fullInstance = await startTestInstance(server.resources, { settings });
    const device = await SyncDevice.create(fullInstance);
    await addPhotos(device, 1);

    await device.signIn(email);
    await fullInstance.close();

    expect(device.syncState).toMatchObject({ failure: 'storageFull', uploadCount: 1 });
    expect(await device.listPhotos()).toContain(uploadedFileName);
  });

  test('a requested sync goes ahead of the remaining uploads', async () => {
    await addPhotos(source, 20);
    source.runBeforeNextResponse('/media', () => source.store.dispatch(requestSync()));

    await source.runSync();

    const paths = source.requests.map(({ path }) => path);
    expect(paths.lastIndexOf('/sync')).toBeLessThan(paths.lastIndexOf('/media'));
    expect(source.syncStatus).toBe('synced');
  });

  test('the list of missing files is read past its first page', async () => {
    const fileNames = Array.from({ length: MISSING_MEDIA_PAGE_SIZE + 1 }, () =>
      createMediaFileName(),
    );
    await source.commitEdits(
      fileNames.map(photoFileName => putJournalEntry(plant.id, { photoFileName })),
    );
    await source.runSync();
    const { token } = await source.services.tokenStore.readToken();

    expect(await fetchMissingMedia(source.services.apiClient, token)).toEqual(fileNames.sort());
  });
});

describe('download', () => {
  test('a cutout arrives with its transparency', async () => {
    const cutoutFileName = await source.createPhoto('png');
    await source.commitEdits([updateRecord('plant', plant.id, { cutoutFileName })]);
    await source.runSync();

    const target = await SyncDevice.createSignedIn(server, email);

    const cutout = sharp(target.services.fileStore.getUri(cutoutFileName));
    expect(await cutout.stats()).toMatchObject({ isOpaque: false });
  });

  test('a photo uploaded after its record arrived is fetched by a later sync', async () => {
    const fileNames = await addPhotos(source, 1);
    source.interceptNextRequest('/media', dropRequest);
    await source.runSync();
    const target = await SyncDevice.createSignedIn(server, email);
    expect(await target.listPhotos()).toEqual([]);

    await source.runSync();
    await target.runSync();

    expect(await target.listPhotos()).toEqual(fileNames);
  });

  test('an interrupted download resumes after a relaunch', async () => {
    const fileNames = await addPhotos(source, 8);
    await source.runSync();
    const target = await SyncDevice.create(server);
    const downloadFile = jest.spyOn(target.services.fileStore, 'downloadTemporaryFile');
    downloadFile.mockRejectedValue(new Error('Connection reset'));
    await target.signIn(email);
    expect(target.syncState).toMatchObject({ failure: 'offline', downloadCount: 8 });

    downloadFile.mockRestore();
    await target.relaunch();
    await target.runSync();

    expect(await target.listPhotos()).toEqual(fileNames);
  });

  test('photos arrive after the media directory was temporarily unavailable', async () => {
    const fileNames = await addPhotos(source, 2);
    await source.runSync();
    const directory = `${server.settings.MEDIA_DIRECTORY}/${source.syncState.link.accountId}`;
    await rename(directory, `${directory}.unmounted`);
    const target = await SyncDevice.createSignedIn(server, email);

    await rename(`${directory}.unmounted`, directory);
    await target.runSync();

    expect(await target.listPhotos()).toEqual(fileNames);
  });

  test('a database restored without its photos and token downloads them after sign-in', async () => {
    const fileNames = await addPhotos(source, 2);
    await source.runSync();
    const target = await SyncDevice.create(server, [], { database: source.services.database });

    await target.signIn(email);

    expect(await target.listPhotos()).toEqual(fileNames);
  });

  test('a download that finishes after sign-out is discarded', async () => {
    await addPhotos(source, 1);
    await source.runSync();
    const target = await SyncDevice.create(server);
    const { fileStore } = target.services;
    const { downloadTemporaryFile } = fileStore;
    fileStore.downloadTemporaryFile = (...args) =>
      downloadTemporaryFile(...args).finally(() => target.store.dispatch(signOut('remove')));

    await target.signIn(email);

    expect(await fileStore.listFileNames()).toEqual([]);
  });

  test('deleting a plant deletes its photo on another device', async () => {
    const photoFileName = await source.createPhoto();
    await source.commitEdits([updateRecord('plant', plant.id, { photoFileName })]);
    await source.runSync();
    const target = await SyncDevice.createSignedIn(server, email);
    expect(await target.listPhotos()).toEqual([photoFileName]);

    await source.commitEdits([deleteRecord('plant', plant.id)]);
    await source.runSync();
    await target.runSync();

    expect(await target.listPhotos()).toEqual([]);
  });
});
