// Each pattern matches a part of a query that does not help to find the place.
const IGNORED_PATTERNS = [
  // The city, also while it is being typed, and everything after it.
  /(,\s*s(an?( f)?)?\s*$|\bsan fr(?!ancisco golf)|\bsf\b|\bca\s*$|\b(ca\W+)?94\d{3}\b).*/s,
  // A unit: "Apt 4", "Suite 200", "#4".
  /(\b(apt|apartment|unit|suite|ste|floor)\b|(?<=[a-z]\W*)#).*/s,
  // The end of a house number: "780A", "780-782", "780 1/2".
  /(?<=^\d+)(-?[a-z]|\s*[-–]\s*\d+|\s+1[/⁄]2)(?=\s+\w)/,
  /\b(near|(the )?corner( of)?|block of|calle|esquina( de)?)\b/g,
];

const CONNECTOR_PATTERN = /[&@/\\+和與与夾]|\b(and|at|y|con|x)\b(?=\s)/g;

/** The token between the two streets of an intersection. */
export const CONNECTOR = '&';

/** Splits a street name into lowercase words without accents or punctuation. */
export function tokenizeName(name: string): string[] {
  return splitWords(normalizeText(name));
}

/** Like `tokenizeName`, but drops the unit, city and ZIP code, and unifies the connectors. */
export function tokenizeQuery(query: string): string[] {
  const text = IGNORED_PATTERNS.reduce(
    (remainder, pattern) => remainder.replace(pattern, ' '),
    normalizeText(query),
  );
  return splitWords(text.replace(CONNECTOR_PATTERN, CONNECTOR));
}

function normalizeText(text: string): string {
  return text
    .replace(/[½´]/g, '') // NFKD would turn "780½" into "7801⁄2".
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}'‘’ʼ`]/gu, '')
    .toLowerCase()
    .trimStart();
}

function splitWords(text: string): string[] {
  return text.replace(/\b0+(?=\d)/g, '').match(/[a-z0-9]+|&/g) ?? [];
}
