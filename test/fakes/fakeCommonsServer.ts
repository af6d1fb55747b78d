import express, { type Response } from 'express';
import sharp from 'sharp';

import { startHttpServer } from '../../backend/src/http/httpServer';

const STANDARD_THUMBNAIL_WIDTHS = [20, 40, 60, 120, 250, 330, 500, 960, 1280, 1920, 3840];

interface FakeCommonsFile {
  pageId: number;
  title?: string;
  category?: string;
  /** Overrides of the `extmetadata` values; undefined removes one. */
  metadata?: Record<string, string | undefined>;
  /** Overrides of the other `imageinfo` fields. */
  imageInfo?: Record<string, unknown>;
}

/** Builds a page as `generator=search&prop=imageinfo&formatversion=2` returns it. */
export function buildCommonsPage(file: FakeCommonsFile, thumbnailUrl = 'http://127.0.0.1/1.jpg') {
  const title = `File:${file.title ?? `Photo ${file.pageId}`}.jpg`;
  const metadata = {
    Artist: '<a href="//commons.example/wiki/User:Ada">Ada</a>',
    Categories: file.category ?? '',
    LicenseShortName: 'CC BY-SA 4.0',
    Restrictions: '',
    ...file.metadata,
  };
  const extmetadata = Object.fromEntries(
    Object.entries(metadata)
      .filter(([, value]) => value !== undefined)
      .map(([name, value]) => [name, { value, source: 'commons-desc-page' }]),
  );
  const imageInfo = {
    mime: 'image/jpeg',
    width: 3000,
    height: 4000,
    thumburl: thumbnailUrl,
    descriptionurl: `https://commons.example/wiki/${title.replaceAll(' ', '_')}`,
    extmetadata,
    ...file.imageInfo,
  };
  return { pageid: file.pageId, ns: 6, title, index: file.pageId, imageinfo: [imageInfo] };
}

function matchesQuery(file: FakeCommonsFile, query: string): boolean {
  const [, keyword, value = ''] = /^(incategory|intitle):"(.+)"$/.exec(query) ?? [];
  if (keyword === 'intitle') return file.title?.includes(value) ?? false;
  return value.split('|').some(category => category === file.category);
}

/** Fakes the file search and the thumbnails of Wikimedia Commons on a free loopback port. */
export async function startFakeCommonsServer() {
  const files: FakeCommonsFile[] = [];
  const requests: { path: string; userAgent?: string }[] = [];
  /** Keyed by the 1-based number of the request whose response is replaced. */
  const responseOverrides = new Map<number, (response: Response) => void>();

  const app = express();
  app.use((request, response, next) => {
    requests.push({ path: request.path, userAgent: request.get('User-Agent') });
    const respond = responseOverrides.get(requests.length);
    return respond ? respond(response) : next();
  });

  app.get('/w/api.php', ({ host, query }, response) => {
    const pages = files
      .filter(file => matchesQuery(file, query.gsrsearch as string))
      .map(file =>
        buildCommonsPage(file, `http://${host}/thumb/${Number(query.iiurlwidth)}/${file.pageId}`),
      );
    response.json({ batchcomplete: true, ...(pages.length > 0 && { query: { pages } }) });
  });

  app.get('/thumb/:width/:pageId', async (request, response) => {
    const width = Number(request.params.width);
    if (!STANDARD_THUMBNAIL_WIDTHS.includes(width)) return response.sendStatus(400);
    const height = Math.round((width * 4) / 3);
    const image = sharp({ create: { width, height, channels: 3, background: 'green' } });
    return response.type('jpeg').send(await image.jpeg().toBuffer());
  });

  const server = await startHttpServer(app, { host: '127.0.0.1', port: 0 });
  return {
    apiUrl: `http://127.0.0.1:${server.port}/w/api.php`,
    files,
    requests,
    responseOverrides,
    close: () => server.close(0),
  };
}
