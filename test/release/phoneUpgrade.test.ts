import { cpSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readAccountLink } from '@sunsill/mobile/src/data/accountLink.repository';
import { countOutboxEntries } from '@sunsill/mobile/src/data/outbox.repository';
import { selectTasks } from '@sunsill/mobile/src/features/care';
import { selectDeviceSettings } from '@sunsill/mobile/src/store';

import { openDeviceStorage } from '../fixtures/deviceStorage';
import { SyncDevice } from '../support/SyncDevice';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const FIXTURES_DIRECTORY = path.join(__dirname, '../fixtures');
const NO_SERVER = { url: '' };
const fixtureNames = readdirSync(FIXTURES_DIRECTORY).filter(name => name.startsWith('phone-'));

describe.each(fixtureNames)('the data of %s, once migrated', fixtureName => {
  let device, expected;

  beforeAll(async () => {
    const directory = createTemporaryDirectory();
    cpSync(path.join(FIXTURES_DIRECTORY, fixtureName), directory, { recursive: true });
    expected = JSON.parse(readFileSync(path.join(directory, 'expected.json'), 'utf8'));
    device = await SyncDevice.create(NO_SERVER, [], openDeviceStorage(directory));
  });

  it('keeps every record and tombstone', async () => {
    expect(await device.readAllRecords()).toMatchObject(expected.records);
  });

  it('derives the same due days', () => {
    expect(selectTasks(device.store.getState()).map(task => task.dueOn)).toEqual(expected.dueDays);
  });

  it('keeps every photo', async () => {
    const fileNames = expected.records.flatMap(record => record.photoFileName ?? []);

    expect(await device.listPhotos()).toEqual(fileNames.sort());
  });

  it('keeps the unsent changes', async () => {
    expect(await countOutboxEntries(device.services.database)).toBe(2);
  });

  it('keeps the account', async () => {
    expect(await readAccountLink(device.services.database)).toMatchObject({
      email: 'ada@example.com',
    });
  });

  it('keeps the device settings', () => {
    expect(selectDeviceSettings(device.store.getState()).theme).toBe('evening');
  });
});
