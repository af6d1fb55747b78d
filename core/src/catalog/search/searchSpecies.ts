import { PLANT_TYPES } from '../../plant';
import type { Species } from '../species.types';
import { SPECIES_CATALOG } from '../speciesCatalog';
import { findPhraseMatches, findWordMatches, type NameMatch } from './nameMatching';
import { splitQuery } from './searchWords';

export interface SpeciesMatch {
  species: Species;
  /** The common, scientific or former name that matched best. */
  matchedName: string;
}

function compareMatches(left: NameMatch, right: NameMatch): number {
  return left.tier - right.tier || left.cost - right.cost;
}

function rankMatches(matches: NameMatch[]): SpeciesMatch[] {
  const bestMatches = new Map<Species, NameMatch>();
  for (const match of matches) {
    const { species } = match.indexedName;
    const bestMatch = bestMatches.get(species);
    if (!bestMatch || compareMatches(match, bestMatch) < 0) bestMatches.set(species, match);
  }
  return [...bestMatches.values()]
    .sort(compareMatches)
    .map(({ indexedName }) => ({ species: indexedName.species, matchedName: indexedName.name }));
}

function searchAsTyped(words: string[]): SpeciesMatch[] {
  const wordMatches = words.length > 1 ? findWordMatches(words, 0) : [];
  return rankMatches([...findPhraseMatches(words), ...wordMatches]);
}

function searchByPlantType(words: string[]): SpeciesMatch[] {
  const query = words.join(' ');
  const plantType = PLANT_TYPES.find(type => type !== 'other' && `${type}s`.startsWith(query));
  return SPECIES_CATALOG.filter(species => species.plantType === plantType).map(species => ({
    species,
    matchedName: species.commonNames[0],
  }));
}

function searchWithOneTypo(words: string[]): SpeciesMatch[] {
  return rankMatches(findWordMatches(words, 1));
}

function searchWithTwoTypos(words: string[]): SpeciesMatch[] {
  return rankMatches(findWordMatches(words, 2));
}

/**
 * Reads the query as a shop label, "Genus species 'Cultivar'", and drops the unlisted part. Common
 * names are never shortened: "rose laurel" is oleander, which must not find the pet-safe rose.
 */
function searchByGenus(words: string[]): SpeciesMatch[] {
  const hasGenus = ({ species }: SpeciesMatch) =>
    [species.scientificName, ...species.formerNames].some(
      name => name.toLowerCase().split(' ')[0] === words[0],
    );
  const speciesMatches = searchAsTyped(words.slice(0, 2)).filter(hasGenus);
  if (speciesMatches.length > 0) return speciesMatches;
  return searchAsTyped(words.slice(0, 1)).filter(hasGenus);
}

/** From strictest to loosest. Only the first with results counts, so "sage" never lists "sago". */
const SEARCH_STRATEGIES = [
  searchAsTyped,
  searchByPlantType,
  searchWithOneTypo,
  searchWithTwoTypos,
  searchByGenus,
];

/** Returns each matching species once, best match first. A blank `query` matches nothing. */
export function searchSpecies(query: string): SpeciesMatch[] {
  const words = splitQuery(query);
  if (words.length === 0) return [];

  for (const search of SEARCH_STRATEGIES) {
    const matches = search(words);
    if (matches.length > 0) return matches;
  }
  return [];
}
