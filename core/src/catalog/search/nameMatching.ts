import { getIndexedNames, getIndexedWords, type IndexedName } from './searchIndex';
import { removeGenericWords, selectRequiredWords } from './searchWords';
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
  return getIndexedNames()
    .filter(name => name.joinedWords.includes(phrase))
    .map(name => matchPhrase(name, phrase))
    .filter(match => match !== undefined);
}

/** Returns the names with a word that starts with `queryWord`. */
function findNamesWithWord(queryWord: string, maxTypoCount: number): Set<IndexedName> {
  const words = filterWordsByPrefix(getIndexedWords(), queryWord, maxTypoCount);
  return new Set(words.flatMap(word => word.names));
}

/** Finds species whose names have a word starting with each required query word, in any order. */
export function findWordMatches(queryWords: string[], maxTypoCount: number): NameMatch[] {
  const requiredWords = selectRequiredWords(queryWords);
  const [firstWord = '', ...laterWords] = new Set(requiredWords);
  const maxSameWordsLength = requiredWords.join('').length + maxTypoCount;

  let candidates = [...findNamesWithWord(firstWord, maxTypoCount)];
  const namesByLaterWord: Set<IndexedName>[] = [];
  for (const word of laterWords) {
    if (candidates.length === 0) break;
    const names = findNamesWithWord(word, maxTypoCount);
    const species = new Set([...names].map(name => name.species));
    candidates = candidates.filter(name => species.has(name.species));
    namesByLaterWord.push(names);
  }

  const getTier = (name: IndexedName) => {
    if (!namesByLaterWord.every(names => names.has(name))) return MATCH_TIERS.wordsAcrossNames;
    const hasOtherWords = removeGenericWords(name.words).join('').length > maxSameWordsLength;
    return hasOtherWords ? MATCH_TIERS.wordsInOneName : MATCH_TIERS.sameWords;
  };
  return candidates.map(name => createMatch(name, getTier(name)));
}
