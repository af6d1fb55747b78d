import {
  JOURNAL_NOTE_MAX_LENGTH,
  SYNC_MAX_BODY_BYTES,
  SYNC_PAGE_MAX_RECORDS,
  SYNC_VERSION,
} from '@sunsill/core';

import {
  type AccountClient,
  readError,
  signInByEmail,
} from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import {
  buildJournalEntry,
  buildRoom,
  buildRooms,
  reviseRecord,
} from '../../../../test/support/syncRecords';

const room = buildRoom();
const renamedRoom = reviseRecord(room, { name: 'Study' });
let client: AccountClient;

describe('POST /sync', () => {
  const server = setUpTestServer();
  beforeEach(async () => {
    client = await signInByEmail(server);
  });

  it('returns records to a new device exactly as they were sent', async () => {
    const records = [room, buildRoom({ updatedAt: Date.UTC(2099, 0), name: 'Küche 🪴 "\\' })];
    await client.syncRecords(records);

    expect(await client.pullAllRecords()).toEqual(records);
  });

  it('does not send a device its own records back', async () => {
    const push = await client.syncRecords([room]);
    const next = await client.syncRecords([], push.lastSyncAt);

    expect([...push.records, ...next.records]).toEqual([]);
  });

  it('returns what another device wrote since the cursor', async () => {
    const { lastSyncAt } = await client.syncRecords([room, buildRoom()]);
    await client.syncRecords([renamedRoom]);

    expect((await client.syncRecords([buildRoom()], lastSyncAt)).records).toEqual([renamedRoom]);
  });

  it('answers an older version with the newer one', async () => {
    await client.syncRecords([renamedRoom]);

    expect(await client.syncRecords([room])).toMatchObject({
      records: [renamedRoom],
      rejected: [],
    });
  });

  it('keeps the newest of several versions in one request', async () => {
    await client.syncRecords([room, renamedRoom, room]);

    expect(await client.pullAllRecords()).toEqual([renamedRoom]);
  });

  it('keeps a tombstone when the deleted version is sent again', async () => {
    const tombstone = reviseRecord(room, { deletedAt: 2 });
    await client.syncRecords([tombstone]);
    await client.syncRecords([room]);

    expect(await client.pullAllRecords()).toEqual([tombstone]);
  });

  it('keeps records of different kinds with one id apart', async () => {
    const records = [room, { ...renamedRoom, kind: 'collection' }];
    await client.syncRecords(records);

    expect(await client.pullAllRecords()).toEqual(records);
  });

  it('keeps a response of the longest notes within the body limit', async () => {
    const note = '👩‍👩‍👧‍👦'.repeat(JOURNAL_NOTE_MAX_LENGTH);
    const buildEntries = () => Array.from({ length: 90 }, () => buildJournalEntry({ note }));
    await client.syncRecords(buildEntries());
    await client.syncRecords(buildEntries());

    const response = await client.syncRecords([]);

    expect(response.hasMore).toBe(true);
    expect(Buffer.byteLength(JSON.stringify(response))).toBeLessThan(SYNC_MAX_BODY_BYTES);
  });

  it('writes nothing for a repeated request', async () => {
    const first = await client.syncRecords([room]);

    expect((await client.syncRecords([room])).lastSyncAt).toBe(first.lastSyncAt);
  });

  it('skips nothing when a device pushes while it has pages left to pull', async () => {
    const fullPage = buildRooms(SYNC_PAGE_MAX_RECORDS);
    await client.syncRecords(fullPage);
    await client.syncRecords([room]);

    const first = await client.syncRecords([buildRoom()]);
    const second = await client.syncRecords([], first.lastSyncAt);

    expect(first).toMatchObject({ hasMore: true, records: fullPage });
    expect(second).toMatchObject({ hasMore: false, records: expect.arrayContaining([room]) });
  });

  it('refuses a cursor that is ahead of the account', async () => {
    const { lastSyncAt } = await client.syncRecords([room]);

    const response = client.postSync({
      version: SYNC_VERSION,
      lastSyncAt: lastSyncAt + 1,
      records: [],
    });

    expect(await readError(response)).toMatchObject({ status: 409, code: 'sync_cursor_invalid' });
  });

  it('refuses a cursor that a database restore has lost, even after newer writes', async () => {
    const lostCursor = Date.now() - 60_000;
    await client.syncRecords([room]);

    await expect(client.syncRecords([buildRoom()], lostCursor)).rejects.toThrow(
      'sync_cursor_invalid',
    );
  });

  it('shows an account none of the records of another', async () => {
    await client.syncRecords([room]);

    expect(await (await signInByEmail(server)).pullAllRecords()).toEqual([]);
  });

  it.each([
    ['overwrite', renamedRoom],
    ['delete', reviseRecord(room, { deletedAt: 2 })],
  ])('does not let another account %s a record by its id', async (_action, version) => {
    await client.syncRecords([room]);

    await (await signInByEmail(server)).syncRecords([version]);

    expect(await client.pullAllRecords()).toEqual([room]);
  });
});

describe('POST /sync at the record quota', () => {
  const server = setUpTestServer({ settings: { RECORD_QUOTA: 1 } });

  it('rejects new records by id and still accepts edits', async () => {
    client = await signInByEmail(server);
    await client.syncRecords([room]);
    const extraRoom = buildRoom();

    const { rejected } = await client.syncRecords([extraRoom, renamedRoom]);

    expect(rejected).toMatchObject([
      { id: extraRoom.record.id, message: expect.stringContaining('quota') },
    ]);
    expect(await client.pullAllRecords()).toEqual([renamedRoom]);
  });
});
