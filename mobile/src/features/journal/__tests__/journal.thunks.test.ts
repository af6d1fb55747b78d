import { deleteRecord, updateRecord } from '@sunsill/core';

import { DEFAULT_DAY, putJournalEntry, putPlant } from '../../../../../test/support/editBuilders';
import { storeTestPhoto } from '../../../../../test/support/storeTestPhoto';
import { createTestStore } from '../../../../../test/support/testServices';
import { readJournalEntries, readJournalPhotos } from '../../../data/journal.repository';
import { listStoredMedia } from '../../../data/media.repository';
import { commitEdits, selectRecord } from '../../../store';
import { addJournalEntry, deleteJournalEntry, updateJournalEntry } from '../journal.thunks';

const plant = putPlant();
const DRAFT = { kind: 'note', occurredOn: DEFAULT_DAY, note: '', photoFileName: null };

let store, services;

beforeEach(async () => {
  ({ store, services } = await createTestStore([plant]));
});

async function addEntry(fields = {}) {
  const [{ record }] = await store.dispatch(addJournalEntry(plant.id, { ...DRAFT, ...fields }));
  return record;
}

async function listNotes(limit = 10) {
  const entries = await readJournalEntries(services.database, plant.id, limit);
  return entries.map(entry => entry.note);
}

describe('the timeline', () => {
  test('starts with the newest day', async () => {
    await addEntry({ note: 'today' });
    await addEntry({ note: 'backdated', occurredOn: '2026-12-31' });

    expect(await listNotes()).toEqual(['today', 'backdated']);
  });

  test("puts a day's latest entry first, even if the clock was set back", async () => {
    await addEntry({ note: 'first' });
    services.clock.setNow(`${DEFAULT_DAY}T08:00:00Z`);
    await addEntry({ note: 'second' });
    await addEntry({ note: 'third' });

    expect(await listNotes()).toEqual(['third', 'second', 'first']);
  });

  test('keeps the position of an edited entry', async () => {
    const { id } = await addEntry({ note: 'first' });
    await addEntry({ note: 'second' });

    await store.dispatch(updateJournalEntry(id, { ...DRAFT, note: 'edited' }));

    expect(await listNotes()).toEqual(['second', 'edited']);
  });

  test('omits a deleted entry', async () => {
    const { id } = await addEntry();

    await store.dispatch(deleteJournalEntry(id));

    expect(await listNotes()).toEqual([]);
  });

  test("omits another plant's entries", async () => {
    const otherPlant = putPlant();
    await store.dispatch(commitEdits([otherPlant, putJournalEntry(otherPlant.id)]));

    expect(await listNotes()).toEqual([]);
  });

  test('reads no more than the limit', async () => {
    await addEntry({ note: 'first' });
    await addEntry({ note: 'second' });

    expect(await listNotes(1)).toEqual(['second']);
  });
});

describe('validation', () => {
  test('rejects a day that has begun in UTC but not on the device', async () => {
    services.clock.setNow('2027-01-16T00:30:00Z', 'America/New_York');

    await expect(addEntry({ occurredOn: '2027-01-16' })).rejects.toThrow('2027-01-15 or earlier');
  });

  test('counts an emoji as one character', async () => {
    const note = '🌿'.repeat(1000);

    expect(await addEntry({ note })).toMatchObject({ note });
  });

  test('rejects a note of 1,001 characters', async () => {
    await expect(addEntry({ note: 'a'.repeat(1001) })).rejects.toThrow('at most 1000');
  });

  test('stores a blank note as null', async () => {
    expect(await addEntry({ note: ' \n ' })).toMatchObject({ note: null });
  });

  test('rejects an entry for a deleted plant', async () => {
    await store.dispatch(commitEdits([deleteRecord('plant', plant.id)]));

    await expect(addEntry()).rejects.toThrow('does not exist');
  });
});

describe('photos', () => {
  test("adding and deleting an entry leaves the plant's own photo unchanged", async () => {
    const photoFileName = await store.dispatch(storeTestPhoto());
    await store.dispatch(commitEdits([updateRecord('plant', plant.id, { photoFileName })]));

    const { id } = await addEntry({ photoFileName: await store.dispatch(storeTestPhoto()) });
    await store.dispatch(deleteJournalEntry(id));

    expect(selectRecord(store.getState(), 'plant', plant.id)).toMatchObject({ photoFileName });
    expect(await listStoredMedia(services.fileStore)).toEqual([photoFileName]);
  });

  test("replacing an entry's photo deletes the previous file", async () => {
    const { id } = await addEntry({ photoFileName: await store.dispatch(storeTestPhoto()) });
    const photoFileName = await store.dispatch(storeTestPhoto());

    await store.dispatch(updateJournalEntry(id, { ...DRAFT, photoFileName }));

    expect(await listStoredMedia(services.fileStore)).toEqual([photoFileName]);
  });

  test('the viewer lists the entries that have a photo, oldest first', async () => {
    for (const occurredOn of ['2027-01-02', '2026-06-01', '2027-01-10']) {
      await addEntry({ occurredOn, photoFileName: await store.dispatch(storeTestPhoto()) });
    }
    await addEntry();

    const photos = await readJournalPhotos(services.database, plant.id);

    expect(photos.map(photo => photo.occurredOn)).toEqual([
      '2026-06-01',
      '2027-01-02',
      '2027-01-10',
    ]);
  });
});
