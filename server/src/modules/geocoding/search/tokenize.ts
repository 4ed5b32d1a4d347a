/** The token between the two streets of an intersection. */
export const CONNECTOR = '&';

// Applied in order to the normalized query.
const REPLACEMENTS: [RegExp, string][] = [
  // A name before a pasted address: "Corner Cafe, 780 Valencia St".
  [/^[^,\d]*,\s*(?=\d{1,4}[a-z]?\s)/, ''],
  // The city, state or ZIP code and all that follows, also while it is being typed.
  [/\b(san fr(?!ancisco golf)|s\.?f\b|(ca\W+)?94\d{3}\b).*|,\s*(s|sa|san|san f|ca)\s*$/s, ''],
  // A unit: "Apt 4", "Suite 200", "#4".
  [/(\b(apt|apartment|unit|suite|ste|floor)\b\W+\w|(?<!^)#).*/s, ''],
  // The end of a house number: "780A", "780-782", "780 1/2".
  [/(?<=^\d+)(-?[a-z]|\s*[-–]\s*\d+|\s+1[/⁄]2)(?=\s+\w)/, ''],
  [/\b(near|(the )?corner( of)?|block of|calle|esquina de)\b/g, ''],
  [/\bjfk\b/, 'john f kennedy'],
  [/\bmlk\b/, 'martin luther king'],
  [/[@/\\+和與与夾]|\b(and|at|y|con|x)(?=\s)|(?<=[a-z]\s)(and|at)$/g, CONNECTOR],
  // "Valencia between 18th and 19th" gives the first corner.
  [/\bbetween\b([^&]*).*/s, `${CONNECTOR}$1`],
];

/** Splits a street name into lowercase words without accents or punctuation. */
export function tokenizeName(name: string): string[] {
  return splitWords(normalizeText(name));
}

/** Like `tokenizeName`, but drops the parts that do not locate anything and unifies connectors. */
export function tokenizeQuery(query: string): string[] {
  return splitWords(
    REPLACEMENTS.reduce(
      (text, [pattern, replacement]) => text.replace(pattern, replacement),
      normalizeText(query),
    ),
  );
}

function normalizeText(text: string): string {
  return text
    .replace(/[½´]/g, '') // NFKD would turn "780½" into "7801⁄2", and "´" into a space.
    .normalize('NFKD')
    .replace(/[\p{Mark}\p{Format}'‘’ʼ`]/gu, '')
    .toLowerCase()
    .trim();
}

function splitWords(text: string): string[] {
  return text.replace(/\b0+(?=\d)/g, '').match(/[a-z0-9]+|&/g) ?? [];
}
