import { putPlant, putSchedule } from '../../../../../test/support/editBuilders';
import { createTestStore } from '../../../../../test/support/testServices';
import { selectSchedules } from '../../../store';
import { logCare, selectTasks } from '../../care';
import { formatCurrentInterval, formatDueReason } from '../careText';
import { describeCareResult } from '../describeCareResult';

const START_DAY = '2026-10-01';
const monty = putPlant({ addedOn: START_DAY });

/** Returns the state on 15 January 2027, after care on `occurredOn`. */
async function createStateAfterCare(type: 'water' | 'feed' | 'rotate', occurredOn: string) {
  const { store } = await createTestStore([monty, putSchedule({ type, effectiveOn: START_DAY })]);
  await store.dispatch(logCare({ plantId: monty.id, type, occurredOn }));
  return store.getState();
}

test.each([
  ['water', '2026-11-30', 'Every 7 days × 1.25 for autumn = 9'],
  ['water', '2026-12-01', 'Every 7 days × 1.6 for winter = 11'],
  ['rotate', '2026-12-01', 'Every 7 days'],
  ['feed', '2026-11-30', 'Rests in winter, then every 7 days'],
] as const)('explains the %s task after care on %s', async (type, occurredOn, expected) => {
  const [task] = selectTasks(await createStateAfterCare(type, occurredOn));
  expect(formatDueReason(task!)).toBe(expected);
});

test.each([
  [{}, 'Every 11 days in winter'],
  [{ seasonal: false }, 'Every 7 days all year'],
  [{ type: 'rotate', baseIntervalDays: 1 }, 'Daily all year'],
  [{ type: 'feed' }, 'Rests in winter'],
  [{ active: false }, 'Paused'],
])('describes the winter interval of a schedule with %j', async (fields, expected) => {
  const { store } = await createTestStore([putSchedule(fields)]);
  expect(formatCurrentInterval(selectSchedules(store.getState())[0]!, 'winter')).toBe(expected);
});

test('omits the next day from the result when back-dated care leaves the task overdue', async () => {
  const state = await createStateAfterCare('water', '2026-12-01');
  expect(describeCareResult(state, { plantId: monty.id, type: 'water' }, 'done')).toBe(
    'Monty watered.',
  );
});
