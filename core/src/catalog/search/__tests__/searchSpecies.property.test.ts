import fc from 'fast-check';

import { SPECIES_CATALOG } from '../../speciesCatalog';
import { searchSpecies } from '../searchSpecies';

const CATALOG_NAMES = SPECIES_CATALOG.flatMap(species =>
  [...species.commonNames, species.scientificName, ...species.formerNames].map(name => ({
    speciesId: species.speciesId,
    name,
  })),
);

const catalogNameArbitrary = fc.constantFrom(...CATALOG_NAMES);

function searchIds(query) {
  return searchSpecies(query).map(match => match.species.speciesId);
}

describe('searchSpecies properties', () => {
  it.each([
    ['display name', species => species.commonNames[0]],
    ['scientific name', species => species.scientificName],
  ])('puts every entry first for its own %s', (_field, selectName) => {
    const outrankedEntries = SPECIES_CATALOG.filter(
      species => searchIds(selectName(species))[0] !== species.speciesId,
    );

    expect(outrankedEntries.map(selectName)).toEqual([]);
  });

  it('keeps a plant in the results at every keystroke of any of its names', () => {
    fc.assert(
      fc.property(catalogNameArbitrary, ({ speciesId, name }) => {
        for (let length = 1; length <= name.length; length++) {
          expect(searchIds(name.slice(0, length))).toContain(speciesId);
        }
      }),
    );
  });

  it('gives the same results whatever the case, accents and padding', () => {
    fc.assert(
      fc.property(catalogNameArbitrary, ({ name }) => {
        const query = ` ${name.replace(/e/g, 'é').replace(/'/g, '’').replace(/ /g, '  ')}\n`;

        expect(searchIds(query.toUpperCase())).toEqual(searchIds(name));
      }),
    );
  });

  it('finds a species by its binomial with one typo', () => {
    const binomials = SPECIES_CATALOG.filter(({ scientificName }) =>
      /^\w{5,} \w{5,}$/.test(scientificName),
    );
    const typoArbitrary = fc.constantFrom(
      ([first, second]) => `${second}${first}`,
      ([first, second]) => `${first}q${second}`,
      ([first]) => `${first}q`,
      ([first]) => first,
    );

    fc.assert(
      fc.property(
        fc.constantFrom(...binomials),
        fc.nat(),
        typoArbitrary,
        (species, seed, addTypo) => {
          const name = species.scientificName;
          const index = seed % (name.length - 1);
          const letterPair = name.slice(index, index + 2);
          fc.pre(!letterPair.includes(' '));
          const query = name.slice(0, index) + addTypo(letterPair) + name.slice(index + 2);

          expect(searchIds(query)).toContain(species.speciesId);
        },
      ),
    );
  });

  it('lists no species twice for any text', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
        const ids = searchIds(query);

        expect(new Set(ids).size).toBe(ids.length);
      }),
    );
  });
});
