import {
  applyEdit,
  INITIAL_SYNC_CURSOR,
  type RecordEdit,
  shouldReplaceRecord,
  type TaggedRecord,
} from '@sunsill/core';

import type { AccountClient } from './accountClient';

/** A minimal in-memory client of the sync protocol, for testing the server without the app. */
export class SimulatedDevice {
  readonly records = new Map<string, TaggedRecord>();
  /** For each version written here, the version that it replaced. */
  readonly editLog: { written: TaggedRecord; seen?: TaggedRecord }[] = [];
  private readonly outbox = new Set<TaggedRecord>();
  private lastSyncAt = INITIAL_SYNC_CURSOR;

  constructor(
    private readonly client: AccountClient,
    private readonly clockOffsetMs: number,
  ) {}

  commitEdit(edit: RecordEdit, now: number) {
    const seen = this.records.get(edit.id);
    const written = applyEdit(edit, seen?.record, now + this.clockOffsetMs);
    if (!written) return;
    this.records.set(edit.id, written);
    this.outbox.add(written);
    this.editLog.push({ written, seen });
  }

  async syncRecords({ dropResponse = false } = {}) {
    const sentRecords = [...this.outbox];
    const response = await this.client.syncRecords(sentRecords, this.lastSyncAt);
    if (dropResponse) return;

    for (const sent of sentRecords) this.outbox.delete(sent);
    for (const received of response.records as TaggedRecord[]) {
      const { id } = received.record;
      if (shouldReplaceRecord(this.records.get(id)?.record, received.record)) {
        this.records.set(id, received);
      }
    }
    this.lastSyncAt = response.lastSyncAt;
  }
}
