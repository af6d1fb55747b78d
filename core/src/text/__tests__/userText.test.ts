import fc from 'fast-check';

import {
  countCharacters,
  createNameSchema,
  createTextSchema,
  foldText,
  getNameSortKey,
} from '../userText';

const nameSchema = createNameSchema(40);
const FAMILY_EMOJI = '👨‍👩‍👧‍👦';

test.each([
  [FAMILY_EMOJI, 1],
  ['e\u0301', 1],
  ['🇳🇿🇯🇵', 2],
  ['  モンステラ ', 5],
])('counts %s as %i characters', (text, expectedCount) => {
  expect(countCharacters(text)).toBe(expectedCount);
});

test('accepts a name of 40 multi-code-point emoji', () => {
  expect(nameSchema.safeParse(FAMILY_EMOJI.repeat(40)).success).toBe(true);
});

test.each([
  ['41 characters', 'a'.repeat(41)],
  ['whitespace only', ' \u00A0\n'],
  ['zero-width characters only', '\u200B\u200D'],
  ['an oversized grapheme cluster', `x${'\u0301'.repeat(5000)}`],
])('rejects a name with %s', (_description, name) => {
  expect(nameSchema.safeParse(name).success).toBe(false);
});

test('trims a name and collapses its whitespace', () => {
  expect(nameSchema.parse('  Sir \n Leafy ')).toBe('Sir Leafy');
});

test('removes NUL and replaces lone surrogates', () => {
  expect(createTextSchema(10).parse('a\u0000b\uD83C')).toBe('ab\uFFFD');
});

test('parsing stored text again leaves it unchanged', () => {
  const schema = createTextSchema(1000);
  const codeUnit = fc.integer({ min: 0, max: 0xffff }).map(code => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), text => {
      const stored = schema.parse(text);
      expect(schema.parse(stored)).toBe(stored);
    }),
  );
});

test('folds case, accents, apostrophes and spacing', () => {
  expect(foldText(' Mother-in-Law’s  TÓNGUE ')).toBe('mother in laws tongue');
});

test('sort keys order names alphabetically and numbers by value', () => {
  const keys = ['aloe', 'Élodie', 'Fern 2', 'fern 10', 'Zed'].map(getNameSortKey);
  expect([...keys].sort()).toEqual(keys);
});
