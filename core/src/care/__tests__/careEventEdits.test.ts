import { CareScenario } from '../../../../test/support/CareScenario';
import { createRemoveEventEdits, createTaskActionEdits, listCareHistory } from '..';

let scenario: CareScenario;
let plantId: string;

beforeEach(() => {
  scenario = new CareScenario('2027-04-01');
  plantId = scenario.addPlant();
  scenario.saveSchedule();
  scenario.today = '2027-04-03';
});

function listHistory() {
  return listCareHistory(scenario.records.careEvents).map(event => [
    event.occurredOn,
    event.action,
  ]);
}

function removeEvents(eventIds: string[]) {
  scenario.commitEdits(createRemoveEventEdits(scenario.records.careEvents, eventIds));
}

test('a skip advances the task like a done', () => {
  scenario.applyAction('skipped');
  expect(scenario.getTask().dueOn).toBe('2027-04-10');
});

describe('snooze', () => {
  test('makes the task due tomorrow', () => {
    scenario.applyAction('snoozed');
    expect(scenario.getTask()).toMatchObject({ dueOn: '2027-04-04', dueReason: 'snoozed' });
  });

  test('is not listed in the history', () => {
    scenario.applyAction('snoozed');
    expect(listHistory()).toEqual([]);
  });

  test('from another device is ignored once its occurrence is closed', () => {
    const laterContext = { records: scenario.records, now: scenario.now, today: '2027-04-12' };
    const keys = [scenario.getTask().occurrenceKey];
    scenario.applyAction('done');
    scenario.commitEdits(createTaskActionEdits(laterContext, keys, 'snoozed'));
    expect(scenario.getTask().dueOn).toBe('2027-04-10');
  });
});

describe('acting twice on one occurrence', () => {
  test('logs and advances once', () => {
    const task = scenario.getTask();
    scenario.applyAction('done', task);
    scenario.applyAction('done', task);
    expect(scenario.records.careEvents).toHaveLength(1);
    expect(scenario.getTask().dueOn).toBe('2027-04-10');
  });

  test('does not complete the next occurrence when that one is due', () => {
    const staleTask = scenario.getTask();
    scenario.applyAction('done', staleTask);
    scenario.today = '2027-04-10';
    scenario.applyAction('done', staleTask);
    expect(scenario.getTask().dueOn).toBe('2027-04-10');
  });

  test.each([
    ['done', 'skipped'],
    ['skipped', 'done'],
  ] as const)('with %s then %s counts as done', (firstAction, secondAction) => {
    const task = scenario.getTask();
    scenario.applyAction(firstAction, task);
    scenario.applyAction(secondAction, task);
    expect(listHistory()).toEqual([['2027-04-03', 'done']]);
  });
});

describe('undo', () => {
  test.each(['done', 'skipped', 'snoozed'] as const)('of %s restores the task', action => {
    const task = scenario.getTask();
    removeEvents(scenario.applyAction(action));
    expect(scenario.getTask()).toEqual(task);
  });

  test('also removes a same-day duplicate from another device', () => {
    const task = scenario.getTask();
    const remoteEdits = createTaskActionEdits(scenario, [task.occurrenceKey], 'skipped');
    const eventIds = scenario.applyAction('done');
    scenario.commitEdits(remoteEdits);
    removeEvents(eventIds);
    expect(scenario.getTask()).toEqual(task);
  });

  test('allows the same action again', () => {
    removeEvents(scenario.applyAction('done'));
    scenario.applyAction('done');
    expect(scenario.getTask().dueOn).toBe('2027-04-10');
  });
});

describe('logging care', () => {
  test('before the due day counts from the day it was given', () => {
    scenario.applyAction('done');
    scenario.today = '2027-04-06';
    scenario.logCare(plantId, '2027-04-05');
    expect(scenario.getTask().dueOn).toBe('2027-04-12');
  });

  test('before the latest care adds history and moves nothing', () => {
    scenario.applyAction('done');
    const task = scenario.getTask();
    scenario.logCare(plantId, '2027-03-20');
    expect(scenario.getTask()).toEqual(task);
    expect(listHistory()).toEqual([
      ['2027-04-03', 'done'],
      ['2027-03-20', 'done'],
    ]);
  });

  test('rejects a future day', () => {
    expect(() => scenario.logCare(plantId, '2027-04-04')).toThrow(RangeError);
  });
});
