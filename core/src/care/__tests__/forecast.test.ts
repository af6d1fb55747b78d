import fc from 'fast-check';

import { CareScenario } from '../../../../test/support/CareScenario';
import { addDays, getMonthStart } from '../../calendar';
import { CARE_TYPES } from '../../records';
import { forecastMonth } from '..';

test('an overdue task is forecast for today and recurs from there', () => {
  const scenario = new CareScenario('2027-04-01');
  scenario.addPlant();
  scenario.saveSchedule();
  const today = '2027-04-12';
  const forecast = forecastMonth(scenario.listTasks(), {
    month: today,
    today,
    hemisphere: 'north',
  });
  expect(Object.keys(forecast)).toEqual(['2027-04-12', '2027-04-19', '2027-04-26']);
});

test('the forecast equals the due days of a user who is always on time', () => {
  const schedules = fc.record({
    type: fc.constantFrom(...CARE_TYPES),
    baseIntervalDays: fc.integer({ min: 3, max: 40 }),
    seasonal: fc.boolean(),
  });
  fc.assert(
    fc.property(schedules, fc.nat(365), fc.nat(6), (schedule, dayOffset, monthOffset) => {
      const today = addDays('2027-01-01', dayOffset);
      const month = getMonthStart(today, monthOffset);
      const scenario = new CareScenario(today);
      scenario.addPlant();
      scenario.saveSchedule(schedule);
      const forecast = forecastMonth(scenario.listTasks(), { month, today, hemisphere: 'north' });

      const dueDays = [];
      while (scenario.getTask().dueOn < getMonthStart(month, 1)) {
        scenario.today = scenario.getTask().dueOn;
        dueDays.push(scenario.today);
        scenario.applyAction('done');
      }
      expect(Object.keys(forecast)).toEqual(dueDays.filter(day => day >= month));
    }),
  );
});
