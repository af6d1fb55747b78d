import { CareScenario } from '../../../../test/support/CareScenario';
import { deleteRecord } from '../../records';
import { createSetScheduleActiveEdits, listScheduleUsages } from '..';

let scenario: CareScenario;
let plantId: string;
let collectionIds: [string, string];

beforeEach(() => {
  scenario = new CareScenario('2027-04-01');
  plantId = scenario.addPlant();
  collectionIds = [scenario.addCollection('Ferns'), scenario.addCollection('Gifts')];
  scenario.setCollections(plantId, collectionIds);
});

function saveCollectionSchedule(index: 0 | 1, baseIntervalDays: number) {
  const scopeId = collectionIds[index];
  return scenario.saveSchedule({ scopeKind: 'collection', scopeId, baseIntervalDays });
}

function pauseSchedule(scheduleId: string) {
  scenario.commitEdits(createSetScheduleActiveEdits(scenario, scheduleId, false));
}

test('a plant schedule overrides a collection schedule', () => {
  saveCollectionSchedule(0, 10);
  scenario.saveSchedule({ scopeKind: 'plant', scopeId: plantId, baseIntervalDays: 5 });
  scenario.applyAction('done');
  expect(scenario.getTask().dueOn).toBe('2027-04-06');
});

test('a collection schedule overrides a shorter all-plants schedule', () => {
  scenario.saveSchedule({ baseIntervalDays: 2 });
  const scheduleId = saveCollectionSchedule(0, 10);
  expect(scenario.getTask().scheduleId).toBe(scheduleId);
});

test('a paused schedule still governs and yields no task', () => {
  scenario.saveSchedule();
  pauseSchedule(saveCollectionSchedule(0, 10));
  expect(scenario.listTasks()).toEqual([]);
});

describe('at equal scope', () => {
  test('the shortest base interval wins', () => {
    saveCollectionSchedule(0, 10);
    saveCollectionSchedule(1, 4);
    expect(scenario.getTask().baseIntervalDays).toBe(4);
  });

  test('an active schedule wins over a shorter paused one', () => {
    saveCollectionSchedule(0, 10);
    pauseSchedule(saveCollectionSchedule(1, 4));
    expect(scenario.getTask().baseIntervalDays).toBe(10);
  });

  test('the lowest id breaks a tie', () => {
    const [lowestId] = [saveCollectionSchedule(0, 10), saveCollectionSchedule(1, 10)].sort();
    expect(scenario.getTask().scheduleId).toBe(lowestId);
  });
});

test('usage counts the plants that a schedule governs and is overridden for', () => {
  scenario.addPlant('Ivy');
  scenario.addPlant('Palm');
  scenario.saveSchedule();
  saveCollectionSchedule(0, 10);
  expect(listScheduleUsages(scenario.records)).toMatchObject([
    { schedule: { scopeKind: 'all' }, governedCount: 2, overriddenCount: 1 },
    { schedule: { scopeKind: 'collection' }, governedCount: 1, overriddenCount: 0 },
  ]);
});

test('the schedule of a collection that another device deleted has no effect', () => {
  saveCollectionSchedule(0, 10);
  scenario.commitEdits([deleteRecord('collection', collectionIds[0])]);
  expect(scenario.listTasks()).toEqual([]);
  expect(listScheduleUsages(scenario.records)).toEqual([]);
});
