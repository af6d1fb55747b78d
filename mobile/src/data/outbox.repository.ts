import type { TaggedRecord } from '@sunsill/core';

import type { SqlStatement } from '../platform/Database';

export function createEnqueueStatement({ kind, record }: TaggedRecord): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO outbox (kind, id, updatedAt) VALUES (?, ?, ?)',
    parameters: [kind, record.id, record.updatedAt],
  };
}
