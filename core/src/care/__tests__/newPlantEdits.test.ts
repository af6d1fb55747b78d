import { buildPlantEdit, CareScenario } from '../../../../test/support/CareScenario';
import {
  createNewPlantCareEdits,
  createSetScheduleActiveEdits,
  findInheritedWaterSchedule,
} from '..';

test('a new plant is next due one interval after it was last watered', () => {
  const scenario = new CareScenario('2027-04-10');
  const plantEdit = buildPlantEdit('Fern', scenario.today);
  const careEdits = createNewPlantCareEdits(scenario, {
    plantId: plantEdit.id,
    collectionIds: [],
    waterIntervalDays: 4,
    lastWateredOn: '2027-04-09',
  });
  scenario.commitEdits([plantEdit, ...careEdits]);
  expect(scenario.getTask()).toMatchObject({ dueOn: '2027-04-13', timeOfDay: '09:00' });
});

test('a new plant inherits the water schedule of its collection before that of all plants', () => {
  const scenario = new CareScenario('2027-04-10');
  const scopeId = scenario.addCollection();
  scenario.saveSchedule();
  const scheduleId = scenario.saveSchedule({ scopeKind: 'collection', scopeId });
  expect(findInheritedWaterSchedule(scenario.records.schedules, [scopeId])?.id).toBe(scheduleId);
});

test('a paused schedule is not offered as the water schedule of a new plant', () => {
  const scenario = new CareScenario('2027-04-10');
  const scheduleId = scenario.saveSchedule();
  scenario.commitEdits(createSetScheduleActiveEdits(scenario, scheduleId, false));
  expect(findInheritedWaterSchedule(scenario.records.schedules, [])).toBeNull();
});
