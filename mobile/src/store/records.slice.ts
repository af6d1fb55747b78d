import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { CareEvent, RecordKind, RecordOf, TaggedRecord } from '@sunsill/core';

/** Kinds held in memory in full. Care events and journal entries grow without bound. */
export const CACHED_KINDS = [
  'plant',
  'room',
  'collection',
  'membership',
  'schedule',
  'preferences',
] as const satisfies RecordKind[];
export type CachedKind = (typeof CACHED_KINDS)[number];

type RecordCache = { [Kind in CachedKind]: Record<string, RecordOf<Kind>> };

export interface RecordsState {
  isLoaded: boolean;
  /** Includes tombstones. */
  byKind: RecordCache;
  /** By plant id: the events on or after the latest care day of each care type. */
  recentCareEvents: Record<string, CareEvent[]>;
  /** Incremented by every write of that kind, so that database queries know when to rerun. */
  revisions: Partial<Record<RecordKind, number>>;
}

interface RecordsPayload {
  records: TaggedRecord[];
  /** Replaces the entries of the plants that it lists. */
  recentCareEvents: Record<string, CareEvent[]>;
}

export type WriteSource = 'local' | 'remote';

const initialState: RecordsState = {
  isLoaded: false,
  byKind: { plant: {}, room: {}, collection: {}, membership: {}, schedule: {}, preferences: {} },
  recentCareEvents: {},
  revisions: {},
};

function mergeIntoCache(cache: RecordCache, records: TaggedRecord[]): RecordCache {
  let merged = cache;
  for (const kind of CACHED_KINDS) {
    const changed = records.filter(tagged => tagged.kind === kind);
    if (changed.length === 0) continue;
    const changedById = Object.fromEntries(changed.map(({ record }) => [record.id, record]));
    merged = { ...merged, [kind]: { ...cache[kind], ...changedById } };
  }
  return merged;
}

export const recordsSlice = createSlice({
  name: 'records',
  initialState,
  reducers: {
    recordsLoaded(state, { payload }: PayloadAction<RecordsPayload>) {
      state.isLoaded = true;
      state.byKind = mergeIntoCache(initialState.byKind, payload.records);
      state.recentCareEvents = payload.recentCareEvents;
    },
    careEventsLoaded(state, { payload }: PayloadAction<RecordsState['recentCareEvents']>) {
      state.recentCareEvents = payload;
    },
    recordsWritten(state, { payload }: PayloadAction<RecordsPayload & { source: WriteSource }>) {
      // Spreading a draft would create a proxy for every record.
      const previous = original(state) ?? initialState;
      state.byKind = mergeIntoCache(previous.byKind, payload.records);
      Object.assign(state.recentCareEvents, payload.recentCareEvents);
      for (const kind of new Set(payload.records.map(tagged => tagged.kind))) {
        state.revisions[kind] = (state.revisions[kind] ?? 0) + 1;
      }
    },
  },
});

export const { careEventsLoaded, recordsLoaded, recordsWritten } = recordsSlice.actions;
