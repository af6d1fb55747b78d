import type { Species } from '../species.types';
import { SPECIES_CATALOG } from '../speciesCatalog';
import { removeGenericWords, splitWords } from './searchWords';
import { createSearchWord, type SearchWord } from './typoMatching';

/** Flattens the top of the ranking, so that rank 1 does not win on any obscure name. */
const RANK_OFFSET = 10;
const ALTERNATIVE_NAME_COST_FACTOR = 4;
const FORMER_NAME_COST_FACTOR = 8;

export interface IndexedName {
  species: Species;
  name: string;
  words: string[];
  /** `words` without spaces, so that "snakeplant" and "fly trap" match. */
  joinedWords: string;
  /** The number of characters in the words that are not generic. */
  requiredLength: number;
  /** Orders equally good matches; lower is first. */
  cost: number;
}

interface IndexedWord extends SearchWord {
  names: IndexedName[];
}

interface SearchIndex {
  names: IndexedName[];
  words: IndexedWord[];
}

let searchIndex: SearchIndex | undefined;

function indexName(species: Species, name: string, costFactor = 1): IndexedName {
  const words = splitWords(name);
  return {
    species,
    name,
    words,
    joinedWords: words.join(''),
    requiredLength: removeGenericWords(words).join('').length,
    cost: (species.rank + RANK_OFFSET) * costFactor,
  };
}

function indexSpeciesNames(species: Species): IndexedName[] {
  const [displayName, ...alternativeNames] = species.commonNames;
  return [
    indexName(species, displayName),
    indexName(species, species.scientificName),
    ...alternativeNames.map(name => indexName(species, name, ALTERNATIVE_NAME_COST_FACTOR)),
    ...species.formerNames.map(name => indexName(species, name, FORMER_NAME_COST_FACTOR)),
  ];
}

function indexWords(names: IndexedName[]): IndexedWord[] {
  const wordsByText = new Map<string, IndexedWord>();
  for (const name of names) {
    for (const text of name.words) {
      const word = wordsByText.get(text);
      if (word) word.names.push(name);
      else wordsByText.set(text, { ...createSearchWord(text), names: [name] });
    }
  }
  return [...wordsByText.values()];
}

/** Builds the index on first use, to keep it out of app startup. */
export function getSearchIndex(): SearchIndex {
  if (!searchIndex) {
    const names = SPECIES_CATALOG.flatMap(indexSpeciesNames);
    searchIndex = { names, words: indexWords(names) };
  }
  return searchIndex;
}
