import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { fileSystemNativeModule } from '../../../../../test/fakes/fileSystemNativeModule';
import { documentsFileStore as fileStore } from '../documentsFileStore';

const PHOTO_URL = 'https://sunsill.invalid/media/a.jpg';

async function storeText(fileName, text, temporaryFileName = 'temporary.jpg') {
  const base64 = Buffer.from(text).toString('base64');
  await fileStore.moveFile(await fileStore.writeTemporaryFile(temporaryFileName, base64), fileName);
}

const readText = fileName => readFileSync(fileURLToPath(fileStore.getUri(fileName)), 'utf8');

test('lists no files before the media directory exists', async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
});

test('replaces a file of the same name', async () => {
  await storeText('a.jpg', 'old');
  await storeText('a.jpg', 'new');

  expect(readText('a.jpg')).toBe('new');
});

test('moves a file whose URI is percent-encoded', async () => {
  await storeText('b.jpg', 'content', 'fougère 100%.jpg');

  expect(readText('b.jpg')).toBe('content');
});

test('returns a percent-encoded URI', () => {
  expect(fileStore.getUri('a.jpg')).toMatch(/^file:\/\/\/.+\/My%20Documents\/media\/a\.jpg$/);
});

test('deletes a stored file', async () => {
  await storeText('c.jpg', 'content');

  await fileStore.deleteFile('c.jpg');

  expect(await fileStore.listFileNames()).not.toContain('c.jpg');
});

test('ignores the deletion of a missing file', async () => {
  await expect(fileStore.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('returns the status of a refused download', async () => {
  fileSystemNativeModule.downloadFile.mockResolvedValue({ statusCode: 404 });

  const download = await fileStore.downloadTemporaryFile('a.jpg', PHOTO_URL, {});

  expect(download.status).toBe(404);
});

test('rejects a download that iOS pauses for resumption', async () => {
  fileSystemNativeModule.downloadFile.mockReturnValue(new Promise(() => {}));
  const download = fileStore.downloadTemporaryFile('a.jpg', PHOTO_URL, {});
  const [{ jobId }] = fileSystemNativeModule.downloadFile.mock.lastCall;
  const [emitResumable] = fileSystemNativeModule.onDownloadResumable.mock.lastCall;

  emitResumable({ jobId });

  await expect(download).rejects.toThrow('was interrupted');
});
