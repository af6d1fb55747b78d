import { createCatalogProfile, createTypeProfile, SPECIES_CATALOG } from '@sunsill/core';

import {
  createMatchProfile,
  MONSTERA,
  PARLOR_PALM,
  SAGO_PALM,
  SPIDER_PLANT,
} from '../../../../../test/support/speciesProfiles';
import { describePetSafety } from '../describePetSafety';

test('a species selected by name shows its verdict and authority', () => {
  expect(describePetSafety(createCatalogProfile(SPIDER_PLANT))).toMatchObject({
    title: 'Safe for pets',
    description: SPIDER_PLANT.petSafetyAuthority,
  });
});

test('every safe verdict from a photo names its condition', () => {
  const titles = SPECIES_CATALOG.filter(species => species.petSafe === 'safe').map(
    species => describePetSafety(createMatchProfile(species)).title,
  );
  expect(titles.filter(title => !title.startsWith('Safe if this is '))).toEqual([]);
  expect(titles).toEqual(
    expect.arrayContaining([
      'Safe if this is a Spider Plant',
      'Safe if this is an Areca Palm',
      'Safe if this is Basil',
    ]),
  );
});

test('a toxic look-alike is named as the reason for an unknown verdict', () => {
  expect(describePetSafety(createMatchProfile(PARLOR_PALM, SAGO_PALM.speciesId))).toMatchObject({
    title: 'Pet safety unknown',
    description: 'Safe if this is a Parlour Palm, but it could be a Sago Palm, which is toxic.',
  });
});

test('a toxic look-alike that only the server knows is still mentioned', () => {
  expect(describePetSafety(createMatchProfile(PARLOR_PALM, 'cycas-nova')).description).toContain(
    'it could be a similar plant, which is toxic',
  );
});

test('an unknown verdict is neutral', () => {
  expect(describePetSafety(createTypeProfile('herb'))).toMatchObject({
    title: 'Pet safety unknown',
    color: 'textSecondary',
  });
});

test('a toxic species that the user marked safe keeps its warning', () => {
  const plant = {
    ...createCatalogProfile(MONSTERA),
    petSafe: 'safe',
    overriddenFields: ['petSafe'],
  };
  expect(describePetSafety(plant)).toMatchObject({
    title: 'Marked safe, but listed as toxic',
    description: MONSTERA.petSafetyAuthority,
  });
});

test('a safe species that the user marked toxic omits the non-toxic listing', () => {
  const plant = {
    ...createCatalogProfile(SPIDER_PLANT),
    petSafe: 'toxic',
    overriddenFields: ['petSafe'],
  };
  expect(describePetSafety(plant).description).toBe('You set this yourself.');
});
