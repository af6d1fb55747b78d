import type { BaseRecord, RecordKind } from '@sunsill/core';
import { EntitySchema } from 'typeorm';

interface RecordRow {
  accountId: string;
  id: string;
  kind: RecordKind;
  /** Unique within the account, and ascending in commit order. */
  revision: number;
  /** The whole record, so that a new field needs no migration. */
  record: BaseRecord;
}

export const RecordEntity = new EntitySchema<RecordRow>({
  name: 'records',
  columns: {
    accountId: { name: 'account_id', type: 'uuid', primary: true },
    id: { type: 'uuid', primary: true },
    kind: { type: 'text', primary: true },
    revision: { type: 'bigint' },
    record: { type: 'json' },
  },
});

/** The revisions that one push issued. */
export interface RevisionRangeRow {
  accountId: string;
  firstRevision: number;
  lastRevision: number;
}

export const RevisionRangeEntity = new EntitySchema<RevisionRangeRow>({
  name: 'revision_ranges',
  columns: {
    accountId: { name: 'account_id', type: 'uuid', primary: true },
    firstRevision: { name: 'first_revision', type: 'bigint' },
    lastRevision: { name: 'last_revision', type: 'bigint', primary: true },
  },
});
