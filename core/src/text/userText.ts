import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** Bounds storage size: a grapheme cluster may hold any number of combining marks. */
const MAX_CODE_UNITS_PER_GRAPHEME = 16;

// eslint-disable-next-line no-control-regex -- PostgreSQL rejects NUL; only tab and newline are kept.
const CONTROL_CHARACTERS = /[\u0000-\u0008\u000B-\u001F\u007F]/g;
const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
const INVISIBLE_TEXT = /^[\uFE0F\s\u200B-\u200F\u2060]*$/;

/** Returns trimmed, well-formed NFC text without control characters. */
function normalizeUserText(text: string): string {
  const normalized = text
    .replace(CONTROL_CHARACTERS, '')
    .replace(SURROGATES, match => (match.length === 2 ? match : '\uFFFD'))
    .normalize('NFC')
    .trim();
  return INVISIBLE_TEXT.test(normalized) ? '' : normalized;
}

/** Counts the grapheme clusters of `text` as it will be stored. */
export function countCharacters(text: string): number {
  return countGraphemes(normalizeUserText(text));
}

function isWithinLength(text: string, maxCharacters: number): boolean {
  if (text.length <= maxCharacters) return true;
  if (text.length > maxCharacters * MAX_CODE_UNITS_PER_GRAPHEME) return false;
  return countGraphemes(text) <= maxCharacters;
}

function limitLength(schema: z.ZodString, maxCharacters: number) {
  return schema.refine(text => isWithinLength(text, maxCharacters), {
    error: `Expected at most ${maxCharacters} characters`,
  });
}

/** Multi-line text of 0 to `maxCharacters` grapheme clusters. */
export function createTextSchema(maxCharacters: number) {
  return limitLength(z.string().overwrite(normalizeUserText), maxCharacters);
}

/** Single-line text of 1 to `maxCharacters` grapheme clusters, with whitespace runs collapsed. */
export function createNameSchema(maxCharacters: number) {
  const schema = z.string().overwrite(text => normalizeUserText(text).replace(/\s+/g, ' '));
  return limitLength(schema.min(1), maxCharacters);
}

/** Returns a comparison key that ignores case, accents, apostrophes and spacing. */
export function foldText(text: string): string {
  return text
    .replace(/['’‘ʼ`´]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/[\s\-‐–—_.,()"“”]+/g, ' ')
    .trim();
}

/** Returns a key whose string order is alphabetical, with "Fern 2" before "Fern 10". */
export function getNameSortKey(name: string): string {
  return foldText(name).replace(/\d+/g, digits => digits.padStart(10, '0'));
}
