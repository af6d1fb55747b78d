import { CareScenario } from '../../../../test/support/CareScenario';
import { getLocalTimeOfDay } from '../../calendar';
import type { ScheduleDraft } from '../../care';
import { MAX_PENDING_REMINDERS, planReminders, type ReminderPlanOptions } from '..';

function createScenario(today: string, plantCount: number, schedule?: Partial<ScheduleDraft>) {
  const scenario = new CareScenario(today);
  for (let index = 0; index < plantCount; index++) scenario.addPlant(`Plant ${index}`);
  scenario.saveSchedule(schedule);
  return scenario;
}

function createPlan(scenario: CareScenario, options: Partial<ReminderPlanOptions> = {}) {
  return planReminders(scenario.listTasks(), {
    now: scenario.now,
    timeZone: 'Europe/Berlin',
    hemisphere: 'north',
    capacity: MAX_PENDING_REMINDERS,
    needsGroupHeader: false,
    ...options,
  });
}

function listTodaysReminders(scenario: CareScenario, options?: Partial<ReminderPlanOptions>) {
  return createPlan(scenario, options).filter(({ day }) => day === scenario.today);
}

test('a plant gets one reminder per time slot, with all of its care types', () => {
  const scenario = createScenario('2027-04-01', 1);
  scenario.saveSchedule({ type: 'feed' });
  scenario.saveSchedule({ type: 'rotate', timeOfDay: '18:00' });
  const types = listTodaysReminders(scenario).map(({ tasks }) => tasks.map(({ type }) => type));
  expect(types).toEqual([['water', 'feed'], ['rotate']]);
});

test.each([false, true])(
  '93 due plants make one sound with needsGroupHeader=%s',
  needsGroupHeader => {
    const reminders = listTodaysReminders(createScenario('2027-04-01', 93), { needsGroupHeader });
    expect(reminders.filter(({ isAudible }) => isAudible)).toHaveLength(1);
  },
);

test('the plants that exceed the capacity share one summary', () => {
  const reminders = listTodaysReminders(createScenario('2027-04-01', 93));
  expect(reminders.map(({ tasks }) => tasks.length)).toEqual([...Array(19).fill(1), 74]);
});

test('a group header precedes its members and is the audible one', () => {
  const groupId = '2027-04-01T08:00';
  expect(
    listTodaysReminders(createScenario('2027-04-01', 2), { needsGroupHeader: true }),
  ).toMatchObject([
    { kind: 'header', groupId, isAudible: true },
    { kind: 'plant', groupId, isAudible: false },
    { kind: 'plant', groupId, isAudible: false },
  ]);
});

test('a reminder whose time has passed is followed by one on the next day', () => {
  const now = Date.parse('2027-04-01T08:00+02:00');
  const [reminder] = createPlan(createScenario('2027-04-01', 1), { now });
  expect(reminder?.fireAt).toBe(Date.parse('2027-04-02T08:00+02:00'));
});

test('a task that is due in more than 30 days is still planned', () => {
  const scenario = createScenario('2027-04-01', 1, { baseIntervalDays: 90 });
  scenario.applyAction('done');
  expect(createPlan(scenario)[0]?.day).toBe('2027-06-30');
});

test('the follow-ups of an open feed stop for the winter', () => {
  const reminders = createPlan(createScenario('2027-11-29', 1, { type: 'feed' }));
  expect(reminders.slice(0, 3).map(({ day }) => day)).toEqual([
    '2027-11-29',
    '2027-11-30',
    '2028-03-01',
  ]);
});

test.each(['2027-03-20', '2027-10-20'])(
  '08:00 stays 08:00 over the clock change after %s',
  today => {
    const reminders = createPlan(createScenario(today, 1));
    const times = reminders.map(({ fireAt }) => getLocalTimeOfDay(fireAt, 'Europe/Berlin'));
    expect(times).toEqual(Array(31).fill('08:00'));
  },
);

test.each([
  ['skipped', '2027-10-01', '2027-10-03', '2027-10-03T03:30+11:00'],
  ['doubled', '2027-04-01', '2027-04-04', '2027-04-04T02:30+11:00'],
])('02:30 in Sydney fires once on the %s hour', (_name, today, changeDay, expected) => {
  const scenario = createScenario(today, 1, { timeOfDay: '02:30' });
  const reminders = createPlan(scenario, { timeZone: 'Australia/Sydney' });
  const instants = reminders.filter(({ day }) => day === changeDay).map(({ fireAt }) => fireAt);
  expect(instants).toEqual([Date.parse(expected)]);
});
