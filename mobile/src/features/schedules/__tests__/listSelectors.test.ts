import { putGroup, putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import { createTestStore } from '../../../../../test/support/testServices';
import { selectScheduleRows, selectScopeName } from '../scheduleList.selectors';
import { filterScopeOptions, selectScopeOptions } from '../scopeOptions.selectors';

const kitchen = putGroup('room', 'Kitchen');
const herbs = putGroup('collection', 'Herbs');
const zoe = putPlant({ nickname: 'Zoë', commonName: 'Sweet basil', roomId: kitchen.id });
const ivy = putPlant({ nickname: 'Ivy' });

test('orders schedules by widest scope, then name, then care type', async () => {
  const { store } = await createTestStore([
    herbs,
    zoe,
    ivy,
    putSchedule({ scopeKind: 'plant', scopeId: zoe.id }),
    putSchedule({ scopeKind: 'plant', scopeId: ivy.id, type: 'rotate' }),
    putSchedule({ scopeKind: 'plant', scopeId: ivy.id }),
    putSchedule({ scopeKind: 'collection', scopeId: herbs.id }),
    putSchedule({ type: 'feed' }),
  ]);
  const state = store.getState();

  const descriptions = selectScheduleRows(state).map(row =>
    typeof row === 'string' ? row : `${row.schedule.type} ${selectScopeName(state, row.schedule)}`,
  );

  expect(descriptions).toEqual([
    ...['all', 'feed All plants'],
    ...['collection', 'water Herbs'],
    ...['plant', 'water Ivy', 'rotate Ivy', 'water Zoë'],
  ]);
});

test.each([
  ['', ['Ivy', 'Zoë']],
  [' ZOE ', ['Zoë']],
  ['kitchen basil', ['Zoë']],
  ['kitchen ivy', []],
])('searching the plant options for %p finds %p', async (query, expectedNames) => {
  const { store } = await createTestStore([kitchen, zoe, ivy]);
  const options = filterScopeOptions(selectScopeOptions(store.getState(), 'plant'), query);
  expect(options.map(({ name }) => name)).toEqual(expectedNames);
});
