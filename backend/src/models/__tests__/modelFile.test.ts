import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { startHttpServer } from '../../http/httpServer';
import { ensureModelFile } from '../modelFile';

const CONTENT = Buffer.alloc(200_000, 'weights');

let server, respond, model, directory, filePath;

beforeEach(async () => {
  respond = jest.fn(response => response.end(CONTENT));
  server = await startHttpServer((_request, response) => respond(response), {
    host: '127.0.0.1',
    port: 0,
  });
  model = {
    fileName: 'model.bin',
    url: `http://127.0.0.1:${server.port}/model.bin`,
    byteLength: CONTENT.length,
    sha256: createHash('sha256').update(CONTENT).digest('hex'),
  };
  directory = createTemporaryDirectory();
  filePath = path.join(directory, model.fileName);
});
afterEach(() => server.close(0));

describe('ensureModelFile', () => {
  it('downloads a missing file into a missing directory', async () => {
    const modelPath = await ensureModelFile(model, { directory: path.join(directory, 'models') });

    expect(readFileSync(modelPath).equals(CONTENT)).toBe(true);
  });

  it('follows a redirect', async () => {
    respond.mockImplementationOnce(response =>
      response.writeHead(302, { Location: '/asset' }).end(),
    );

    await expect(ensureModelFile(model, { directory })).resolves.toBe(filePath);
  });

  it('reports progress up to the total', async () => {
    const onProgress = jest.fn();

    await ensureModelFile(model, { directory, onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(CONTENT.length, CONTENT.length);
  });

  it('makes no request and no write when the file is present', async () => {
    writeFileSync(filePath, CONTENT);
    const { mtimeMs } = statSync(directory);

    await ensureModelFile(model, { directory });

    expect(respond).not.toHaveBeenCalled();
    expect(statSync(directory).mtimeMs).toBe(mtimeMs);
  });

  it('refuses a present file with another checksum, and keeps it', async () => {
    writeFileSync(filePath, 'other');

    await expect(ensureModelFile(model, { directory })).rejects.toThrow(/checksum/);
    expect(readFileSync(filePath, 'utf8')).toBe('other');
  });

  it.each([
    ['an error status', response => response.writeHead(404).end()],
    ['other content', response => response.end(Buffer.alloc(CONTENT.length))],
    ['too many bytes', response => response.write(Buffer.concat([CONTENT, CONTENT]))],
    ['a dropped connection', response => response.write('weights', () => response.destroy())],
  ])('names the target path and leaves no file after %s', async (_name, sendResponse) => {
    respond = sendResponse;

    await expect(ensureModelFile(model, { directory })).rejects.toThrow(filePath);
    expect(readdirSync(directory)).toEqual([]);
  });

  it.each([
    ['before the headers', () => {}],
    ['in the body', response => response.write('weights')],
  ])('times out when the server stalls %s', async (_name, sendResponse) => {
    respond = sendResponse;

    await expect(ensureModelFile(model, { directory, idleTimeoutMs: 200 })).rejects.toThrow(
      /no data arrived/,
    );
  });

  it('stops downloading when its signal aborts', async () => {
    const controller = new AbortController();
    respond = response => response.write('weights');
    const options = { directory, signal: controller.signal, onProgress: () => controller.abort() };

    await expect(ensureModelFile(model, options)).rejects.toThrow(/aborted/);
  });
});
