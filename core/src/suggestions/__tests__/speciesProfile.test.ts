import {
  createMatchProfile,
  MONSTERA,
  PARLOR_PALM,
  SAGO_PALM,
} from '../../../../test/support/speciesProfiles';
import { SPECIES_CATALOG } from '../../catalog';
import { createCatalogProfile, createTypeProfile, deriveProfile } from '../speciesProfile';

test('a photo match without a toxic look-alike is prefilled as safe', () => {
  expect(createMatchProfile(PARLOR_PALM)).toMatchObject({ petSafe: 'safe', isPhotoMatch: true });
});

test('no photo match with a toxic look-alike is prefilled as safe', () => {
  const verdicts = SPECIES_CATALOG.map(
    species => createMatchProfile(species, SAGO_PALM.speciesId).petSafe,
  );
  expect(verdicts).not.toContain('safe');
});

test('a toxic look-alike does not weaken a toxic verdict', () => {
  expect(createMatchProfile(MONSTERA, SAGO_PALM.speciesId).petSafe).toBe('toxic');
});

test('a species that only the server knows keeps the care from the server', () => {
  expect(createMatchProfile({ ...SAGO_PALM, speciesId: 'cycas-nova' })).toMatchObject({
    plantType: 'other',
    watering: 'low',
    petSafe: 'toxic',
  });
});

test('pet safety is not inferred from a typed name', () => {
  expect(createTypeProfile('palm', 'Parlour Palm').petSafe).toBe('unknown');
});

test('every profile can be derived again from its identity', () => {
  const profiles = SPECIES_CATALOG.flatMap(species => [
    createCatalogProfile(species),
    createMatchProfile(species),
    createMatchProfile(species, SAGO_PALM.speciesId),
  ]);
  const overrides = { light: 'low', watering: 'high', petSafe: 'safe', plantType: 'herb' } as const;
  expect(profiles.map(profile => deriveProfile({ ...profile, ...overrides }))).toEqual(profiles);
});
