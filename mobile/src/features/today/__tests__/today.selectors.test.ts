import { deleteRecord } from '@sunsill/core';

import { putGroup, putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import { createTestStore } from '../../../../../test/support/testServices';
import { type AppStore, commitEdits, selectRecord } from '../../../store';
import { applyTaskAction } from '../../care';
import { isTaskRow, selectRoomTasks, selectTodayRows } from '../today.selectors';

const attic = putGroup('room', 'Attic', 2);
const emptyRoom = putGroup('room', 'Hall', 1);
const kitchen = putGroup('room', 'Kitchen', 0);
const basil = putPlant({ nickname: 'basil', roomId: kitchen.id });

let store: AppStore;

beforeEach(async () => {
  ({ store } = await createTestStore([
    attic,
    emptyRoom,
    kitchen,
    putPlant({ nickname: 'Spike' }),
    putPlant({ nickname: 'Ivy', roomId: attic.id }),
    putPlant({ nickname: 'Mint', roomId: kitchen.id }),
    basil,
    putSchedule(),
    putSchedule({ type: 'rotate', scopeKind: 'plant', scopeId: basil.id }),
  ]));
});

function describeRows() {
  const state = store.getState();
  return selectTodayRows(state).map(row =>
    isTaskRow(row)
      ? `${row.type} ${selectRecord(state, 'plant', row.plantId)!.nickname}`
      : row.name,
  );
}

test('orders rows by room order, then plant name, with unassigned plants last', () => {
  expect(describeRows()).toEqual([
    ...['Kitchen', 'water basil', 'rotate basil', 'water Mint'],
    ...['Attic', 'water Ivy'],
    ...[null, 'water Spike'],
  ]);
});

test('lists the plants of a deleted room as unassigned', async () => {
  await store.dispatch(commitEdits([deleteRecord('room', attic.id)]));
  expect(describeRows().slice(-3)).toEqual([null, 'water Ivy', 'water Spike']);
});

test('a Done keeps the identity of every other row', async () => {
  const previousRows = new Set(selectTodayRows(store.getState()));
  const [task] = selectRoomTasks(store.getState(), kitchen.id);

  await store.dispatch(applyTaskAction([task!.occurrenceKey], 'done'));

  const reusedRows = selectTodayRows(store.getState()).filter(row => previousRows.has(row));
  expect(reusedRows).toHaveLength(previousRows.size - 1);
});
