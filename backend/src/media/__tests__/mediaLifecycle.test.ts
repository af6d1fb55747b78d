import { MISSING_MEDIA_PAGE_SIZE } from '@sunsill/core';
import fc from 'fast-check';

import {
  type AccountClient,
  readJson,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { putPlant } from '../../../../test/support/editBuilders';
import { createSolidJpeg } from '../../../../test/support/photoRequests';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import {
  buildJournalEntry,
  createMediaFileName,
  reviseRecord,
} from '../../../../test/support/syncRecords';
import { MediaFileEntity } from '../media.entity';
import { deleteUnreferencedMedia } from '../mediaCleanup';

const server = setUpTestServer();
const photoFileName = createMediaFileName();
const entry = buildJournalEntry({ photoFileName });
const tombstone = reviseRecord(entry, { deletedAt: 2 });
let client: AccountClient;
let accountId: string;

beforeEach(async () => {
  client = await signInByEmail(server);
  accountId = client.session.account.id;
});

const uploadPhoto = async () =>
  readJson(client.uploadMedia(photoFileName, await createSolidJpeg()));
const isPhotoStored = async () =>
  (await server.mediaStore.readFile(accountId, photoFileName)) !== null;

describe('GET /media/missing', () => {
  it('lists a referenced file until it is uploaded', async () => {
    await client.syncRecords([entry]);
    expect(await client.listMissingMedia()).toEqual([photoFileName]);

    await uploadPhoto();

    expect(await client.listMissingMedia()).toEqual([]);
  });

  it('omits a file that arrived before its record', async () => {
    await uploadPhoto();
    await client.syncRecords([entry]);

    expect(await client.listMissingMedia()).toEqual([]);
  });

  it('omits the file of a deleted record', async () => {
    await client.syncRecords([entry]);
    await client.syncRecords([tombstone]);

    expect(await client.listMissingMedia()).toEqual([]);
  });

  it('lists a deleted file again when a later edit restores its record', async () => {
    await uploadPhoto();
    await client.syncRecords([entry]);
    await client.syncRecords([tombstone]);

    await client.syncRecords([reviseRecord(entry, { updatedAt: 3, note: 'Edited offline' })]);

    expect(await client.listMissingMedia()).toEqual([photoFileName]);
  });

  it('lists a file that the store has lost, once a device has asked for it', async () => {
    await client.syncRecords([entry]);
    await uploadPhoto();
    await server.mediaStore.deleteFile(accountId, photoFileName);

    await client.downloadMedia(photoFileName);

    expect(await client.listMissingMedia()).toEqual([photoFileName]);
  });

  it('lists a journal photo exactly while neither its entry nor its plant is deleted', async () => {
    const change = fc.record({
      kind: fc.constantFrom('plant', 'journalEntry'),
      deletedAt: fc.constantFrom(null, 1),
    });
    const pages = fc.array(fc.array(change, { minLength: 1, maxLength: 3 }), { minLength: 5 });

    const property = fc.asyncProperty(pages, async changesByPage => {
      const device = await signInByEmail(server);
      const templates = {
        plant: { ...putPlant().fields, id: entry.record.plantId },
        journalEntry: entry.record,
      };
      const isVisible = { plant: true, journalEntry: false };
      let updatedAt = 0;

      for (const changes of changesByPage) {
        const records = [];
        for (const { kind, deletedAt } of changes) {
          updatedAt += 1;
          records.push({ kind, record: { ...templates[kind], updatedAt, deletedAt } });
          isVisible[kind] = deletedAt === null;
        }
        await device.syncRecords(records);

        const expected = isVisible.plant && isVisible.journalEntry ? [photoFileName] : [];
        expect(await device.listMissingMedia()).toEqual(expected);
      }
    });

    await fc.assert(property, { numRuns: 8 });
  });

  it('pages by file name', async () => {
    const names = Array.from({ length: MISSING_MEDIA_PAGE_SIZE }, () => createMediaFileName());
    await client.syncRecords(names.map(name => buildJournalEntry({ photoFileName: name })));
    await client.syncRecords([entry]);

    const first = await readJson(client.sendRequest('GET', '/media/missing'));
    const second = await readJson(
      client.sendRequest('GET', `/media/missing?after=${first.fileNames.at(-1)}`),
    );

    expect([first.hasMore, second.hasMore]).toEqual([true, false]);
    expect([...first.fileNames, ...second.fileNames]).toEqual([...names, photoFileName].sort());
  });
});

describe('a stored file', () => {
  beforeEach(async () => {
    await client.syncRecords([entry]);
    await uploadPhoto();
  });

  it.each([
    ['its record is deleted', [tombstone]],
    [
      'its record gets another photo',
      [reviseRecord(entry, { photoFileName: createMediaFileName() })],
    ],
  ])('is deleted when %s', async (_description, records) => {
    await client.syncRecords(records);

    expect(await isPhotoStored()).toBe(false);
  });

  it.each([
    ['its record is edited', [reviseRecord(entry, { note: 'Edited' })]],
    ['another record still references it', [tombstone, buildJournalEntry({ photoFileName })]],
    ['a deletion loses the merge', [reviseRecord(entry, { updatedAt: 0, deletedAt: 0 })]],
  ])('is kept when %s', async (_description, records) => {
    await client.syncRecords(records);

    expect(await isPhotoStored()).toBe(true);
  });
});

describe('deleteUnreferencedMedia', () => {
  it.each([
    ['deletes an old upload without a record', 8, [], false],
    ['keeps a recent upload without a record', 6, [], true],
    ['keeps an old upload with a record', 8, [entry], true],
  ])('%s', async (_description, ageInDays, records, expectedIsStored) => {
    await uploadPhoto();
    await client.syncRecords(records);
    const uploadedAt = new Date(Date.now() - ageInDays * 86_400_000);
    await server.dataSource.manager.update(MediaFileEntity, { accountId }, { uploadedAt });

    await deleteUnreferencedMedia(server);

    expect(await isPhotoStored()).toBe(expectedIsStored);
  });
});
