import { randomUUID } from 'node:crypto';

import { applyEdit, deleteRecord, getMembershipId, putRecord, updateRecord } from '..';

const id = randomUUID();
const room = { id, name: 'Kitchen', sortOrder: 3, updatedAt: 500, deletedAt: null };
const tombstone = { ...room, deletedAt: 500 };

test('an update keeps the fields that it does not name', () => {
  const next = applyEdit(updateRecord('room', id, { name: 'Hall' }), room, 900);
  expect(next?.record).toEqual({ ...room, name: 'Hall', updatedAt: 900 });
});

test('updatedAt increases when the clock is behind the stored version', () => {
  const next = applyEdit(updateRecord('room', id, { name: 'Hall' }), room, 100);
  expect(next?.record.updatedAt).toBe(501);
});

test('a delete writes a tombstone', () => {
  expect(applyEdit(deleteRecord('room', id), room, 900)?.record.deletedAt).toBe(900);
});

test('an update does not restore a tombstone', () => {
  expect(applyEdit(updateRecord('room', id, { name: 'Hall' }), tombstone, 900)).toBeNull();
});

test('a put restores a tombstone', () => {
  expect(applyEdit(putRecord('room', id, room), tombstone, 900)?.record.deletedAt).toBeNull();
});

test('an invalid field throws', () => {
  expect(() => applyEdit(updateRecord('room', id, { name: ' ' }), room, 900)).toThrow('name');
});

test('a membership id depends only on its pair', () => {
  const collectionId = randomUUID();
  expect(getMembershipId(id, collectionId)).toBe(getMembershipId(id, collectionId));
  expect(getMembershipId(id, collectionId)).not.toBe(getMembershipId(id, randomUUID()));
});
