const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 8;
/** A shorter word with a typo must be complete: "peony" is not the start of "ponytail". */
const MIN_LENGTH_FOR_PREFIX_TYPO = 6;

const CHARACTER_MASK_BIT_COUNT = 30;

export interface SearchWord {
  text: string;
  /** One bit per distinct character, for rejecting a candidate without comparing the text. */
  characterMask: number;
}

export function getCharacterMask(text: string): number {
  let characterMask = 0;
  for (let index = 0; index < text.length; index++) {
    characterMask |= 1 << (text.charCodeAt(index) % CHARACTER_MASK_BIT_COUNT);
  }
  return characterMask;
}

/** Short words get fewer typos, because they would match almost anything. */
function getAllowedTypoCount(text: string): number {
  if (text.length >= MIN_LENGTH_FOR_TWO_TYPOS) return 2;
  return text.length >= MIN_LENGTH_FOR_ONE_TYPO ? 1 : 0;
}

/** A typo is one wrong, extra or missing character, or two adjacent characters swapped. */
function isPrefixWithTypos(prefix: string, word: string, typoCount: number): boolean {
  if (word.startsWith(prefix)) return true;
  if (typoCount === 0) return false;

  let index = 0;
  while (prefix[index] === word[index]) index++;
  const matchesAfter = (prefixOffset: number, wordOffset: number) =>
    isPrefixWithTypos(
      prefix.slice(index + prefixOffset),
      word.slice(index + wordOffset),
      typoCount - 1,
    );
  const isSwap = prefix[index] === word[index + 1] && prefix[index + 1] === word[index];
  return (
    matchesAfter(1, 1) || matchesAfter(1, 0) || matchesAfter(0, 1) || (isSwap && matchesAfter(2, 2))
  );
}

/** Returns the `words` that start with `prefix`, give or take up to `maxTypoCount` typos. */
export function filterWordsByPrefix<Word extends SearchWord>(
  words: readonly Word[],
  prefix: string,
  maxTypoCount: number,
): Word[] {
  const typoCount = Math.min(maxTypoCount, getAllowedTypoCount(prefix));
  const characterMask = getCharacterMask(prefix);
  const maxLengthWithTypos =
    prefix.length < MIN_LENGTH_FOR_PREFIX_TYPO ? prefix.length + 1 : Infinity;

  return words.filter(word => {
    // Each typo accounts for at most one character of `prefix` that `word` lacks.
    let missingMask = characterMask & ~word.characterMask;
    for (let count = 0; count < typoCount; count++) missingMask &= missingMask - 1;
    if (missingMask !== 0) return false;
    return isPrefixWithTypos(
      prefix,
      word.text,
      word.text.length > maxLengthWithTypos ? 0 : typoCount,
    );
  });
}
