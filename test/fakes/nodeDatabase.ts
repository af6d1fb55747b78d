import type { Database } from '@sunsill/mobile/src/platform/Database';
import Sqlite from 'better-sqlite3';

/** Syntax that SQLite 3.9, the version in Android 7, rejects. */
const UNSUPPORTED_SYNTAX =
  /\b(DO (UPDATE|NOTHING)|RETURNING|(RENAME|DROP) COLUMN|NULLS (FIRST|LAST)|TRUE|FALSE)\b|\b(json\w*|iif|OVER|FILTER) ?\(|\(\w+, \w+\) (IN|[<>=])/i;
const MAX_PARAMETER_COUNT = 999;

function assertSupported(sql: string, parameters: unknown[]) {
  if (UNSUPPORTED_SYNTAX.test(sql) || parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`SQLite 3.9 cannot run this statement: ${sql}`);
  }
}

/** Real SQLite, restricted to what the oldest supported Android version accepts. */
export function openNodeDatabase(filePath = ':memory:'): Database & { close(): void } {
  const connection = new Sqlite(filePath);
  return {
    async query(sql, parameters = []) {
      assertSupported(sql, parameters);
      return connection.prepare(sql).all(parameters);
    },
    async batch(statements) {
      connection.transaction(() => {
        for (const { sql, parameters = [] } of statements) {
          assertSupported(sql, parameters);
          connection.prepare(sql).run(parameters);
        }
      })();
    },
    close: () => connection.close(),
  };
}
