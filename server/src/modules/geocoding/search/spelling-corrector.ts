import getEditDistance from 'damerau-levenshtein';
import type { Street } from './streets.js';

const MIN_WORD_LENGTH = 5;
const MAX_EDIT_DISTANCE = 2;

/** Returns a function that replaces a misspelled token with the nearest word of a street name. */
export function createSpellingCorrector(streets: Street[]): (token: string) => string {
  const vocabulary = new Set(
    streets.flatMap(({ words }) => words.flatMap(({ spellings }) => spellings)),
  );

  return (token) => {
    if (token.length < MIN_WORD_LENGTH || /\d/.test(token) || vocabulary.has(token)) return token;
    const [nearest] = [...vocabulary]
      .filter((word) => word[0] === token[0])
      .filter((word) => Math.abs(word.length - token.length) <= MAX_EDIT_DISTANCE)
      .map((word) => ({ word, distance: getEditDistance(token, word).steps }))
      .sort((a, b) => a.distance - b.distance);
    return nearest && nearest.distance <= MAX_EDIT_DISTANCE ? nearest.word : token;
  };
}
