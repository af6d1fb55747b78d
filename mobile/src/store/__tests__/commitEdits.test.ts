import { deleteRecord, updateRecord } from '@sunsill/core';

import { commitEdits, selectPlants, selectRooms } from '..';
import { putGroup, putPlant } from '../../../../test/support/editBuilders';
import { createTestStore } from '../../../../test/support/testServices';

test('a committed record is equal after a restart', async () => {
  const plant = putPlant({ nickname: '🌿 Zoë', isPhotoMatch: true, overriddenFields: ['light'] });
  const { store, services } = await createTestStore([plant]);

  const restarted = await createTestStore([], services);

  expect(selectPlants(restarted.store.getState())).toEqual(selectPlants(store.getState()));
});

test('a commit adds its records to the outbox', async () => {
  const plant = putPlant();
  const { services } = await createTestStore([plant]);

  const outbox = await services.database.query('SELECT kind, id FROM outbox');

  expect(outbox).toEqual([{ kind: 'plant', id: plant.id }]);
});

test('one invalid edit rejects the whole commit', async () => {
  const { store } = await createTestStore();

  const commit = store.dispatch(
    commitEdits([putGroup('room', 'Hall'), putPlant({ nickname: '' })]),
  );

  await expect(commit).rejects.toThrow('nickname');
  expect(selectRooms(store.getState())).toEqual([]);
});

test('a failed statement leaves the database and the store unchanged', async () => {
  const plant = putPlant();
  const { store, services } = await createTestStore([plant]);
  await services.database.batch([{ sql: 'DROP TABLE outbox' }]);

  const commit = store.dispatch(commitEdits([deleteRecord('plant', plant.id)]));

  await expect(commit).rejects.toMatchObject({ code: 'SQLITE_ERROR' });
  expect(selectPlants(store.getState())).toHaveLength(1);
  expect(await services.database.query('SELECT deletedAt FROM plants')).toEqual([
    { deletedAt: null },
  ]);
});

test('concurrent updates of different fields both apply', async () => {
  const plant = putPlant();
  const { store } = await createTestStore([plant]);

  await Promise.all([
    store.dispatch(commitEdits([updateRecord('plant', plant.id, { nickname: 'Fern' })])),
    store.dispatch(commitEdits([updateRecord('plant', plant.id, { light: 'low' })])),
  ]);

  expect(selectPlants(store.getState())).toMatchObject([{ nickname: 'Fern', light: 'low' }]);
});

test('a commit may exceed the SQL parameter limit', async () => {
  const { store } = await createTestStore(Array.from({ length: 1200 }, () => putPlant()));

  expect(selectPlants(store.getState())).toHaveLength(1200);
});
