import { searchSpecies } from '../searchSpecies';

function searchIds(query) {
  return searchSpecies(query).map(match => match.species.speciesId);
}

function expectFirstResult(query, expectedId) {
  expect(searchIds(query)[0]).toBe(expectedId);
}

describe('searchSpecies', () => {
  it.each([
    ['zz', 'zamioculcas-zamiifolia'],
    ['calathea', 'goeppertia'],
    ['sansevieria', 'dracaena-trifasciata'],
    ['ficus lyrata', 'ficus-lyrata'],
    ['senecio rowleyanus', 'curio-rowleyanus'],
  ])('finds %p by common, scientific or former name', expectFirstResult);

  it.each([
    ['POTHOS ', 'epipremnum-aureum'],
    ['áloé vera', 'aloe-vera'],
    ['mother in laws tongue', 'dracaena-trifasciata'],
    ['devil’s ivy', 'epipremnum-aureum'],
    ['hens & chicks', 'sempervivum'],
    ['snakeplant', 'dracaena-trifasciata'],
    ['venus fly trap', 'dionaea-muscipula'],
    ['🌿 basil', 'ocimum-basilicum'],
  ])('ignores case, accents, punctuation and spacing in %p', expectFirstResult);

  it.each([
    ['monsterra', 'monstera-deliciosa'],
    ['pathos', 'epipremnum-aureum'],
    ['lilly', 'lilium'],
    ['peace lilly', 'spathiphyllum'],
    ['mother in law tounge', 'dracaena-trifasciata'],
    ['philadendrom', 'philodendron'],
    ['alovera', 'aloe-vera'],
  ])('forgives the typos in %p', expectFirstResult);

  it.each([
    ['basil plant', 'ocimum-basilicum'],
    ['basil pl', 'ocimum-basilicum'],
    ['rose plant', 'rosa'],
    ['my variegated monstera', 'monstera-deliciosa'],
    ['fiddle leaf fig tree', 'ficus-lyrata'],
  ])('ignores the generic words in %p', expectFirstResult);

  it.each([
    ['pothos marble queen', 'epipremnum-aureum'],
    ['ficus rubber', 'ficus-elastica'],
  ])('matches the words of %p in any order and across names', expectFirstResult);

  it.each([
    ['orchids', 'phalaenopsis'],
    ['lilies', 'lilium'],
  ])('accepts the plural %p', expectFirstResult);

  it.each([
    ["Ficus elastica 'Belize' 17 cm", 'ficus-elastica'],
    ['Philodendron Ring of Fire', 'philodendron'],
  ])('falls back to the species or genus of the label %p', expectFirstResult);

  it.each([
    ['m', 'monstera-deliciosa'],
    ['phil', 'philodendron-hederaceum'],
    ['fern', 'nephrolepis-exaltata'],
  ])('puts the most popular plant first for the partial name %p', expectFirstResult);

  it('puts an exact name before a more popular partial match', () => {
    expect(searchIds('lily').slice(0, 2)).toEqual(['lilium', 'spathiphyllum']);
  });

  it.each([
    ['Money Plant', ['epipremnum-aureum', 'crassula-ovata', 'pilea-peperomioides']],
    ['Zebra Plant', ['aphelandra-squarrosa', 'haworthiopsis-fasciata', 'alocasia-zebrina']],
  ])('lists each plant that shares the name %p', (name, expectedIds) => {
    const matches = searchSpecies(name.toLowerCase()).filter(match => match.matchedName === name);

    expect(matches.map(match => match.species.speciesId)).toEqual(
      expect.arrayContaining(expectedIds),
    );
  });

  it('reports the name that matched', () => {
    expect(searchSpecies('rosmarinus off')[0].matchedName).toBe('Rosmarinus officinalis');
  });

  it('finds a plant by an offensive old name without displaying that name', () => {
    expect(searchSpecies('wandering jew')[0]).toMatchObject({
      species: { speciesId: 'tradescantia-zebrina' },
      matchedName: 'Wandering Dude',
    });
  });

  it('lists the plants of a type', () => {
    const plantTypes = searchSpecies('succulents').map(match => match.species.plantType);

    expect(new Set(plantTypes)).toEqual(new Set(['succulent']));
  });

  it('adds no near misses to a correctly spelled name', () => {
    expect(searchIds('sage')).not.toContain('cycas-revoluta');
  });

  it.each(['ragwort', 'peony', 'christmas rose', 'rose laurel', 'carolina jasmine'])(
    'offers no pet-safe plant for %p, a toxic plant outside the catalog',
    query => {
      expect(searchSpecies(query).filter(match => match.species.petSafe === 'safe')).toEqual([]);
    },
  );

  it.each(['', '  ', '.*', '🌿', 'xyzzy', 'xyzzy plant'])('finds nothing for %p', query => {
    expect(searchSpecies(query)).toEqual([]);
  });

  it('reads only the start of a very long query', () => {
    expectFirstResult('monstera '.repeat(100_000), 'monstera-deliciosa');
  });
});
