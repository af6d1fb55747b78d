import { getSearchIndex, type IndexedName } from './searchIndex';
import { selectRequiredWords } from './searchWords';
import { filterWordsByPrefix } from './typoMatching';

/** How closely a name matches the query; lower is closer. */
const MATCH_TIERS = {
  exact: 0,
  phrase: 1,
  sameWords: 2,
  wordsInOneName: 3,
  wordsAcrossNames: 4,
  insideWord: 5,
};

const LATER_WORD_COST_FACTOR = 2;
const MIN_INSIDE_WORD_LENGTH = 4;

export interface NameMatch {
  indexedName: IndexedName;
  tier: number;
  cost: number;
}

function createMatch(indexedName: IndexedName, tier: number, costFactor = 1): NameMatch {
  return { indexedName, tier, cost: indexedName.cost * costFactor };
}

function hasPhraseAtWordStart({ words, joinedWords }: IndexedName, phrase: string): boolean {
  let offset = 0;
  for (const word of words) {
    if (joinedWords.startsWith(phrase, offset)) return true;
    offset += word.length;
  }
  return false;
}

function matchPhrase(name: IndexedName, phrase: string): NameMatch | undefined {
  if (name.joinedWords === phrase) return createMatch(name, MATCH_TIERS.exact);
  if (name.joinedWords.startsWith(phrase)) return createMatch(name, MATCH_TIERS.phrase);
  if (hasPhraseAtWordStart(name, phrase)) {
    return createMatch(name, MATCH_TIERS.phrase, LATER_WORD_COST_FACTOR);
  }
  if (phrase.length >= MIN_INSIDE_WORD_LENGTH && name.words.some(word => word.includes(phrase))) {
    return createMatch(name, MATCH_TIERS.insideWord);
  }
  return undefined;
}

/** Finds names that contain `queryWords` as typed, whatever the spacing. */
export function findPhraseMatches(queryWords: string[]): NameMatch[] {
  const phrase = queryWords.join('');
  return getSearchIndex()
    .names.filter(name => name.joinedWords.includes(phrase))
    .map(name => matchPhrase(name, phrase))
    .filter(match => match !== undefined);
}

function findNamesWithWord(queryWord: string, maxTypoCount: number) {
  const words = filterWordsByPrefix(getSearchIndex().words, queryWord, maxTypoCount);
  const names = words.flatMap(word => word.names);
  return { names: new Set(names), species: new Set(names.map(name => name.species)) };
}

/** Finds species whose names have a word starting with each required query word, in any order. */
export function findWordMatches(queryWords: string[], maxTypoCount: number): NameMatch[] {
  const requiredWords = selectRequiredWords(queryWords);
  const maxSameWordsLength = requiredWords.join('').length + maxTypoCount;
  const wordResults = requiredWords.map(word => findNamesWithWord(word, maxTypoCount));

  const getTier = (name: IndexedName) => {
    if (!wordResults.every(result => result.names.has(name))) return MATCH_TIERS.wordsAcrossNames;
    if (name.requiredLength > maxSameWordsLength) return MATCH_TIERS.wordsInOneName;
    return MATCH_TIERS.sameWords;
  };

  return [...(wordResults[0]?.names ?? [])]
    .filter(name => wordResults.every(result => result.species.has(name.species)))
    .map(name => createMatch(name, getTier(name)));
}
