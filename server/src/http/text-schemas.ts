import { z } from 'zod';

interface LengthLimits {
  minLength?: number;
  maxLength: number;
}

const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_CHARACTER_PATTERN = /(?![\n\t])\p{Cc}/gu;
// `normalize` takes quadratic time in a run of combining marks; 30 is Unicode's stream-safe limit.
const EXCESS_MARKS_PATTERN = /([\p{M}\uff9e\uff9f]{30})[\p{M}\uff9e\uff9f]+/gu;

function normalizeUnicode(text: string, form: 'NFC' | 'NFKC'): string {
  return text.replace(EXCESS_MARKS_PATTERN, '$1').normalize(form);
}

/** PostgreSQL rejects NUL and unpaired surrogates, both of which occur in pasted text. */
function normalizeText(text: string): string {
  const printableText = text
    .toWellFormed()
    .replace(LINE_BREAK_PATTERN, '\n')
    .replace(CONTROL_CHARACTER_PATTERN, '');
  return normalizeUnicode(printableText, 'NFC').trim();
}

function limitLength(schema: z.ZodString, { minLength = 0, maxLength }: LengthLimits): z.ZodString {
  return schema
    .refine((text) => [...text].length >= minLength, `Must have at least ${minLength} characters`)
    .refine((text) => [...text].length <= maxLength, `Must have at most ${maxLength} characters`)
    .meta({ minLength, maxLength });
}

/** Multi-line text. Its length counts code points after normalization. */
export function createTextSchema(limits: LengthLimits): z.ZodString {
  return limitLength(z.string().overwrite(normalizeText), limits);
}

/** Like `createTextSchema`, and replaces each run of whitespace with one space. */
export function createSingleLineSchema(limits: LengthLimits): z.ZodString {
  const schema = z.string().overwrite((text) => normalizeText(text).replace(/\s+/g, ' '));
  return limitLength(schema, limits);
}

/**
 * For addresses, numbers and codes: converts full-width characters, as CJK keyboards type them,
 * and removes the invisible formatting characters that copying from a contact card adds.
 */
export function normalizeIdentifier(text: string): string {
  return normalizeUnicode(text, 'NFKC')
    .replace(/\p{Cf}/gu, '')
    .trim();
}
