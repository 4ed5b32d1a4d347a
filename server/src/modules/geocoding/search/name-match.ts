import { getSpellings, isStreetType } from './spellings.js';
import { tokenizeName } from './tokenize.js';

// The cost of each difference between a query and a street name. An exact match costs 0.
const OMITTED_TYPE_COST = 1; // "valencia" for Valencia St
const PARTIAL_WORD_COST = 3; // "valen" for Valencia St
const OMITTED_WORD_COST = 4; // "van ness ave" for South Van Ness Ave
const WRONG_TYPE_COST = 4; // "valencia ave" for Valencia St

export interface NameWord {
  spellings: string[];
  isType: boolean;
}

export function parseName(name: string): NameWord[] {
  return tokenizeName(name).map((word, index) => ({
    spellings: getSpellings(word),
    isType: index > 0 && isStreetType(word),
  }));
}

/** Joins tokens so that spacing is irrelevant ("bay shore", "bayshore") except between digits. */
export function joinTokens(tokens: string[]): string {
  return tokens.join(' ').replace(/(?<!\d) | (?!\d)/g, '');
}

/** Returns the lowest cost of reading `text` (from `joinTokens`) as the name, or Infinity. */
export function getMatchCost(text: string, words: NameWord[]): number {
  function getRemainingCost(remainder: string, wordIndex: number): number {
    const hasMatchedWord = remainder.length < text.length;
    const word = words[wordIndex];
    if (!word) {
      if (remainder === '') return 0;
      return hasMatchedWord && isStreetType(remainder) ? WRONG_TYPE_COST : Infinity;
    }

    const omissionCost = word.isType ? OMITTED_TYPE_COST : OMITTED_WORD_COST;
    let cost = omissionCost + getRemainingCost(remainder, wordIndex + 1);
    // A type alone names no street.
    if (remainder === '' || (word.isType && !hasMatchedWord)) return cost;

    for (const spelling of word.spellings) {
      if (remainder.startsWith(spelling)) {
        cost = Math.min(cost, getRemainingCost(remainder.slice(spelling.length), wordIndex + 1));
      } else if (spelling.startsWith(remainder)) {
        cost = Math.min(cost, PARTIAL_WORD_COST + getRemainingCost('', wordIndex + 1));
      }
    }
    return cost;
  }

  return getRemainingCost(text, 0);
}
