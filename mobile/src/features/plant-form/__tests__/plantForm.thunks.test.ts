import '../../../../../test/fakes/keyboardNativeModule';

import { randomUUID } from 'node:crypto';

import {
  changeSpecies,
  createCatalogProfile,
  deleteRecord,
  setSuggestedField,
  updateRecord,
} from '@sunsill/core';

import { putGroup, putMembership, putSchedule } from '../../../../../test/support/editBuilders';
import { MONSTERA, SAGO_PALM, SPIDER_PLANT } from '../../../../../test/support/speciesProfiles';
import { createTestStore } from '../../../../../test/support/testServices';
import { commitEdits, selectMemberships, selectPlants, selectSchedules } from '../../../store';
import { selectPlantTasks } from '../../care';
import { createFormValues, createNewPlantValues } from '../initialValues';
import { plantFormSchema } from '../plantForm.schema';
import { addPlant, updatePlant } from '../plantForm.thunks';
import { SUGGESTION_SOURCES } from '../suggestionSources';

const plantId = randomUUID();
const monsteraValues = createNewPlantValues(createCatalogProfile(MONSTERA), `${randomUUID()}.jpg`);

async function createStoreWithMonstera(values = {}, edits = []) {
  const { store } = await createTestStore(edits);
  await store.dispatch(addPlant(plantId, plantFormSchema.parse({ ...monsteraValues, ...values })));
  return store;
}

const getPlant = store => selectPlants(store.getState())[0];
const getWaterTask = store => selectPlantTasks(store.getState(), plantId)[0];
const renamePlant = plant => setSuggestedField(plant, 'nickname', 'Monty', SUGGESTION_SOURCES);
const changeToSagoPalm = plant =>
  changeSpecies(plant, createCatalogProfile(SAGO_PALM), SUGGESTION_SOURCES);

/** Submits the edit form after `concurrentEdits` were committed while it was open. */
async function submitEdit(store, editPlant, { concurrentEdits = [], ...values } = {}) {
  const initialValues = createFormValues(getPlant(store), []);
  await store.dispatch(commitEdits(concurrentEdits));
  const editedValues = { ...initialValues, plant: editPlant(initialValues.plant), ...values };
  await store.dispatch(updatePlant(plantId, initialValues, plantFormSchema.parse(editedValues)));
}

describe('addPlant', () => {
  test('proposes a water schedule that is due today', async () => {
    const store = await createStoreWithMonstera();
    expect(getWaterTask(store)).toMatchObject({ baseIntervalDays: 7, dueOn: '2027-01-15' });
  });

  test('counts the first due day from the last watering', async () => {
    const store = await createStoreWithMonstera({ lastWateredOn: '2027-01-14' });
    expect(getWaterTask(store).dueOn).toBe('2027-01-25');
  });

  test('adds no schedule when one already covers the plant', async () => {
    const store = await createStoreWithMonstera({}, [putSchedule()]);
    expect(selectSchedules(store.getState())).toMatchObject([{ scopeKind: 'all' }]);
  });

  test('an entered interval takes precedence over a covering schedule', async () => {
    const store = await createStoreWithMonstera({ waterIntervalDays: '3' }, [putSchedule()]);
    expect(getWaterTask(store).baseIntervalDays).toBe(3);
  });

  test('photo display without a photo is saved as illustration', async () => {
    const plant = { ...monsteraValues.plant, displayMode: 'photo', photoFileName: null };
    expect(getPlant(await createStoreWithMonstera({ plant })).displayMode).toBe('illustration');
  });
});

describe('updatePlant', () => {
  let store;
  beforeEach(async () => {
    store = await createStoreWithMonstera();
  });

  test('an unchanged form writes nothing', async () => {
    const { records } = store.getState();
    await submitEdit(store, plant => plant);
    expect(store.getState().records).toBe(records);
  });

  test('keeps a field and its override that changed while the form was open', async () => {
    const concurrentEdits = [
      updateRecord('plant', plantId, { light: 'low', overriddenFields: ['light'] }),
    ];
    await submitEdit(store, renamePlant, { concurrentEdits });
    expect(getPlant(store)).toMatchObject({
      nickname: 'Monty',
      light: 'low',
      overriddenFields: ['nickname', 'light'],
    });
  });

  test('keeps a membership that was added while the form was open', async () => {
    const collection = putGroup('collection', 'Jungle');
    const concurrentEdits = [collection, putMembership(plantId, collection.id)];
    await submitEdit(store, renamePlant, { concurrentEdits });
    expect(selectMemberships(store.getState())).toHaveLength(1);
  });

  test('a new species does not inherit a safe verdict that was synced meanwhile', async () => {
    const concurrentEdits = [updateRecord('plant', plantId, createCatalogProfile(SPIDER_PLANT))];
    await submitEdit(store, changeToSagoPalm, { concurrentEdits });
    expect(getPlant(store)).toMatchObject({ speciesId: SAGO_PALM.speciesId, petSafe: 'toxic' });
  });

  test('does not restore a plant that was deleted while the form was open', async () => {
    const concurrentEdits = [deleteRecord('plant', plantId)];
    await submitEdit(store, renamePlant, { concurrentEdits });
    expect(getPlant(store)).toBeUndefined();
  });

  describe('with a cutout that finished while the form was open', () => {
    const cutoutFileName = `${randomUUID()}.png`;
    const concurrentEdits = [updateRecord('plant', plantId, { cutoutFileName })];

    test('a rename keeps it', async () => {
      await submitEdit(store, renamePlant, { concurrentEdits });
      expect(getPlant(store).cutoutFileName).toBe(cutoutFileName);
    });

    test('a replaced photo clears it', async () => {
      const replacePhoto = plant => ({ ...plant, photoFileName: `${randomUUID()}.jpg` });
      await submitEdit(store, replacePhoto, { concurrentEdits });
      expect(getPlant(store).cutoutFileName).toBeNull();
    });
  });

  test('a proposed water interval follows the new species', async () => {
    await submitEdit(store, changeToSagoPalm);
    expect(getWaterTask(store).baseIntervalDays).toBe(14);
  });

  test('an entered water interval survives a species change', async () => {
    await submitEdit(store, plant => plant, { waterIntervalDays: '9' });
    await submitEdit(store, changeToSagoPalm);
    expect(getWaterTask(store).baseIntervalDays).toBe(9);
  });

  test.each([
    ['paused', id => updateRecord('schedule', id, { active: false })],
    ['deleted', id => deleteRecord('schedule', id)],
  ])('a species change does not restart a %s water schedule', async (_state, createEdit) => {
    await store.dispatch(commitEdits([createEdit(getWaterTask(store).scheduleId)]));
    await submitEdit(store, changeToSagoPalm);
    expect(getWaterTask(store)).toBeUndefined();
  });
});
