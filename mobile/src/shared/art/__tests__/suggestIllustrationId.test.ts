import { PLANT_TYPES, SPECIES_CATALOG } from '@sunsill/core';
import fc from 'fast-check';

import { ILLUSTRATION_TAXA } from '../illustrationTaxa';
import { ILLUSTRATION_IDS } from '../plants/illustrations';
import { suggestIllustrationId } from '../suggestIllustrationId';

function suggestByName(scientificName) {
  return suggestIllustrationId({ scientificName, plantType: 'other' });
}

test.each([
  ['Monstera deliciosa', 'monstera'],
  ['Dracaena marginata', 'dracaena'],
  ['Phalaenopsis', 'moth-orchid'],
  ['Goeppertia orbifolia', 'calathea'],
])('matches %s by genus', (scientificName, expectedId) => {
  expect(suggestByName(scientificName)).toBe(expectedId);
});

test.each([
  ['Dracaena trifasciata', 'snake-plant'],
  ['Ficus lyrata', 'fiddle-leaf-fig'],
  ['Anthurium andraeanum', 'anthurium'],
])('prefers the species %s to its genus', (scientificName, expectedId) => {
  expect(suggestByName(scientificName)).toBe(expectedId);
});

test.each(['  FICUS   Lyrata ', "Ficus lyrata 'Bambino'", 'Ficus × lyrata', 'Ficus x lyrata'])(
  'normalizes the name %j',
  scientificName => {
    expect(suggestByName(scientificName)).toBe('fiddle-leaf-fig');
  },
);

test.each([null, undefined, '', 'Unlisted species'])(
  'falls back to the plant type for the name %j',
  scientificName => {
    expect(suggestIllustrationId({ scientificName, plantType: 'fern' })).toBe('boston-fern');
  },
);

test('returns a known id for any name', () => {
  fc.assert(
    fc.property(fc.string(), fc.constantFrom(...PLANT_TYPES), (scientificName, plantType) => {
      expect(ILLUSTRATION_IDS).toContain(suggestIllustrationId({ scientificName, plantType }));
    }),
  );
});

test.each(PLANT_TYPES)('has at least two illustrations for species of type %s', plantType => {
  const species = SPECIES_CATALOG.filter(entry => entry.plantType === plantType);
  expect(new Set(species.map(suggestIllustrationId)).size).toBeGreaterThanOrEqual(2);
});

test('suggests each illustration for some catalog species', () => {
  expect(new Set(SPECIES_CATALOG.map(suggestIllustrationId))).toEqual(new Set(ILLUSTRATION_IDS));
});

test('assigns each taxon to one illustration', () => {
  const taxa = Object.values(ILLUSTRATION_TAXA).flatMap(list => list.split(/,\s+/));
  expect(taxa).toEqual([...new Set(taxa)]);
});
