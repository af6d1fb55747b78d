import { deleteRecord, type GroupKind, putRecord, updateRecord } from '@sunsill/core';

import { type AppThunk, commitEdits, selectRecord } from '../../store';
import { deleteCollection } from '../care';
import { selectGroups } from './groups.selectors';

/** Appends a group and returns its id. */
export function createGroup(kind: GroupKind, name: string): AppThunk<Promise<string>> {
  return async (dispatch, getState, { createId }) => {
    const id = createId();
    const sortOrders = selectGroups(getState(), kind).map(group => group.sortOrder);
    const sortOrder = Math.max(-1, ...sortOrders) + 1;
    await dispatch(commitEdits([putRecord(kind, id, { name, sortOrder })]));
    return id;
  };
}

export function renameGroup(kind: GroupKind, id: string, name: string) {
  return commitEdits([updateRecord(kind, id, { name })]);
}

export function reorderGroups(kind: GroupKind, orderedIds: string[]) {
  return commitEdits(state =>
    orderedIds.flatMap((id, sortOrder) => {
      const hasMoved = selectRecord(state, kind, id)?.sortOrder !== sortOrder;
      return hasMoved ? updateRecord(kind, id, { sortOrder }) : [];
    }),
  );
}

/**
 * A deleted room's plants are not rewritten: a `roomId` with no live room reads as unassigned, and
 * rewriting them would overwrite edits that another device has not synced yet.
 */
export function deleteGroup(kind: GroupKind, id: string): AppThunk<Promise<unknown>> {
  return kind === 'room' ? commitEdits([deleteRecord('room', id)]) : deleteCollection(id);
}
