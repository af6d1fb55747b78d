import sharp from 'sharp';

import {
  type AccountClient,
  readError,
  readJson,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { createSolidImage, createSolidJpeg } from '../../../../test/support/photoRequests';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import {
  buildJournalEntry,
  createMediaFileName,
  reviseRecord,
} from '../../../../test/support/syncRecords';

/** Holds two small files, each of which counts as 20 kB. */
const server = setUpTestServer({ settings: { MEDIA_QUOTA_MEGABYTES: 0.04 } });
const fileName = createMediaFileName();
let client: AccountClient;
let jpeg: Buffer;

beforeEach(async () => {
  client = await signInByEmail(server);
  jpeg = await createSolidJpeg();
});

async function downloadBytes(name = fileName) {
  return Buffer.from(await (await client.downloadMedia(name)).arrayBuffer());
}

const readMetadata = async () => sharp(await downloadBytes()).metadata();

describe('POST /media', () => {
  it('returns the URL that serves the photo', async () => {
    const { url } = await readJson(client.uploadMedia(fileName, jpeg));

    const response = await client.sendRequest('GET', url);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({ width: 64 });
  });

  it('keeps the pixels and transparency of a PNG', async () => {
    const pngName = createMediaFileName('png');
    const png = await createSolidImage(8, 8, '#38602A80').png().toBuffer();
    await client.uploadMedia(pngName, png);

    const pixels = await sharp(await downloadBytes(pngName))
      .raw()
      .toBuffer();

    expect(pixels).toEqual(await sharp(png).raw().toBuffer());
  });

  it('strips metadata and trailing data', async () => {
    const exif = { IFD0: { Artist: 'private' }, IFD3: { GPSLatitude: '51/1 30/1 0/1' } };
    const taggedJpeg = await createSolidImage().withExif(exif).jpeg().toBuffer();

    await client.uploadMedia(fileName, Buffer.concat([taggedJpeg, Buffer.from('private')]));

    expect((await readMetadata()).exif).toBeUndefined();
    expect((await downloadBytes()).includes('private')).toBe(false);
  });

  it('turns a photo upright before it drops the orientation tag', async () => {
    const sideways = createSolidImage(64, 48).withMetadata({ orientation: 6 });

    await client.uploadMedia(fileName, await sideways.jpeg().toBuffer());

    expect(await readMetadata()).toMatchObject({ width: 48, height: 64 });
  });

  it('accepts a repeated upload and keeps the first file', async () => {
    await client.uploadMedia(fileName, jpeg);

    const response = await client.uploadMedia(fileName, await createSolidJpeg(10, 10));

    expect(response.status).toBe(200);
    expect(await readMetadata()).toMatchObject({ width: 64 });
  });

  it.each([
    ['a PNG named as a JPEG', 'photo_unsupported', () => createSolidImage().png().toBuffer()],
    ['an edge over 1600 pixels', 'photo_too_many_pixels', () => createSolidJpeg(10, 1601)],
    [
      'a truncated JPEG',
      'photo_corrupt',
      async () => (await createSolidJpeg(800, 600)).subarray(0, 1500),
    ],
  ])('refuses %s', async (_description, code, createBytes) => {
    expect(await readError(client.uploadMedia(fileName, await createBytes()))).toMatchObject({
      code,
    });
  });

  it('refuses a file name that is not a UUID', async () => {
    expect(await readError(client.uploadMedia('IMG_0001.jpg', jpeg))).toMatchObject({
      status: 400,
      message: expect.stringMatching(/^fileName: /),
    });
  });
});

describe('a full media quota', () => {
  const entry = buildJournalEntry({ photoFileName: fileName });
  beforeEach(async () => {
    await client.syncRecords([entry]);
    await readJson(client.uploadMedia(fileName, jpeg));
    await readJson(client.uploadMedia(createMediaFileName(), jpeg));
  });

  it('refuses a new file and does not store it', async () => {
    const extraName = createMediaFileName();

    const error = await readError(client.uploadMedia(extraName, jpeg));

    expect(error).toMatchObject({ status: 413, code: 'quota_exceeded' });
    expect((await client.downloadMedia(extraName)).status).toBe(404);
  });

  it('still accepts a repeated upload', async () => {
    expect((await client.uploadMedia(fileName, jpeg)).status).toBe(200);
  });

  it('has room again after a record with a photo is deleted', async () => {
    await client.syncRecords([reviseRecord(entry, { deletedAt: 2 })]);

    expect((await client.uploadMedia(createMediaFileName(), jpeg)).status).toBe(200);
  });
});

describe('another account that knows a file name', () => {
  let otherAccount: AccountClient;
  beforeEach(async () => {
    await client.uploadMedia(fileName, jpeg);
    otherAccount = await signInByEmail(server);
  });

  it('cannot read the file', async () => {
    expect((await otherAccount.downloadMedia(fileName)).status).toBe(404);
  });

  it('cannot read the file through a relative path', async () => {
    const relativePath = encodeURIComponent(`../${client.session.account.id}/${fileName}`);

    expect((await otherAccount.downloadMedia(relativePath)).status).toBe(400);
  });

  it('cannot overwrite or delete the file', async () => {
    const entry = buildJournalEntry({ photoFileName: fileName });

    await otherAccount.uploadMedia(fileName, await createSolidJpeg(10, 10));
    await otherAccount.syncRecords([entry]);
    await otherAccount.syncRecords([reviseRecord(entry, { deletedAt: 2 })]);

    expect(await readMetadata()).toMatchObject({ width: 64 });
  });
});
