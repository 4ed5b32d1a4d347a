/** Counts as the server does: code points, after NFC normalization and trimming. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC').trim()].length;
}

/** Splits `text` into search terms without case, accents, full-width forms or punctuation. */
export function getSearchTerms(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toLowerCase()
    .split(/[\s,.()#&·-]+/)
    .filter(Boolean);
}

export function matchesSearch(text: string, query: string): boolean {
  const searchableText = getSearchTerms(text).join(' ');
  return getSearchTerms(query).every((term) => searchableText.includes(term));
}

export function joinDetails(details: (string | null | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}
