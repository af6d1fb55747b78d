import { CareScenario } from '../../../../test/support/CareScenario';
import { getLocalDay } from '../../calendar';
import { deleteRecord } from '../../records';
import { createSetHemisphereEdits, getSeasonSummary, type ScheduleDraft } from '..';

function createScenario(today: string, schedule: Partial<ScheduleDraft> = {}) {
  const scenario = new CareScenario(today);
  const plantId = scenario.addPlant();
  scenario.saveSchedule(schedule);
  return { scenario, plantId };
}

describe('watering with base 7 in the north', () => {
  test.each([
    ['2027-01-15', 11, '2027-01-26'],
    ['2027-07-15', 6, '2027-07-21'],
    ['2027-11-30', 9, '2027-12-09'],
    ['2027-12-01', 11, '2027-12-12'],
  ])('done on %s is due %i days later', (today, intervalDays, dueOn) => {
    const { scenario } = createScenario(today);
    scenario.applyAction('done');
    expect(scenario.getTask()).toMatchObject({ intervalDays, dueOn, dueReason: 'interval' });
  });

  test('keeps the factor of the care day after the season changes', () => {
    const { scenario } = createScenario('2027-02-28');
    scenario.applyAction('done');
    scenario.today = '2027-03-08';
    expect(scenario.getTask()).toMatchObject({
      season: 'winter',
      factor: 1.6,
      dueOn: '2027-03-11',
    });
  });

  test.each([
    ['Pacific/Honolulu', '2027-03-09T23:59-10:00', false],
    ['Pacific/Honolulu', '2027-03-10T00:00-10:00', true],
    ['Pacific/Auckland', '2027-03-09T23:59+13:00', false],
    ['Pacific/Auckland', '2027-03-10T00:00+13:00', true],
  ])('a task for 10 March in %s at %s has isDue=%s', (timeZone, instant, expected) => {
    const { scenario } = createScenario('2027-03-03');
    scenario.applyAction('done');
    scenario.today = getLocalDay(Date.parse(instant), timeZone);
    expect(scenario.getTask().dueOn <= scenario.today).toBe(expected);
  });
});

test('a plant without history is due on the day it comes under a schedule', () => {
  const scenario = new CareScenario('2027-04-01');
  scenario.addPlant();
  scenario.today = '2027-04-20';
  scenario.saveSchedule();
  expect(scenario.getTask()).toMatchObject({ dueOn: '2027-04-20', dueReason: 'first' });
});

test('a new plant is not overdue for days before it was added', () => {
  const { scenario, plantId } = createScenario('2027-04-20');
  scenario.logCare(plantId, '2027-03-01');
  expect(scenario.getTask()).toMatchObject({ dueOn: '2027-04-20', overdueDayCount: 0 });
});

test('an unanswered task counts its overdue days', () => {
  const { scenario } = createScenario('2027-04-01');
  scenario.today = '2027-05-11';
  expect(scenario.getTask().overdueDayCount).toBe(40);
});

test('a deleted plant has no tasks', () => {
  const { scenario, plantId } = createScenario('2027-04-01');
  scenario.commitEdits([deleteRecord('plant', plantId)]);
  expect(scenario.listTasks()).toEqual([]);
});

describe('after a clock that was years ahead is corrected', () => {
  test('a plant and schedule created under it are due today', () => {
    const { scenario } = createScenario('2035-04-01');
    scenario.today = '2027-04-01';
    expect(scenario.getTask().dueOn).toBe('2027-04-01');
  });

  test('a snooze made under it is ignored', () => {
    const { scenario } = createScenario('2027-04-01');
    scenario.today = '2035-04-01';
    scenario.applyAction('snoozed');
    scenario.today = '2027-04-02';
    expect(scenario.getTask().dueOn).toBe('2027-04-01');
  });
});

describe('seasonal feeding', () => {
  test('a feed that falls in winter is due on the first day of spring', () => {
    const { scenario } = createScenario('2027-11-20', { type: 'feed' });
    scenario.applyAction('done');
    expect(scenario.getTask()).toMatchObject({ dueOn: '2028-03-01', dueReason: 'spring' });
  });

  test.each(['2027-12-01', '2028-03-01'])(
    'a feed left open in autumn is not overdue on %s',
    day => {
      const { scenario } = createScenario('2027-11-20', { type: 'feed' });
      scenario.today = day;
      expect(scenario.getTask()).toMatchObject({ dueOn: '2028-03-01', overdueDayCount: 0 });
    },
  );

  test.each([
    ['2027-01-10', '2027-03-01'],
    ['2027-02-20', '2027-03-06'],
  ])('with base 14, a manual feed on %s is followed by one on %s', (today, dueOn) => {
    const { scenario, plantId } = createScenario(today, { type: 'feed', baseIntervalDays: 14 });
    scenario.logCare(plantId, today, 'feed');
    expect(scenario.getTask().dueOn).toBe(dueOn);
  });

  test('continues in winter with seasonal adjustment off', () => {
    const { scenario } = createScenario('2027-01-10', { type: 'feed', seasonal: false });
    expect(scenario.getTask().dueOn).toBe('2027-01-10');
  });

  test('is reported by the season summary with the day it resumes', () => {
    const { scenario } = createScenario('2027-01-10', { type: 'feed' });
    expect(getSeasonSummary(scenario.listTasks(), scenario.today, 'north')).toEqual({
      season: 'winter',
      nextSeasonOn: '2027-03-01',
      hasSeasonalWatering: false,
      hasSeasonalFeeding: true,
    });
  });
});

describe('changing the hemisphere', () => {
  test.each([
    ['recomputes from the last care day', '2027-01-16', '2027-01-21'],
    ['does not move a due day into the past', '2027-01-24', '2027-01-24'],
  ])('%s', (_name, changedOn, dueOn) => {
    const { scenario } = createScenario('2027-01-15');
    scenario.applyAction('done');
    scenario.today = changedOn;
    scenario.commitEdits(createSetHemisphereEdits(scenario, 'south'));
    expect(scenario.getTask().dueOn).toBe(dueOn);
  });

  test('keeps the overdue count of a task that ignores seasons', () => {
    const { scenario } = createScenario('2027-01-15', { type: 'rotate' });
    scenario.today = '2027-01-18';
    scenario.commitEdits(createSetHemisphereEdits(scenario, 'south'));
    expect(scenario.getTask().overdueDayCount).toBe(3);
  });
});
