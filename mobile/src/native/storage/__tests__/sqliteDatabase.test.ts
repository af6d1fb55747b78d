import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { sqliteNativeModule } from '../../../../../test/fakes/sqliteNativeModule';
import { createTemporaryDirectory } from '../../../../../test/support/temporaryDirectory';
import { migrateDatabase } from '../../../data/migrations/migrateDatabase';
import { createSqliteDatabase } from '../sqliteDatabase';

const createFilePath = () => path.join(createTemporaryDirectory(), 'test.db');
const createInsert = (id, value) => ({
  sql: 'INSERT INTO items VALUES (?, ?)',
  parameters: [id, value],
});

async function createItemDatabase() {
  const database = createSqliteDatabase(createFilePath());
  await database.batch([{ sql: 'CREATE TABLE items (id TEXT PRIMARY KEY, value)' }]);
  return database;
}

test.each([1_800_000_000_000, null, '', "Fern's 🌿"])('reads back the value %p', async value => {
  const database = await createItemDatabase();
  await database.batch([createInsert('a', value)]);

  expect(await database.query('SELECT value FROM items WHERE id = ?', ['a'])).toEqual([{ value }]);
});

test('rolls back a batch in which one statement fails', async () => {
  const database = await createItemDatabase();

  await expect(database.batch([createInsert('a', 1), createInsert('a', 2)])).rejects.toMatchObject({
    message: expect.stringContaining('UNIQUE'),
  });
  expect(await database.query('SELECT * FROM items')).toEqual([]);
});

test('hides the rows of a failing batch from a concurrent query', async () => {
  const database = await createItemDatabase();

  const [, queryResult] = await Promise.allSettled([
    database.batch([createInsert('a', 1), createInsert('a', 2)]),
    database.query('SELECT * FROM items'),
  ]);

  expect(queryResult).toEqual({ status: 'fulfilled', value: [] });
});

test('accepts an empty batch', async () => {
  const database = await createItemDatabase();

  await expect(database.batch([])).resolves.toBeUndefined();
});

test('rejects an invalid query', async () => {
  const database = await createItemDatabase();

  await expect(database.query('SELECT * FROM missing')).rejects.toMatchObject({
    message: 'no such table: missing',
  });
});

test('runs the migrations', async () => {
  const database = createSqliteDatabase(createFilePath());

  await migrateDatabase(database);

  expect(await database.query('SELECT * FROM plants')).toEqual([]);
});

test('rejects while the file is unreadable and opens it on a later call', async () => {
  const filePath = createFilePath();
  const database = createSqliteDatabase(filePath);
  writeFileSync(filePath, 'not a database');
  await expect(database.query('SELECT 1 AS value')).rejects.toThrow('Could not open database');

  rmSync(filePath);

  expect(await database.query('SELECT 1 AS value')).toEqual([{ value: 1 }]);
});

test('opens the file in the Library directory, which iOS backs up', async () => {
  await createItemDatabase();

  expect(sqliteNativeModule.open.mock.lastCall[0].dblocation).toBe('libs');
});
