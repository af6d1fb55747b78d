import { randomUUID } from 'node:crypto';

import { deleteRecord, putRecord, shouldReplaceRecord } from '@sunsill/core';
import fc from 'fast-check';

import { createAccountClient, signInByEmail } from '../../../../test/support/accountClient';
import { setUpTestServer } from '../../../../test/support/sharedTestServer';
import { SimulatedDevice } from '../../../../test/support/SimulatedDevice';
import { startTestInstance } from '../../../../test/support/testServer';

const START_TIME = Date.UTC(2027, 0, 8);
const HOUR_MS = 3_600_000;
const ROOM_IDS = [1, 2, 3, 4].map(index => `00000000-0000-4000-8000-00000000000${index}`);

const editArbitrary = fc
  .tuple(fc.constantFrom(...ROOM_IDS), fc.option(fc.nat(999), { freq: 4 }))
  .map(([id, sortOrder]) =>
    sortOrder === null
      ? deleteRecord('room', id)
      : putRecord('room', id, { name: 'Hall', sortOrder }),
  );

/** A dropped request never reaches the server, so it equals a step that does not sync. */
const stepArbitrary = fc.record({
  deviceIndex: fc.nat(2),
  edit: editArbitrary,
  syncOutcome: fc.constantFrom('droppedRequest', 'droppedResponse', 'completed'),
  editDuringSync: fc.option(editArbitrary, { freq: 2 }),
});

const scenarioArbitrary = fc.record({
  clockOffsetHours: fc.array(fc.constantFrom(-9, 0, 7), { minLength: 3, maxLength: 3 }),
  steps: fc.array(stepArbitrary, { minLength: 15, maxLength: 30 }),
});

let secondInstance;
afterAll(() => secondInstance.close());
const server = setUpTestServer();
beforeAll(async () => {
  secondInstance = await startTestInstance(server.resources);
});

/** Creates devices of one account, spread over the two server instances. */
async function createDevices(clockOffsetHours: number[]) {
  const { session } = await signInByEmail(server);
  return clockOffsetHours.map((hours, index) => {
    const { url } = index % 2 === 0 ? server : secondInstance;
    return new SimulatedDevice(createAccountClient(url, session), hours * HOUR_MS);
  });
}

async function runScenario({ clockOffsetHours, steps }) {
  const devices = await createDevices(clockOffsetHours);
  for (const [index, { deviceIndex, edit, syncOutcome, editDuringSync }] of steps.entries()) {
    // The clock advances every fourth step, so that some edits tie.
    const now = START_TIME + Math.floor(index / 4) * 1000;
    const device = devices[deviceIndex];
    device.commitEdit(edit, now);
    if (syncOutcome === 'droppedRequest') continue;

    const pendingSync = device.syncRecords({ dropResponse: syncOutcome === 'droppedResponse' });
    if (editDuringSync) device.commitEdit(editDuringSync, now);
    await pendingSync;
  }
  await Promise.all(devices.map(device => device.syncRecords()));
  await Promise.all(devices.map(device => device.syncRecords()));
  return devices;
}

function checkScenarios(checkDevices: (devices: SimulatedDevice[]) => void) {
  const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
    checkDevices(await runScenario(scenario));
  });
  return fc.assert(property, { numRuns: 12 });
}

describe('three devices with skewed clocks on an unreliable network', () => {
  it('end with equal records', () =>
    checkScenarios(([first, second, third]) => {
      expect(second.records).toEqual(first.records);
      expect(third.records).toEqual(first.records);
    }));

  it('lose no edit to a version that its device had seen', () =>
    checkScenarios(devices => {
      for (const { written, seen } of devices.flatMap(device => device.editLog)) {
        const winner = devices[0].records.get(written.record.id)!;
        expect(winner).not.toEqual(seen);
        expect(shouldReplaceRecord(winner.record, written.record)).toBe(false);
      }
    }));
});

describe('overlapping syncs of one account', () => {
  it('miss no record', async () => {
    const devices = await createDevices(Array(6).fill(0));
    const editsPerDevice = 25;

    await Promise.all(
      devices.map(async device => {
        for (let sortOrder = 0; sortOrder < editsPerDevice; sortOrder++) {
          device.commitEdit(
            putRecord('room', randomUUID(), { name: 'Hall', sortOrder }),
            START_TIME,
          );
          await device.syncRecords();
          await device.syncRecords();
        }
      }),
    );
    await Promise.all(devices.map(device => device.syncRecords()));

    for (const { records } of devices) expect(records.size).toBe(devices.length * editsPerDevice);
  });
});
