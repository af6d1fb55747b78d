import fc from 'fast-check';

import { addDays, getLocalDay, getLocalTimeOfDay, getSeason, HEMISPHERES } from '../../calendar';
import { type CareTask, groupBy } from '../../care';
import { CARE_TYPES } from '../../records';
import { MAX_PENDING_REMINDERS, planReminders } from '..';

const TIME_ZONES = ['Pacific/Honolulu', 'America/Santiago', 'Europe/Berlin', 'Australia/Lord_Howe'];

const timesOfDay = fc.nat(24 * 60 - 1).map(minute => getLocalTimeOfDay(minute * 60_000, 'UTC'));

const plans = fc
  .record({
    plantCount: fc.oneof(fc.integer({ min: 1, max: 30 }), fc.integer({ min: 1, max: 1000 })),
    taskTemplates: fc.array(
      fc.record({
        dayOffset: fc.integer({ min: -10, max: 40 }),
        timeOfDay: fc.oneof(fc.constant('09:00'), timesOfDay),
        seasonal: fc.boolean(),
      }),
      { minLength: 1, maxLength: 120, size: 'max' },
    ),
    types: fc.subarray([...CARE_TYPES], { minLength: 1 }),
    now: fc.noBias(fc.integer({ min: Date.UTC(2027, 0), max: Date.UTC(2030, 0) })),
    timeZone: fc.constantFrom(...TIME_ZONES),
    hemisphere: fc.constantFrom(...HEMISPHERES),
    needsGroupHeader: fc.boolean(),
  })
  .map(({ plantCount, taskTemplates, types, ...options }) => {
    const today = getLocalDay(options.now, options.timeZone);
    const tasks = Array.from({ length: plantCount * types.length }, (_, index) => {
      const { dayOffset, ...fields } = taskTemplates[index % taskTemplates.length]!;
      return {
        ...fields,
        id: `task-${index}`,
        plantId: `plant-${Math.floor(index / types.length)}`,
        type: types[index % types.length],
        dueOn: addDays(today, dayOffset),
      } as CareTask;
    });
    const reminders = planReminders(tasks, { ...options, capacity: MAX_PENDING_REMINDERS });
    return { ...options, today, tasks, reminders };
  });

type Plan = typeof plans extends fc.Arbitrary<infer Value> ? Value : never;

function assertEveryPlan(checkPlan: (plan: Plan) => void) {
  fc.assert(fc.property(plans, checkPlan), { numRuns: 50, endOnFailure: true });
}

test('at most 50 reminders are pending', () => {
  assertEveryPlan(({ reminders }) => expect(reminders.length).toBeLessThanOrEqual(50));
});

test('no reminder is in the past', () => {
  assertEveryPlan(({ reminders, now }) => {
    expect(reminders.filter(({ fireAt }) => fireAt <= now)).toEqual([]);
  });
});

test('reminder ids are unique', () => {
  assertEveryPlan(({ reminders }) => {
    expect(new Set(reminders.map(({ id }) => id)).size).toBe(reminders.length);
  });
});

test('each slot sounds exactly once', () => {
  assertEveryPlan(({ reminders }) => {
    for (const slot of groupBy(reminders, ({ id, groupId }) => groupId ?? id).values()) {
      expect(slot.filter(({ isAudible }) => isAudible)).toHaveLength(1);
    }
  });
});

test('on each of the next 30 days, every due task is in exactly one reminder', () => {
  assertEveryPlan(({ reminders, tasks, today, timeZone, hemisphere }) => {
    const members = reminders.filter(({ kind }) => kind !== 'header');
    const remindersByDay = groupBy(members, ({ fireAt }) => getLocalDay(fireAt, timeZone));
    const joinIds = (dayTasks: CareTask[]) =>
      dayTasks
        .map(({ id }) => id)
        .sort()
        .join();

    for (let dayOffset = 1; dayOffset <= 30; dayOffset++) {
      const day = addDays(today, dayOffset);
      const isWinter = getSeason(day, hemisphere) === 'winter';
      const dueTasks = tasks.filter(
        task => task.dueOn <= day && !(isWinter && task.seasonal && task.type === 'feed'),
      );
      const remindedTasks = (remindersByDay.get(day) ?? []).flatMap(reminder => reminder.tasks);
      expect(joinIds(remindedTasks)).toBe(joinIds(dueTasks));
    }
  });
});
