import { foldText } from '../../text';
import type { Species } from '../species.types';
import { SPECIES_CATALOG } from '../speciesCatalog';
import { getCharacterMask, type SearchWord } from './typoMatching';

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
  /** Orders equally good matches; lower is first. */
  cost: number;
}

interface IndexedWord extends SearchWord {
  names: IndexedName[];
}

let indexedNames: IndexedName[] | undefined;
let indexedWords: IndexedWord[] | undefined;

function indexName(species: Species, name: string, costFactor: number): IndexedName {
  const words = foldText(name).split(' ');
  const cost = (species.rank + RANK_OFFSET) * costFactor;
  return { species, name, words, joinedWords: words.join(''), cost };
}

function indexNames(): IndexedName[] {
  const names: IndexedName[] = [];
  for (const species of SPECIES_CATALOG) {
    species.commonNames.forEach((name, index) => {
      names.push(indexName(species, name, index === 0 ? 1 : ALTERNATIVE_NAME_COST_FACTOR));
    });
    names.push(indexName(species, species.scientificName, 1));
    species.formerNames.forEach(name => {
      names.push(indexName(species, name, FORMER_NAME_COST_FACTOR));
    });
  }
  return names;
}

function indexWords(): IndexedWord[] {
  const wordsByText = new Map<string, IndexedWord>();
  const addWord = (text: string, name: IndexedName) => {
    const word = wordsByText.get(text);
    if (word) word.names.push(name);
    else wordsByText.set(text, { text, characterMask: getCharacterMask(text), names: [name] });
  };

  for (const name of getIndexedNames()) {
    name.words.forEach(text => addWord(text, name));
    // A display name is also one word, so that a typo without spaces ("alovera") matches.
    if (name.name === name.species.commonNames[0]) addWord(name.joinedWords, name);
  }
  return [...wordsByText.values()];
}

/** Built on first use, to keep it out of app startup. */
export function getIndexedNames(): IndexedName[] {
  indexedNames ??= indexNames();
  return indexedNames;
}

/** Built by the first query with a typo or a second word, so that no keystroke builds both. */
export function getIndexedWords(): IndexedWord[] {
  indexedWords ??= indexWords();
  return indexedWords;
}
