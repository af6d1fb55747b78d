import type { Database } from '@sunsill/mobile/src/platform/Database';
import { createStore, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

const DATABASE_KEY = 'sunsill.db';

/** SQLite in WebAssembly. Each batch saves the whole file to IndexedDB, so use one tab at a time. */
export async function openBrowserDatabase(): Promise<Database> {
  const store = createStore('sunsill-database', 'files');
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const connection = new sqlJs.Database(await get<Uint8Array>(DATABASE_KEY, store));

  return {
    async query<Row>(sql: string, parameters: string[] = []) {
      const rows: Row[] = [];
      connection.each(
        sql,
        parameters,
        row => rows.push(row as Row),
        () => undefined,
      );
      return rows;
    },
    async batch(statements) {
      connection.run('BEGIN');
      try {
        statements.forEach(({ sql, parameters }) => connection.run(sql, parameters));
      } catch (error) {
        connection.run('ROLLBACK');
        throw error;
      }
      connection.run('COMMIT');
      await set(DATABASE_KEY, connection.export(), store);
    },
  };
}
