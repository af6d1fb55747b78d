import { SYNC_MAX_BODY_BYTES, SYNC_PAGE_MAX_RECORDS, SYNC_VERSION } from '@sunsill/core';

import {
  type AccountClient,
  readError,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { buildJournalEntry, buildRoom } from '../../../../test/support/syncRecords';

const server = setUpTestServer();
let client: AccountClient;
beforeEach(async () => {
  client = await signInByEmail(server);
});

function postRawBody(body: string, contentType = 'application/json') {
  const headers = { ...client.headers, 'Content-Type': contentType };
  return fetch(`${server.url}/sync`, { method: 'POST', headers, body });
}

describe('POST /sync validation', () => {
  it('reports invalid records and stores the others', async () => {
    const [valid, invalid] = [buildRoom(), buildRoom({ name: ' ' })];

    const { rejected } = await client.syncRecords([invalid, null, valid]);

    expect(rejected.map(({ id }) => id)).toEqual([invalid.record.id, null]);
    expect(await client.pullAllRecords()).toEqual([valid]);
  });

  it.each([
    ['a NUL', 'new\0 leaf', 'new leaf'],
    ['a lone surrogate', 'leaf \uD83E', 'leaf \uFFFD'],
    ['the text of an escape sequence', String.raw`\u0000 '); --`, String.raw`\u0000 '); --`],
  ])('stores a note with %s', async (_description, note, expectedNote) => {
    await client.syncRecords([buildJournalEntry({ note })]);

    expect(await client.pullAllRecords()).toMatchObject([{ record: { note: expectedNote } }]);
  });

  it.each([
    ['an oversized body', 413, 'body_too_large', ' '.repeat(SYNC_MAX_BODY_BYTES + 1)],
    ['truncated JSON', 400, 'body_malformed', '{"version":1,"rec'],
    ['deep nesting', 400, 'body_too_deep', '['.repeat(100_000) + ']'.repeat(100_000)],
    ['another format version', 400, 'sync_version_unsupported', '{"version":0}'],
  ])('refuses %s', async (_description, status, code, body) => {
    expect(await readError(postRawBody(body))).toMatchObject({ status, code });
  });

  it('names the expected content type', async () => {
    expect((await readError(postRawBody('{}', 'text/plain'))).message).toContain(
      'application/json',
    );
  });

  it.each([
    ['lastSyncAt', '2027-01-08T09:00:00Z'],
    ['records', Array(SYNC_PAGE_MAX_RECORDS + 1).fill(null)],
  ])('names an invalid %s field', async (field, value) => {
    const body = { version: SYNC_VERSION, lastSyncAt: 0, records: [], [field]: value };

    expect(await readError(client.postSync(body))).toEqual({
      status: 400,
      code: 'invalid_request',
      message: expect.stringMatching(`^${field}: `),
    });
  });
});
