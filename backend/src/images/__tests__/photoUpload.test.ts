import fc from 'fast-check';

import {
  type AccountClient,
  readError,
  signInByEmail,
} from '../../../../test/support/accountClient';
import {
  createPhotoForm,
  createSolidImage,
  createSolidJpeg,
} from '../../../../test/support/photoRequests';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { createMediaFileName } from '../../../../test/support/syncRecords';
import { inspectPhoto } from '../photo';
import { PHOTO_MAX_BYTES } from '../photoUpload';

const server = setUpTestServer();
const fileName = createMediaFileName();
let client: AccountClient;
beforeAll(async () => {
  client = await signInByEmail(server);
});

describe('a photo upload', () => {
  it.each([
    ['no body', undefined],
    ['no file', new FormData()],
    ['a file in another field', createPhotoForm(Buffer.from('x'), fileName, 'image')],
  ])('with %s is refused', async (_description, form) => {
    const error = await readError(client.sendRequest('POST', '/media', form));

    expect(error).toMatchObject({ status: 400, code: 'photo_missing' });
  });

  it.each([
    ['an empty file', 400, 'photo_empty', Buffer.alloc(0)],
    ['a text file', 415, 'photo_unsupported', Buffer.from('Water on Sundays')],
    ['an SVG', 415, 'photo_unsupported', Buffer.from('<svg width="8" height="8"/>')],
    ['one byte over the limit', 413, 'photo_too_large', Buffer.alloc(PHOTO_MAX_BYTES + 1)],
    ['twice the limit', 413, 'photo_too_large', Buffer.alloc(PHOTO_MAX_BYTES * 2)],
  ])('of %s is refused', async (_description, status, code, bytes) => {
    expect(await readError(client.uploadMedia(fileName, bytes))).toMatchObject({ status, code });
  });

  it.each(['jpg', 'png'] as const)('of a %s cut off at any point is refused', async extension => {
    const bytes = await createSolidImage(400, 300).toFormat(extension).toBuffer();
    // The last bytes are an end marker and checksums, without which every pixel still decodes.
    const lengthArbitrary = fc.integer({ min: 4, max: bytes.length - 32 });

    await fc.assert(
      fc.asyncProperty(lengthArbitrary, async length => {
        const response = client.uploadMedia(
          createMediaFileName(extension),
          bytes.subarray(0, length),
        );
        expect(await readError(response)).toMatchObject({ status: 400, code: 'photo_corrupt' });
      }),
      { numRuns: 25 },
    );
  });

  it('with a cut-off multipart body is refused', async () => {
    const response = fetch(`${server.url}/media`, {
      method: 'POST',
      headers: { ...client.headers, 'Content-Type': 'multipart/form-data; boundary=x' },
      body: '--x\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\nabc',
    });

    expect(await readError(response)).toMatchObject({ status: 400, code: 'body_malformed' });
  });
});

describe('inspectPhoto', () => {
  it('refuses too many pixels from the header alone', async () => {
    const header = (await createSolidJpeg(5001, 5000)).subarray(0, 1000);

    await expect(inspectPhoto(header)).rejects.toMatchObject({ code: 'photo_too_many_pixels' });
  });
});
