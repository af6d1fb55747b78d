import { deleteRecord, putRecord } from '@sunsill/core';
import fc from 'fast-check';

import { createFakeClock } from '../fakes/fakeClock';
import { createUniqueEmail } from '../support/accountClient';
import { putPlant } from '../support/editBuilders';
import { setUpTestServer } from '../support/sharedTestServer';
import { dropRequest, dropResponse, SyncDevice } from '../support/SyncDevice';

const CLOCK_TIMES = ['2027-01-15T03:00:00Z', '2027-01-15T10:00:00Z', '2027-01-15T21:00:00Z'];
const PLANTS = [putPlant(), putPlant(), putPlant(), putPlant()];

const server = setUpTestServer();

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(CLOCK_TIMES.length - 1),
  plantIndex: fc.nat(PLANTS.length - 1),
  operation: fc.constantFrom('put', 'put', 'delete'),
  action: fc.constantFrom('edit', 'edit', 'sync', 'dropRequest', 'dropResponse', 'editDuringSync'),
});

const getVersionKey = ({ id, nickname, updatedAt, deletedAt }) =>
  [id, nickname, updatedAt, deletedAt].join();

/** Returns each device's final records, and the versions that an edit was made on top of. */
async function runScenario(steps) {
  const email = createUniqueEmail();
  const devices: SyncDevice[] = [];
  for (const time of CLOCK_TIMES) {
    const device = await SyncDevice.create(server, [], { clock: createFakeClock(time) });
    await device.signIn(email);
    devices.push(device);
  }
  const supersededVersionKeys = new Set<string>();

  for (const [stepIndex, { deviceIndex, plantIndex, operation, action }] of steps.entries()) {
    const device = devices[deviceIndex];
    const { id, fields } = PLANTS[plantIndex];
    const edit =
      operation === 'put'
        ? putRecord('plant', id, { ...fields, nickname: `Step ${stepIndex}` })
        : deleteRecord('plant', id);

    async function commitEdit() {
      const seenVersion = (await device.readAllRecords()).find(record => record.id === id);
      const [written] = await device.commitEdits([edit]);
      if (written && seenVersion) supersededVersionKeys.add(getVersionKey(seenVersion));
    }

    if (action === 'dropRequest') device.interceptNextRequest('/sync', dropRequest);
    if (action === 'dropResponse') device.interceptNextRequest('/sync', dropResponse);
    if (action === 'editDuringSync') device.runBeforeNextResponse('/sync', commitEdit);
    await (action === 'edit' ? commitEdit() : device.runSync());
  }

  // The first overlapping round pushes what is still queued, and the second pulls it.
  await Promise.all(devices.map(device => device.runSync()));
  await Promise.all(devices.map(device => device.runSync()));
  const recordsByDevice = await Promise.all(devices.map(device => device.readAllRecords()));
  return { recordsByDevice, supersededVersionKeys };
}

test('three devices converge, and no edit loses to a version that its device had seen', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 30, maxLength: 50 });
  const property = fc.asyncProperty(stepsArbitrary, async steps => {
    const { recordsByDevice, supersededVersionKeys } = await runScenario(steps);

    const [records] = recordsByDevice;
    const puts = steps.filter(step => step.action.startsWith('edit') && step.operation === 'put');
    expect(recordsByDevice).toEqual([records, records, records]);
    expect(records).toHaveLength(new Set(puts.map(step => step.plantIndex)).size);
    expect(records.filter(record => supersededVersionKeys.has(getVersionKey(record)))).toEqual([]);
  });

  await fc.assert(property, { numRuns: 5, endOnFailure: true });
});
