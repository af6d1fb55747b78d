import { applyEdit, getRecordKey, type RecordEdit, type TaggedRecord } from '@sunsill/core';

import { createEnqueueStatement } from '../data/outbox.repository';
import { readRecordsByKey } from '../data/records.repository';
import { clockTicked, readClock } from './clock.slice';
import type { AppThunk, RootState, ThunkContext } from './types';
import { writeRecords } from './writeRecords';

/** Runs under the write lock, so `state` and the database cannot change before the commit. */
type EditPlanner = (
  state: RootState,
  context: ThunkContext,
) => RecordEdit[] | Promise<RecordEdit[]>;

function applyEdits(edits: RecordEdit[], stored: Map<string, TaggedRecord>, now: number) {
  const edited = new Map<string, TaggedRecord>();
  for (const edit of edits) {
    const key = getRecordKey(edit.kind, edit.id);
    const next = applyEdit(edit, (edited.get(key) ?? stored.get(key))?.record, now);
    if (next) edited.set(key, next);
  }
  return {
    records: [...edited.values()],
    replacedRecords: [...edited.keys()].flatMap(key => stored.get(key) ?? []),
  };
}

/**
 * The write path for every user edit: validates, then commits the records and their outbox
 * entries in one transaction. If it rejects, neither the database nor the store has changed.
 */
export function commitEdits(edits: RecordEdit[] | EditPlanner): AppThunk<Promise<TaggedRecord[]>> {
  return (dispatch, getState, context) =>
    context.writeLock.runExclusive(async () => {
      dispatch(clockTicked(readClock(context.clock)));
      const plannedEdits = Array.isArray(edits) ? edits : await edits(getState(), context);
      const stored = await readRecordsByKey(context.database, plannedEdits);
      const { records, replacedRecords } = applyEdits(plannedEdits, stored, context.clock.getNow());
      if (records.length === 0) return [];

      const extraStatements = records.map(createEnqueueStatement);
      await dispatch(writeRecords({ source: 'local', records, replacedRecords, extraStatements }));
      return records;
    });
}
