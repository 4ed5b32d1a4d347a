import { getSpellings, isStreetType } from './spellings.js';
import { tokenizeName } from './tokenize.js';

// The cost of each difference between a query and a street name. An exact match costs 0.
const OMITTED_TYPE_COST = 1; // "valencia" for Valencia St
export const PARTIAL_WORD_COST = 3; // "valen" for Valencia St
const OMITTED_WORD_COST = 4; // "van ness ave" for South Van Ness Ave
const WRONG_TYPE_COST = 4; // "valencia ave" for Valencia St

export interface NameWord {
  spellings: string[];
  isType: boolean;
}

export function parseName(name: string): NameWord[] {
  const tokens = tokenizeName(name);
  // People add "St" to a name that has no type, such as Broadway.
  if (tokens.length === 1) tokens.push('st');
  return tokens.map((word, index) => ({
    spellings: getSpellings(word),
    isType: index > 0 && isStreetType(word),
  }));
}

/** Joins tokens so that spacing is irrelevant ("bay shore", "bayshore") except between digits. */
export function joinTokens(tokens: string[]): string {
  return tokens.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

/** Returns the lowest cost of reading `text` (from `joinTokens`) as the name, or Infinity. */
export function getMatchCost(text: string, words: NameWord[], hasMatchedWord = false): number {
  const [word, ...laterWords] = words;
  if (!word) {
    if (text === '') return 0;
    return hasMatchedWord && isStreetType(text) ? WRONG_TYPE_COST : Infinity;
  }

  const omissionCost = word.isType ? OMITTED_TYPE_COST : OMITTED_WORD_COST;
  let cost = omissionCost + getMatchCost(text, laterWords, hasMatchedWord);
  // A type alone names no street.
  if (text === '' || (word.isType && !hasMatchedWord)) return cost;

  for (const spelling of word.spellings) {
    if (text.startsWith(spelling)) {
      cost = Math.min(cost, getMatchCost(text.slice(spelling.length), laterWords, true));
    } else if (spelling.startsWith(text)) {
      cost = Math.min(cost, PARTIAL_WORD_COST + getMatchCost('', laterWords, true));
    }
  }
  return cost;
}
