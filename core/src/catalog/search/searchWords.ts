import { foldText } from '../../text';

/** Words that users add to a name, or omit from it, without meaning another plant. */
const GENERIC_WORDS = [
  'a',
  'and',
  'common',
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

/** Frequent spellings that exceed the typo limit, and offensive names that are never displayed. */
const QUERY_REPLACEMENTS = [
  { pattern: /\b(dais|lil|pans|strawberr)ies?\b/, replacement: '$1y' },
  { pattern: /\btounge/, replacement: 'tongue' },
  { pattern: /\bwandering j\w*/, replacement: 'wandering dude' },
  { pattern: /\bkaff?ir lily/, replacement: 'natal lily' },
];

/** Digits and Latin letters, including those that `foldText` cannot reduce to ASCII. */
const WORD = /[0-9a-z\u00F8-\u024F]+/g;

/** Bound the work of one keystroke. Both exceed the longest name in the catalog. */
const MAX_QUERY_LENGTH = 100;
const MAX_QUERY_WORD_COUNT = 8;

export function splitQuery(query: string): string[] {
  let text = foldText(query.trim().slice(0, MAX_QUERY_LENGTH));
  for (const { pattern, replacement } of QUERY_REPLACEMENTS) {
    text = text.replace(pattern, replacement);
  }
  return text.match(WORD)?.slice(0, MAX_QUERY_WORD_COUNT) ?? [];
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
