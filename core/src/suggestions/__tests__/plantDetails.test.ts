import fc from 'fast-check';

import {
  createMatchProfile,
  MONSTERA,
  PARLOR_PALM,
  SAGO_PALM,
} from '../../../../test/support/speciesProfiles';
import { SPECIES_CATALOG } from '../../catalog';
import { LIGHT_LEVELS, PET_SAFETY_LEVELS, PLANT_TYPES } from '../../plant';
import { SUGGESTED_FIELDS } from '../../records';
import {
  changeSpecies,
  getSuggestedValues,
  prefillDetails,
  setSuggestedField,
} from '../plantDetails';
import { createCatalogProfile, createTypeProfile } from '../speciesProfile';

const sources = {
  suggestIllustrationId: profile => profile.speciesId ?? profile.plantType,
  getFallbackNickname: plantType => `My ${plantType}`,
};
const parlorPalm = prefillDetails(createCatalogProfile(PARLOR_PALM), sources);
const sagoPalmProfile = createCatalogProfile(SAGO_PALM);

describe('prefillDetails', () => {
  test('takes the nickname and care from the species', () => {
    expect(prefillDetails(createCatalogProfile(MONSTERA), sources)).toMatchObject({
      nickname: 'Monstera',
      light: 'bright_indirect',
      watering: 'medium',
      petSafe: 'toxic',
      overriddenFields: [],
    });
  });

  test.each([
    ['missing', null],
    ['longer than a nickname may be', 'x'.repeat(41)],
  ])('uses the fallback nickname when the common name is %s', (_case, commonName) => {
    expect(prefillDetails(createTypeProfile('fern', commonName), sources).nickname).toBe('My fern');
  });
});

describe('setSuggestedField', () => {
  test('records an override', () => {
    expect(setSuggestedField(parlorPalm, 'light', 'direct', sources)).toEqual({
      ...parlorPalm,
      light: 'direct',
      overriddenFields: ['light'],
    });
  });

  test('removes the override when the suggested value is set again', () => {
    const overridden = setSuggestedField(parlorPalm, 'light', 'direct', sources);
    expect(setSuggestedField(overridden, 'light', parlorPalm.light, sources)).toEqual(parlorPalm);
  });

  test('treats safe as an override while a toxic look-alike is possible', () => {
    const details = prefillDetails(createMatchProfile(PARLOR_PALM, SAGO_PALM.speciesId), sources);
    expect(setSuggestedField(details, 'petSafe', 'safe', sources).overriddenFields).toEqual([
      'petSafe',
    ]);
  });

  test('a new plant type refreshes the care of a plant without a species', () => {
    const fern = prefillDetails(createTypeProfile('fern'), sources);
    expect(setSuggestedField(fern, 'plantType', 'succulent', sources)).toEqual(
      prefillDetails(createTypeProfile('succulent'), sources),
    );
  });

  test('a new plant type leaves the care of a catalog species unchanged', () => {
    expect(setSuggestedField(parlorPalm, 'plantType', 'succulent', sources)).toEqual({
      ...parlorPalm,
      plantType: 'succulent',
      overriddenFields: ['plantType'],
    });
  });
});

describe('changeSpecies', () => {
  test('refreshes the suggested values and keeps the overridden ones', () => {
    const renamed = setSuggestedField(parlorPalm, 'nickname', 'Palmela', sources);
    expect(changeSpecies(renamed, sagoPalmProfile, sources)).toEqual({
      ...prefillDetails(sagoPalmProfile, sources),
      nickname: 'Palmela',
      overriddenFields: ['nickname'],
    });
  });

  test('resets a suggested safe for a name outside the catalog', () => {
    const profile = createTypeProfile('palm', 'Market palm');
    expect(changeSpecies(parlorPalm, profile, sources).petSafe).toBe('unknown');
  });

  test('a picked plant type replaces an overridden one', () => {
    const details = setSuggestedField(parlorPalm, 'plantType', 'herb', sources);
    expect(changeSpecies(details, createTypeProfile('fern'), sources).plantType).toBe('fern');
  });
});

test('after any edits, every field without an override holds its suggested value', () => {
  const species = fc.constantFrom(...SPECIES_CATALOG);
  const plantType = fc.constantFrom(...PLANT_TYPES);
  const profile = fc.oneof(
    species.map(createCatalogProfile),
    species.map(entry => createMatchProfile(entry, SAGO_PALM.speciesId)),
    plantType.map(type => createTypeProfile(type)),
  );
  const edit = fc.oneof(
    fc.record({ profile }),
    fc.record({ field: fc.constant('plantType'), value: plantType }),
    fc.record({ field: fc.constant('light'), value: fc.constantFrom(...LIGHT_LEVELS) }),
    fc.record({ field: fc.constant('petSafe'), value: fc.constantFrom(...PET_SAFETY_LEVELS) }),
  );
  const applyEdit = (details, { profile, field, value }) =>
    profile
      ? changeSpecies(details, profile, sources)
      : setSuggestedField(details, field, value, sources);

  fc.assert(
    fc.property(fc.array(edit), edits => {
      const details = edits.reduce(applyEdit, parlorPalm);
      const suggestedValues = getSuggestedValues(details, sources);
      const differingFields = SUGGESTED_FIELDS.filter(
        field => details[field] !== suggestedValues[field],
      );
      expect(details.overriddenFields).toEqual(expect.arrayContaining(differingFields));
    }),
  );
});
