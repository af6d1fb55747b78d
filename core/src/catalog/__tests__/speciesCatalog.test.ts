import { z } from 'zod';

import { careBasicsSchema, PLANT_TYPES } from '../../plant';
import { foldText } from '../../text';
import { findSpeciesById, findSpeciesByScientificName, SPECIES_CATALOG } from '../speciesCatalog';

const scientificNameSchema = z.string().regex(/^[A-Z][a-z]+( [a-z-]+| '[A-Za-z ]+')?$/);

const speciesSchema = z.strictObject({
  ...careBasicsSchema.shape,
  speciesId: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  scientificName: scientificNameSchema,
  // A common name prefills the nickname, which has at most 40 characters.
  commonNames: z
    .array(
      z
        .string()
        .regex(/^[A-Z].*\S$/)
        .max(40),
    )
    .min(1),
  formerNames: z.array(scientificNameSchema),
  family: z.string().regex(/^[A-Z][a-z]+aceae$/),
  plantType: z.enum(PLANT_TYPES),
  petSafetyAuthority: z.string().endsWith('.').nullable(),
  petListings: z.array(
    z.strictObject({
      authority: z.string().min(1),
      taxon: scientificNameSchema,
      verdict: z.enum(['toxic', 'non_toxic', 'disputed']),
      pets: z.array(z.enum(['cats', 'dogs'])),
    }),
  ),
  rank: z.int(),
  description: z
    .string()
    .regex(/^[A-Z][^.]+\.$/)
    .max(120),
});

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('SPECIES_CATALOG', () => {
  it('has at least 500 entries', () => {
    expect(SPECIES_CATALOG.length).toBeGreaterThanOrEqual(500);
  });

  it('has only well-formed entries', () => {
    expect(z.array(speciesSchema).safeParse(SPECIES_CATALOG).error).toBeUndefined();
  });

  it('is in rank order without gaps', () => {
    expect(SPECIES_CATALOG.filter((species, index) => species.rank !== index + 1)).toEqual([]);
  });

  it.each([
    ['id', species => species.speciesId],
    ['current or former name', species => [species.scientificName, ...species.formerNames]],
    ['display name', species => foldText(species.commonNames[0])],
    ['description', species => species.description],
  ])('repeats no %s', (_field, selectValues) => {
    expect(findDuplicates(SPECIES_CATALOG.flatMap(selectValues))).toEqual([]);
  });

  it('puts each genus in one family', () => {
    const pairs = new Set(
      SPECIES_CATALOG.map(species => `${species.scientificName.split(' ')[0]} ${species.family}`),
    );

    expect(findDuplicates([...pairs].map(pair => pair.split(' ')[0]))).toEqual([]);
  });

  it('has none of the offensive names that old plant lists carry', () => {
    const commonNames = SPECIES_CATALOG.flatMap(species => species.commonNames);

    expect(commonNames.filter(name => /\b(jew|kaff?ir|hottentot)\b/i.test(name))).toEqual([]);
  });
});

describe('findSpeciesById', () => {
  it('finds every entry', () => {
    const foundEntries = SPECIES_CATALOG.map(species => findSpeciesById(species.speciesId));

    expect(foundEntries).toEqual(SPECIES_CATALOG);
  });

  it.each(['triffid', '', 'constructor'])('returns undefined for %p', speciesId => {
    expect(findSpeciesById(speciesId)).toBeUndefined();
  });
});

describe('findSpeciesByScientificName', () => {
  it.each([
    ['Monstera deliciosa', 'monstera-deliciosa'],
    [' MONSTERA  DELICIOSA ', 'monstera-deliciosa'],
    ['Hibiscus_rosa-sinensis', 'hibiscus-rosa-sinensis'],
    ['Phalaenopsis', 'phalaenopsis'],
    ['Phalaenopsis_sp', 'phalaenopsis'],
    ['Calathea spp.', 'goeppertia'],
    ['Sedum_x_rubrotinctum', 'sedum-rubrotinctum'],
    ['Alocasia ×amazonica', 'alocasia-amazonica'],
    ['Sansevieria trifasciata', 'dracaena-trifasciata'],
    ['Ficus elastica ‘Tineke’', 'ficus-elastica'],
    ['Philodendron_birkin', 'philodendron-birkin'],
  ])('resolves %p to %s', (name, expectedId) => {
    expect(findSpeciesByScientificName(name)?.speciesId).toBe(expectedId);
  });

  it.each(['Cymbidium sinense', 'Monstera sp.', 'not_a_plant', 'Snake Plant', ''])(
    'returns undefined for %p',
    name => {
      expect(findSpeciesByScientificName(name)).toBeUndefined();
    },
  );
});
