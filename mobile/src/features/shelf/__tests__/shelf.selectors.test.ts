import { deleteRecord } from '@sunsill/core';

import { putGroup, putMembership, putPlant } from '../../../../../test/support/editBuilders';
import { createTestStore } from '../../../../../test/support/testServices';
import { updateDeviceSettings } from '../../../store';
import { selectPlantSections } from '../shelf.selectors';

/** Returns each section as its group's name followed by its plants' nicknames. */
async function listSections(edits, shelfGrouping, query = '') {
  const { store } = await createTestStore(edits);
  await store.dispatch(updateDeviceSettings({ shelfGrouping }));
  return selectPlantSections(store.getState(), query).map(({ group, plants }) => [
    group?.name ?? null,
    ...plants.map(plant => plant.nickname),
  ]);
}

describe('grouping', () => {
  const kitchen = putGroup('room', 'Kitchen', 0);
  const hall = putGroup('room', 'Hall', 1);
  const aroids = putGroup('collection', 'Aroids', 0);
  const gifts = putGroup('collection', 'Gifts', 1);
  const monty = putPlant({ nickname: 'Monty', roomId: hall.id });
  const edits = [
    hall,
    kitchen,
    putGroup('room', 'Empty room', 2),
    aroids,
    gifts,
    monty,
    putPlant({ nickname: 'Vera', roomId: kitchen.id }),
    putPlant({ nickname: 'Fern' }),
    putMembership(monty.id, aroids.id),
    putMembership(monty.id, gifts.id),
  ];

  test('rooms with plants keep their order and precede the unassigned plants', async () => {
    expect(await listSections(edits, 'room')).toEqual([
      ['Kitchen', 'Vera'],
      ['Hall', 'Monty'],
      [null, 'Fern'],
    ]);
  });

  test('the plants of a deleted room are unassigned', async () => {
    const sections = await listSections([...edits, deleteRecord('room', hall.id)], 'room');

    expect(sections).toContainEqual([null, 'Fern', 'Monty']);
  });

  test('a plant appears in each of its collections', async () => {
    expect(await listSections(edits, 'collection')).toEqual([
      ['Aroids', 'Monty'],
      ['Gifts', 'Monty'],
      [null, 'Fern', 'Vera'],
    ]);
  });

  test('without grouping, all plants form one section in name order', async () => {
    expect(await listSections(edits, 'none')).toEqual([[null, 'Fern', 'Monty', 'Vera']]);
  });

  test('a search omits the groups without a match', async () => {
    expect(await listSections(edits, 'room', 'vera')).toEqual([['Kitchen', 'Vera']]);
  });
});

describe('search', () => {
  const edits = [
    putPlant({ nickname: 'Zoë’s cutting' }),
    putPlant({ nickname: 'Sid', speciesId: 'dracaena-trifasciata' }),
    putPlant({ nickname: 'Rare', scientificName: 'Begonia amphioxus', commonName: 'Butterfly' }),
  ];

  test.each([
    ['case, accents, apostrophes and spaces', '  ZOES  ', 'Zoë’s cutting'],
    ['words in any order', 'cutting zoe', 'Zoë’s cutting'],
    ['a scientific name that the user typed', 'amphiox', 'Rare'],
    ['a common name that the user typed', 'butterfly', 'Rare'],
    ['another common name from the catalog', "mother-in-law's tongue", 'Sid'],
    ['a former scientific name', 'sansevieria', 'Sid'],
    ['a name typed without its space', 'snakeplant', 'Sid'],
  ])('handles %s', async (_description, query, nickname) => {
    expect(await listSections(edits, 'room', query)).toEqual([[null, nickname]]);
  });

  test.each(['sid butterfly', '.*', '%'])('finds nothing for %j', async query => {
    expect(await listSections(edits, 'room', query)).toEqual([]);
  });
});
