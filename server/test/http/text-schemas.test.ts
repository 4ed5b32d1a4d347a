import { expect, it } from 'vitest';
import {
  createSingleLineSchema,
  createTextSchema,
  normalizeIdentifier,
} from '../../src/http/text-schemas.js';

const limits = { minLength: 2, maxLength: 10 };
const textSchema = createTextSchema(limits);

it.each([
  { variant: 'surrounding whitespace', input: '\ufeff text\u3000\n', expected: 'text' },
  { variant: 'decomposed accents', input: 'cafe\u0301', expected: 'café' },
  { variant: 'line breaks', input: 'a\r\nb\rc\u2028d', expected: 'a\nb\nc\nd' },
  { variant: 'control characters', input: 'a\0b\u001bc', expected: 'abc' },
  { variant: 'an unpaired surrogate', input: 'ab\ud83d', expected: 'ab\ufffd' },
])('normalizes $variant', ({ input, expected }) => {
  expect(textSchema.parse(input)).toBe(expected);
});

it.each(['路面有坑，很深。', 'می\u200cخواهم', '👩\u200d👩\u200d👧', '<b>&"\'</b>'])(
  'keeps %s unchanged',
  (input) => {
    expect(textSchema.parse(input)).toBe(input);
  },
);

it.each([
  { input: '🌳'.repeat(10), isValid: true },
  { input: '🌳'.repeat(11), isValid: false },
  { input: 'e\u0301'.repeat(10), isValid: true },
  { input: '🌳', isValid: false },
  { input: '  a  ', isValid: false },
])('counts the code points of $input after normalization', ({ input, isValid }) => {
  expect(textSchema.safeParse(input).success).toBe(isValid);
});

it('replaces each run of whitespace in a single line with one space', () => {
  expect(createSingleLineSchema(limits).parse('Pat \r\n\tLee')).toBe('Pat Lee');
});

it.each([
  { kind: 'text', normalize: createTextSchema({ maxLength: 100 }).parse },
  { kind: 'an identifier', normalize: normalizeIdentifier },
])('keeps at most 30 consecutive combining marks of $kind', ({ normalize }) => {
  expect(normalize(`q${'\u0301\u0323'.repeat(1000)}`)).toHaveLength(31);
});
