import type { Centerline } from '../centerline.js';
import type { AddressMatch } from '../geocoding-schemas.js';
import { type Candidate, findCandidates } from './candidates.js';
import { createSpellingCorrector } from './spelling-corrector.js';
import { createStreetMatcher, groupStreets } from './streets.js';
import { tokenizeQuery } from './tokenize.js';

const MAX_RESULT_COUNT = 8;
const MAX_COST_ABOVE_BEST = 5;
// Bounds the work per query, and is enough for an intersection of two long names.
const MAX_TOKEN_COUNT = 12;

export function createAddressSearch(centerlines: Centerline[]): (query: string) => AddressMatch[] {
  const streets = groupStreets(centerlines);
  const matchStreets = createStreetMatcher(streets);
  const correctSpelling = createSpellingCorrector(streets);

  return (query) => {
    const tokens = tokenizeQuery(query).slice(0, MAX_TOKEN_COUNT);
    const candidates = findCandidates(matchStreets, tokens);
    return selectBestMatches(
      candidates.length > 0
        ? candidates
        : findCandidates(matchStreets, tokens.map(correctSpelling)),
    );
  };
}

function selectBestMatches(candidates: Candidate[]): AddressMatch[] {
  const ranked = candidates.toSorted((a, b) => a.cost - b.cost || b.segmentCount - a.segmentCount);
  const maxCost = (ranked[0]?.cost ?? 0) + MAX_COST_ABOVE_BEST;
  const matchesByAddress = new Map<string, AddressMatch>();
  for (const { address, lat, lng, cost } of ranked) {
    if (cost > maxCost || matchesByAddress.size === MAX_RESULT_COUNT) break;
    matchesByAddress.set(address, { address, lat, lng });
  }
  return [...matchesByAddress.values()];
}
