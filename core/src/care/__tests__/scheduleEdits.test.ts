import { buildScheduleDraft, CareScenario } from '../../../../test/support/CareScenario';
import {
  createDeleteCollectionEdits,
  createDeleteScheduleEdits,
  createSaveScheduleEdits,
  createSetDefaultReminderTimeEdits,
  createSetScheduleActiveEdits,
  getScheduleOverrides,
} from '..';

let scenario: CareScenario;
let plantId: string;
let scheduleId: string;

// The plant was due on 8 April and is 12 days overdue.
beforeEach(() => {
  scenario = new CareScenario('2027-04-01');
  plantId = scenario.addPlant();
  scheduleId = scenario.saveSchedule();
  scenario.applyAction('done');
  scenario.today = '2027-04-20';
});

function listLiveSchedules() {
  return scenario.records.schedules.filter(({ deletedAt }) => deletedAt === null);
}

function setActive(active: boolean) {
  scenario.commitEdits(createSetScheduleActiveEdits(scenario, scheduleId, active));
}

function addScheduledCollection(baseIntervalDays: number) {
  const scopeId = scenario.addCollection();
  scenario.setCollections(plantId, [scopeId]);
  scenario.saveSchedule({ scopeKind: 'collection', scopeId, baseIntervalDays });
  return scopeId;
}

function savePlantSchedule() {
  return scenario.saveSchedule({ scopeKind: 'plant', scopeId: plantId, baseIntervalDays: 60 });
}

describe('saving a schedule', () => {
  test('for a target that has one edits that one', () => {
    scenario.saveSchedule({ baseIntervalDays: 3 });
    expect(listLiveSchedules()).toMatchObject([{ id: scheduleId, baseIntervalDays: 3 }]);
  });

  test('for one target on two devices writes one record', () => {
    const otherDevice = new CareScenario('2027-04-20');
    scenario.commitEdits(createSaveScheduleEdits(otherDevice, buildScheduleDraft()));
    expect(listLiveSchedules()).toHaveLength(1);
  });

  test('under another target deletes the edited one', () => {
    scenario.saveSchedule({ type: 'rotate' }, { editedScheduleId: scheduleId });
    expect(listLiveSchedules()).toMatchObject([{ type: 'rotate' }]);
  });

  test('recomputes from the last care day', () => {
    scenario.saveSchedule({ baseIntervalDays: 25 });
    expect(scenario.getTask().dueOn).toBe('2027-04-26');
  });

  test('does not move a due day into the past', () => {
    scenario.today = '2027-04-06';
    scenario.saveSchedule({ baseIntervalDays: 2 });
    expect(scenario.getTask()).toMatchObject({ dueOn: '2027-04-06', dueReason: 'rescheduled' });
  });

  test('with only a new time keeps the overdue count', () => {
    scenario.saveSchedule({ timeOfDay: '18:30' });
    expect(scenario.getTask()).toMatchObject({ timeOfDay: '18:30', overdueDayCount: 12 });
  });

  test('that is paused under a target with an active one keeps that one active', () => {
    setActive(false);
    scenario.saveSchedule({ type: 'rotate' });
    scenario.saveSchedule({ type: 'rotate' }, { editedScheduleId: scheduleId });
    expect(listLiveSchedules()).toMatchObject([{ type: 'rotate', active: true }]);
  });

  test('keeps an edited schedule paused', () => {
    setActive(false);
    scenario.saveSchedule({ baseIntervalDays: 3 }, { editedScheduleId: scheduleId });
    expect(scenario.listTasks()).toEqual([]);
  });
});

describe('moving plants onto a broader schedule', () => {
  test('deletes their own schedules', () => {
    savePlantSchedule();
    scenario.saveSchedule({}, { shouldMovePlants: true });
    expect(listLiveSchedules()).toMatchObject([{ id: scheduleId }]);
  });

  test('skips a plant that a third schedule would govern instead', () => {
    savePlantSchedule();
    addScheduledCollection(30);
    expect(getScheduleOverrides(scenario.records, buildScheduleDraft())).toEqual({
      plantCount: 1,
      replaceableScheduleIds: [],
    });
  });

  test('ignores plants outside the collection', () => {
    savePlantSchedule();
    const draft = buildScheduleDraft({
      scopeKind: 'collection',
      scopeId: scenario.addCollection(),
    });
    expect(getScheduleOverrides(scenario.records, draft).plantCount).toBe(0);
  });
});

describe('a plant is due, not overdue, on the day', () => {
  const expected = { dueOn: '2027-04-25', overdueDayCount: 0 };

  test('its schedule resumes', () => {
    setActive(false);
    scenario.today = '2027-04-25';
    setActive(true);
    expect(scenario.getTask()).toMatchObject(expected);
  });

  test('its own schedule is deleted', () => {
    const plantScheduleId = savePlantSchedule();
    scenario.today = '2027-04-25';
    scenario.commitEdits(createDeleteScheduleEdits(scenario, plantScheduleId));
    expect(scenario.getTask()).toMatchObject(expected);
  });

  test('it joins a collection', () => {
    const scopeId = scenario.addCollection();
    scenario.saveSchedule({ scopeKind: 'collection', scopeId, baseIntervalDays: 2 });
    scenario.today = '2027-04-25';
    scenario.setCollections(plantId, [scopeId]);
    expect(scenario.getTask()).toMatchObject(expected);
  });

  test('it leaves a collection', () => {
    addScheduledCollection(60);
    scenario.today = '2027-04-25';
    scenario.setCollections(plantId, []);
    expect(scenario.getTask()).toMatchObject(expected);
  });

  test('its collection is deleted', () => {
    const collectionId = addScheduledCollection(60);
    scenario.today = '2027-04-25';
    scenario.commitEdits(createDeleteCollectionEdits(scenario, collectionId));
    expect(scenario.getTask()).toMatchObject(expected);
  });
});

test('joining and leaving a collection without a schedule keeps the overdue count', () => {
  scenario.setCollections(plantId, [scenario.addCollection()]);
  scenario.setCollections(plantId, []);
  expect(scenario.getTask().overdueDayCount).toBe(12);
});

test('a new default reminder time moves only the schedules at the previous default', () => {
  scenario.saveSchedule({ type: 'feed', timeOfDay: '09:00' });
  scenario.commitEdits(createSetDefaultReminderTimeEdits(scenario, '18:00'));
  expect(listLiveSchedules().map(({ timeOfDay }) => timeOfDay)).toEqual(['08:00', '18:00']);
});
