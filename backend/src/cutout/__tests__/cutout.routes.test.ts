import { rmSync } from 'node:fs';

import sharp from 'sharp';

import { assembleImglyModel } from '../../../../dev/server/imglyModel';
import { readError, readJson } from '../../../../test/support/accountClient';
import { drawPicture } from '../../../../test/support/drawnPictures';
import { createPhotoForm } from '../../../../test/support/photoRequests';
import { COLOR_COPIES, INVALID_UPLOADS } from '../../../../test/support/pictureCopies';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { createTinyBackgroundRemover } from '../../../../test/support/tinyBackgroundRemover';
import { inspectPhoto } from '../../images/photo';
import { ModelBackgroundRemover } from '../modelBackgroundRemover';

function postCutout({ url }, body) {
  return fetch(`${url}/cutout`, { method: 'POST', body });
}

async function requestCutout(server, picture) {
  const { url } = await readJson(postCutout(server, createPhotoForm(picture)));
  const png = Buffer.from(url.split(',')[1], 'base64');
  const { data, info } = await sharp(png).raw().toBuffer({ resolveWithObject: true });
  const getPixel = (xFraction, yFraction) => {
    const index =
      Math.floor(yFraction * info.height) * info.width + Math.floor(xFraction * info.width);
    return [...data.subarray(4 * index, 4 * index + 4)];
  };
  return { url, width: info.width, height: info.height, getPixel };
}

/** Returns a 300 × 400 JPEG, times `scale`, with an off-center green ellipse of 100 × 200. */
function drawEllipse(scale = 1) {
  const svg = `<svg width="${300 * scale}" height="${400 * scale}" viewBox="0 0 300 400">
    <rect width="300" height="400" fill="#e8d0e0"/>
    <ellipse cx="80" cy="130" rx="50" ry="100" fill="#3a7a40"/>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

const ELLIPSE_SIZE = { width: expect.closeTo(100, -1), height: expect.closeTo(200, -1) };

describe('POST /cutout', () => {
  const backgroundRemover = createTinyBackgroundRemover();
  const server = setUpTestServer({ backgroundRemover });
  afterAll(() => backgroundRemover.close());

  it('returns a PNG as a data URL', async () => {
    const { url } = await requestCutout(server, await drawEllipse());

    expect(url).toMatch(/^data:image\/png;base64,iVBORw0KGgo/);
  });

  it('trims the image to the foreground', async () => {
    expect(await requestCutout(server, await drawEllipse())).toMatchObject(ELLIPSE_SIZE);
  });

  it('keeps the foreground opaque and in its color', async () => {
    const { getPixel } = await requestCutout(server, await drawEllipse());

    expect(getPixel(0.5, 0.5)).toEqual(
      [0x3a, 0x7a, 0x40, 255].map(value => expect.closeTo(value, -1)),
    );
  });

  it('leaves no color in the transparent background', async () => {
    const { getPixel } = await requestCutout(server, await drawEllipse());

    expect(getPixel(0, 0)).toEqual([0, 0, 0, 0]);
  });

  it('limits the long edge to 1024 pixels', async () => {
    expect((await requestCutout(server, await drawEllipse(6))).height).toBe(1024);
  });

  it.each(COLOR_COPIES)('cuts the same shape from a %s copy', async (_name, copy) => {
    const cutout = await requestCutout(server, await copy(await drawEllipse()));

    expect(cutout).toMatchObject(ELLIPSE_SIZE);
  });

  it('answers 422 when the model finds no foreground', async () => {
    const error = await readError(
      postCutout(server, createPhotoForm(await drawPicture('nonPlant'))),
    );

    expect(error).toMatchObject({ status: 422, code: 'no_foreground' });
  });

  it.each(INVALID_UPLOADS)('refuses %s', async (_name, status, code, createBody) => {
    const error = await readError(postCutout(server, createBody(await drawEllipse())));

    expect(error).toMatchObject({ status, code });
  });

  it('refuses a sixth concurrent photo as busy', async () => {
    const photo = await inspectPhoto(await drawEllipse());

    const results = await Promise.allSettled(
      Array.from({ length: 6 }, () => backgroundRemover.removeBackground(photo)),
    );

    expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['server_busy']);
  });
});

describe('POST /cutout without a model', () => {
  const server = setUpTestServer();

  it('answers 503', async () => {
    const error = await readError(postCutout(server, createPhotoForm(await drawEllipse())));

    expect(error).toMatchObject({ status: 503, code: 'model_unavailable' });
  });
});

describe('POST /cutout with IS-Net', () => {
  const modelDirectory = createTemporaryDirectory();
  const backgroundRemover = new ModelBackgroundRemover();
  const server = setUpTestServer({ backgroundRemover });
  beforeAll(async () => backgroundRemover.useModel(await assembleImglyModel(modelDirectory)));
  afterAll(async () => {
    await backgroundRemover.close();
    rmSync(modelDirectory, { recursive: true });
  });

  it('keeps a drawn plant and removes the wall', async () => {
    const { getPixel } = await requestCutout(server, await drawPicture('monstera'));

    expect([getPixel(0.5, 0.3)[3], getPixel(0, 0)[3]]).toEqual([255, 0]);
  });
});
