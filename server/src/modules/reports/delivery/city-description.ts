import { createHash, randomInt } from 'node:crypto';
import type { ReportRow } from '../../../db/schema/reports.js';

const CITY_DESCRIPTION_MAX_LENGTH = 4000;
// Without vowels, an id never spells a word in the public ticket.
const CORRELATION_ID_ALPHABET = '23456789BCDFGHJKMNPQRSTVWXZ';
const CORRELATION_ID_LENGTH = 8;
const CORRELATION_ID_PATTERN = new RegExp(
  `(?<=\\()[${CORRELATION_ID_ALPHABET}]{${CORRELATION_ID_LENGTH}}(?=\\))`,
  'g',
);

type DescribedReport = Pick<
  ReportRow,
  'description' | 'aiDescription' | 'englishDescription' | 'previousCityRequestId' | 'correlationId'
>;

interface CityDescription {
  text: string;
  /** `getMatchKeys` of the resulting ticket's description includes this key. */
  matchKey: string;
}

export function createCorrelationId(): string {
  return Array.from({ length: CORRELATION_ID_LENGTH }, () =>
    CORRELATION_ID_ALPHABET.charAt(randomInt(CORRELATION_ID_ALPHABET.length)),
  ).join('');
}

/**
 * Builds the description for the city. The user's text is never shortened: past the city's limit,
 * the translation is omitted first, then the earlier request, then the correlation id.
 */
export function buildCityDescription(report: DescribedReport): CityDescription {
  const { description, englishDescription, previousCityRequestId, correlationId } = report;
  const isUnedited = description === report.aiDescription;
  const translation = isUnedited && englishDescription && `English: ${englishDescription}`;
  const reference = previousCityRequestId && `Earlier request: ${previousCityRequestId}`;

  for (const additions of [[translation, reference], [reference], []]) {
    const paragraphs = [description, ...additions].filter(Boolean);
    const text = replaceBrackets(`${paragraphs.join('\n\n')} (${correlationId})`);
    if ([...text].length <= CITY_DESCRIPTION_MAX_LENGTH) return { text, matchKey: correlationId };
  }
  const text = replaceBrackets(description);
  return { text, matchKey: hashText(normalizeDescription(text)) };
}

/** Returns the keys that identify a ticket: its whole description, and its correlation id. */
export function getMatchKeys(cityDescription: string): string[] {
  const text = normalizeDescription(cityDescription);
  // Only the last id counts, because a user may have quoted another ticket before it.
  return [hashText(text), ...(text.match(CORRELATION_ID_PATTERN)?.slice(-1) ?? [])];
}

/** The city's form truncates a description at a square bracket. */
function replaceBrackets(text: string): string {
  return text.replaceAll('[', '(').replaceAll(']', ')');
}

/** Removes the differences that the city may introduce: whitespace, case and Unicode form. */
function normalizeDescription(text: string): string {
  return text.replace(/\s/g, '').normalize('NFC').toUpperCase();
}

function hashText(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}
