import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { RECORD_KINDS } from '@sunsill/core';

import { openNodeDatabase } from '../../../../test/fakes/nodeDatabase';
import { storeTestPhoto } from '../../../../test/support/storeTestPhoto';
import { createTemporaryDirectory } from '../../../../test/support/temporaryDirectory';
import { createTestServices, createTestStore } from '../../../../test/support/testServices';
import { RECORD_TABLES } from '../../data/recordTables';

test.each(RECORD_KINDS)('the %s table has one column per schema field', async kind => {
  const { services } = await createTestStore();
  const { name, columns } = RECORD_TABLES[kind];

  const rows = await services.database.query(`PRAGMA table_info(${name})`);

  expect(rows.map(row => row.name).sort()).toEqual([...columns].sort());
});

test('an unreadable database is rejected and not overwritten', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'sunsill.db');
  const corruptContent = 'not a database'.repeat(100);
  writeFileSync(filePath, corruptContent);
  const services = createTestServices({ database: openNodeDatabase(filePath) });

  await expect(createTestStore([], services)).rejects.toMatchObject({ code: 'SQLITE_NOTADB' });
  expect(readFileSync(filePath, 'utf8')).toBe(corruptContent);
});

test('a database from a newer app version is rejected', async () => {
  const { services } = await createTestStore();
  await services.database.batch([{ sql: 'INSERT INTO migrations (version) VALUES (99)' }]);

  await expect(createTestStore([], services)).rejects.toThrow('Database version 99');
});

test('a thumbnail whose image was never stored is deleted at launch', async () => {
  const { store, services } = await createTestStore();
  await services.fileStore.deleteFile(await store.dispatch(storeTestPhoto()));

  await createTestStore([], services);

  expect(await services.fileStore.listFileNames()).toEqual([]);
});
