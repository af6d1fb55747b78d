import { findSpeciesByScientificName, SPECIES_CATALOG } from '../speciesCatalog';

// Pooled, so that an entry is also held to the listings that only its relatives cite.
const ALL_LISTINGS = SPECIES_CATALOG.flatMap(species => species.petListings);
const TOXIC_TAXA = ALL_LISTINGS.filter(({ verdict }) => verdict === 'toxic').map(
  ({ taxon }) => taxon,
);

function getGenus(name) {
  return name.split(' ')[0];
}

function derivePetSafety({ scientificName, formerNames, family }) {
  const genus = getGenus(scientificName);
  const ownTaxa = [scientificName, genus, ...formerNames];
  const listings = ALL_LISTINGS.filter(({ taxon }) => ownTaxa.includes(taxon));
  const hasVerdict = expected => listings.some(({ verdict }) => verdict === expected);
  if (family === 'Araceae' || hasVerdict('toxic')) return 'toxic';

  const isFormerGenusToxic = formerNames.some(name => TOXIC_TAXA.includes(getGenus(name)));
  if (isFormerGenusToxic) return listings.length === 0 ? 'toxic' : 'unknown';

  const hasToxicRelative = TOXIC_TAXA.some(taxon => getGenus(taxon) === genus);
  const isListedSafeForBoth = listings.some(
    ({ verdict, pets }) =>
      verdict === 'non_toxic' && pets.includes('cats') && pets.includes('dogs'),
  );
  return isListedSafeForBoth && !hasVerdict('disputed') && !hasToxicRelative ? 'safe' : 'unknown';
}

describe('pet safety in the catalog', () => {
  it('follows from the listings for every entry', () => {
    const violations = SPECIES_CATALOG.filter(
      species => species.petSafe !== derivePetSafety(species),
    );

    expect(violations).toEqual([]);
  });

  it('names the cited authority for every safe or toxic entry', () => {
    const violations = SPECIES_CATALOG.filter(
      ({ petSafe, petSafetyAuthority, petListings }) =>
        petSafe !== 'unknown' &&
        !petSafetyAuthority?.includes(petListings[0]?.authority ?? 'aroid'),
    );

    expect(violations).toEqual([]);
  });

  it('says "non-toxic" of safe entries only', () => {
    const violations = SPECIES_CATALOG.filter(
      ({ petSafe, petSafetyAuthority }) =>
        (petSafe === 'safe') !== /non-toxic/.test(petSafetyAuthority ?? ''),
    );

    expect(violations).toEqual([]);
  });

  it.each([
    ['Lilium', 'toxic', 'its genus is listed for cats alone'],
    ['Hemerocallis', 'toxic', 'its genus is listed for cats alone'],
    ['Cycas revoluta', 'toxic', 'the species is listed'],
    ['Dracaena reflexa', 'toxic', 'a toxic genus outranks a non-toxic listing'],
    ['Rhaphidophora tetrasperma', 'toxic', 'it is an aroid'],
    ['Heptapleurum arboricola', 'toxic', 'its former genus is listed'],
    ['Chlorophytum comosum', 'safe', 'the species is listed'],
    ['Phalaenopsis amabilis', 'safe', 'its whole genus is listed'],
    ['Goeppertia', 'unknown', 'it is listed as non-toxic for cats alone'],
    ['Haworthiopsis attenuata', 'unknown', 'only its former genus is listed'],
    ['Pilea peperomioides', 'unknown', 'only its relatives are listed'],
  ])('marks %s as %s, because %s', (name, expected) => {
    expect(findSpeciesByScientificName(name).petSafe).toBe(expected);
  });

  it('warns of a toxic relative where the entry itself is unlisted', () => {
    expect(findSpeciesByScientificName('Aloe arborescens')).toMatchObject({
      petSafe: 'unknown',
      petSafetyAuthority: expect.stringContaining('Aloe vera'),
    });
  });
});
