import { foldText } from '../../text';

/** Words that users add to a name, or omit from it, without meaning another plant. */
const GENERIC_WORDS = [
  'a',
  'and',
  'houseplant',
  'indoor',
  'my',
  'plant',
  'plants',
  'sp',
  'spp',
  'the',
  'tree',
  'variegated',
  'x',
];

const SEPARATORS = /[ !&*+/:;?×]+/;

export function splitWords(text: string): string[] {
  return foldText(text).split(SEPARATORS).filter(Boolean);
}

export function removeGenericWords(words: string[]): string[] {
  return words.filter(word => !GENERIC_WORDS.includes(word));
}

/** Returns the query words that a name must match. The last may be a half-typed generic word. */
export function selectRequiredWords(queryWords: string[]): string[] {
  const leadingWords = removeGenericWords(queryWords.slice(0, -1));
  const lastWord = queryWords[queryWords.length - 1] ?? '';
  const isLastWordOptional =
    leadingWords.length > 0 && GENERIC_WORDS.some(word => word.startsWith(lastWord));
  return isLastWordOptional ? leadingWords : [...leadingWords, lastWord];
}
