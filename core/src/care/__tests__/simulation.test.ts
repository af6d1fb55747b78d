import fc from 'fast-check';

import { buildScheduleDraft, CareScenario } from '../../../../test/support/CareScenario';
import { CareSimulator } from '../../../../test/support/CareSimulator';
import { addDays, getEpochDay } from '../../calendar';
import { CARE_ACTIONS, CARE_TYPES, SCOPE_KINDS } from '../../records';
import * as care from '..';

const DAY_COUNT = 3 * 365;
const MAX_PLANT_COUNT = 4;

interface Simulation {
  scenario: CareScenario;
  simulator: CareSimulator;
  plantIds: string[];
  collectionIds: string[];
  pickItem: <Item>(items: readonly Item[]) => Item;
}

/** Each operation applies one user action to both the engine and the simulator. */
const OPERATIONS: Record<string, (simulation: Simulation) => void> = {
  addPlant({ scenario, simulator, plantIds }) {
    if (plantIds.length === MAX_PLANT_COUNT) return;
    const plantId = scenario.addPlant(`Plant ${plantIds.length}`);
    plantIds.push(plantId);
    simulator.addPlant(plantId);
  },
  saveSchedule({ scenario, simulator, plantIds, collectionIds, pickItem }) {
    const scopeKind = pickItem(SCOPE_KINDS);
    const draft = buildScheduleDraft({
      type: pickItem(CARE_TYPES),
      scopeKind,
      scopeId: { plant: pickItem(plantIds), collection: pickItem(collectionIds), all: null }[
        scopeKind
      ],
      baseIntervalDays: pickItem([1, 2, 7, 7, 7, 30, 90]),
      timeOfDay: pickItem(['08:00', '19:00']),
      seasonal: pickItem([true, true, false]),
    });
    const id = scenario.saveSchedule(draft);
    simulator.schedules.set(id, { ...draft, id, active: true });
  },
  toggleSchedule({ scenario, simulator, pickItem }) {
    const schedule = pickItem([...simulator.schedules.values()]);
    if (!schedule) return;
    schedule.active = !schedule.active;
    scenario.commitEdits(care.createSetScheduleActiveEdits(scenario, schedule.id, schedule.active));
  },
  deleteSchedule({ scenario, simulator, pickItem }) {
    if (simulator.schedules.size < 8) return;
    const scheduleId = pickItem([...simulator.schedules.keys()]);
    scenario.commitEdits(care.createDeleteScheduleEdits(scenario, scheduleId));
    simulator.schedules.delete(scheduleId);
  },
  setCollections({ scenario, simulator, plantIds, collectionIds, pickItem }) {
    const plantId = pickItem(plantIds);
    const selectedIds = collectionIds.filter(() => pickItem([true, false]));
    scenario.setCollections(plantId, selectedIds);
    simulator.collectionIdsByPlantId.set(plantId, selectedIds);
  },
  replaceCollection({ scenario, simulator, collectionIds }) {
    const collectionId = collectionIds.shift()!;
    scenario.commitEdits(care.createDeleteCollectionEdits(scenario, collectionId));
    for (const { id, scopeId } of simulator.schedules.values()) {
      if (scopeId === collectionId) simulator.schedules.delete(id);
    }
    collectionIds.push(scenario.addCollection(scenario.today));
  },
  setHemisphere({ scenario, simulator, pickItem }) {
    simulator.hemisphere = pickItem(['north', 'north', 'north', 'south'] as const);
    scenario.commitEdits(care.createSetHemisphereEdits(scenario, simulator.hemisphere));
  },
  logCare({ scenario, simulator, plantIds, pickItem }) {
    const [plantId, type] = [pickItem(plantIds), pickItem(CARE_TYPES)];
    const dayOffset = pickItem([0, -1, -5, -120]);
    scenario.logCare(plantId, addDays(scenario.today, dayOffset), type);
    simulator.getState(plantId, type).careDays.add(simulator.today + dayOffset);
  },
  removeHistoryEntry({ scenario, simulator, pickItem }) {
    const { careEvents } = scenario.records;
    const entry = pickItem(care.listCareHistory(careEvents).slice(0, 5));
    if (!entry) return;
    scenario.commitEdits(care.createRemoveEventEdits(careEvents, [entry.id]));
    simulator.getState(entry.plantId, entry.type).careDays.delete(getEpochDay(entry.occurredOn));
  },
  actOnDueTask({ scenario, simulator, pickItem }) {
    const task = pickItem(scenario.listTasks().filter(({ dueOn }) => dueOn <= scenario.today));
    if (!task) return;
    const action = pickItem(CARE_ACTIONS);
    scenario.applyAction(action, task);
    simulator.applyAction(task.plantId, task.type, action);
  },
};

const dailyOperationNames = fc.oneof(
  { weight: 6, arbitrary: fc.constant([]) },
  { weight: 3, arbitrary: fc.constant(['actOnDueTask']) },
  { weight: 1, arbitrary: fc.constant(['saveSchedule']) },
  { weight: 1, arbitrary: fc.shuffledSubarray(Object.keys(OPERATIONS), { maxLength: 3 }) },
);

/** Runs random three-year histories and calls `checkDay` at the end of each day. */
function assertEveryDay(runCount: number, checkDay: (simulation: Simulation) => void) {
  const histories = fc.array(dailyOperationNames, { minLength: DAY_COUNT, maxLength: DAY_COUNT });
  const randomIntegers = fc.infiniteStream(fc.noBias(fc.nat()), { noHistory: true });
  const property = fc.property(histories, randomIntegers, (history, integers) => {
    const scenario = new CareScenario('2027-01-01');
    const simulator = new CareSimulator(getEpochDay(scenario.today));
    const simulation: Simulation = {
      scenario,
      simulator,
      plantIds: [],
      collectionIds: ['A', 'B', 'C'].map(name => scenario.addCollection(name)),
      pickItem: items => items[integers.next().value % items.length]!,
    };
    OPERATIONS.addPlant!(simulation);

    for (const operationNames of history) {
      for (const name of operationNames) {
        OPERATIONS[name]!(simulation);
        simulator.detectRuleChanges();
      }
      checkDay(simulation);
      scenario.today = addDays(scenario.today, 1);
      simulator.today += 1;
    }
  });
  fc.assert(property, { numRuns: runCount, endOnFailure: true });
}

test('the engine agrees with a day-by-day simulator on every due day', () => {
  assertEveryDay(8, ({ scenario, simulator }) => {
    const tasks = scenario
      .listTasks()
      .map(({ plantId, type, dueOn }) => ({ plantId, type, dueDay: getEpochDay(dueOn) }));
    expect(tasks).toEqual(simulator.listTasks());
  });
});

test('the events since the latest care day give the same tasks as the full log', () => {
  assertEveryDay(2, ({ scenario }) => {
    const tasks = scenario.listTasks();
    const careEvents = scenario.records.careEvents.filter(event => {
      const task = tasks.find(
        ({ plantId, type }) => plantId === event.plantId && type === event.type,
      );
      return event.occurredOn >= (task?.previousCareOn ?? '');
    });
    expect(care.deriveTasks({ ...scenario.records, careEvents }, scenario.today)).toEqual(tasks);
  });
});

test('the order of the records does not affect the tasks', () => {
  assertEveryDay(2, ({ scenario }) => {
    const reversedRecords = {
      ...scenario.records,
      careEvents: [...scenario.records.careEvents].reverse(),
      memberships: [...scenario.records.memberships].reverse(),
      schedules: [...scenario.records.schedules].reverse(),
    };
    expect(care.deriveTasks(reversedRecords, scenario.today)).toEqual(scenario.listTasks());
  });
});
