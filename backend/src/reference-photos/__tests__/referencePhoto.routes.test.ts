import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';

import { writeReferencePhotos } from '../../../../test/support/referencePhotos';
import { startHttpServer } from '../../http/httpServer';
import { createReferencePhotoRouter } from '../referencePhoto.routes';
import { createReferencePhotoService } from '../referencePhoto.service';

let directory;
let server;

beforeAll(async () => {
  // A dot directory, because `express.static` treats dotted path segments specially.
  directory = await mkdtemp(path.join(tmpdir(), '.sunsill-'));
  const app = express().use(createReferencePhotoRouter(directory));
  server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  await writeReferencePhotos(directory, ['Aloe vera']);
});
afterAll(async () => {
  await server.close(0);
  await rm(directory, { recursive: true });
});

function fetchPath(urlPath) {
  return fetch(`http://127.0.0.1:${server.port}${urlPath}`);
}

describe('GET /reference-photos', () => {
  it('serves the file at the URL that the service lists', async () => {
    const [photo] = await createReferencePhotoService(directory).listPhotos('aloe-vera');

    const response = await fetchPath(photo.url);

    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await response.text()).toBe('Aloe vera');
  });

  it('lets clients cache a photo for 30 days', async () => {
    const response = await fetchPath('/reference-photos/0.jpg');

    expect(response.headers.get('Cache-Control')).toBe('public, max-age=2592000');
  });

  it.each(['missing.jpg', '', '..%2Fphotos.tsv'])('answers 404 for %p', async name => {
    expect((await fetchPath(`/reference-photos/${name}`)).status).toBe(404);
  });
});
