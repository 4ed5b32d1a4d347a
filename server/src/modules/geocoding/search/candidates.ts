import { type Centerline, getPlanarPoint } from '../centerline.js';
import { getVectorLength, type PlanarPoint, toCoordinates } from '../coordinates.js';
import type { AddressMatch } from '../geocoding-schemas.js';
import { locateHouseNumber } from '../house-numbers.js';
import { getMatchCost, joinTokens, PARTIAL_WORD_COST } from './name-match.js';
import type { Street, StreetMatch, StreetMatcher } from './streets.js';
import { CONNECTOR } from './tokenize.js';

// Some real addresses lie just outside the published ranges, which are then the best estimate.
const MAX_NUMBER_DIFFERENCE = 50;

// These add to the costs in name-match.ts.
const APPROXIMATE_NUMBER_COST = 2;
const OMITTED_CONNECTOR_COST = 3; // "16th mission"
const TRAILING_NUMBER_COST = 6; // "valencia 780"
const UNKNOWN_NUMBER_COST = 8; // "9999 valencia" offers the street without a number.

/** One interpretation of a query. A lower cost is a better match. */
export interface Candidate extends AddressMatch {
  cost: number;
  /** The number of segments of the named streets, so that major streets win a tie. */
  segmentCount: number;
}

/** Reads `tokens` in every possible way: as an address, an intersection and a street. */
export function findCandidates(matchStreets: StreetMatcher, tokens: string[]): Candidate[] {
  // Before a trailing number the name is complete, so "pier 39" does not mean 39 Pierce St.
  const completeMatches = matchStreets(tokens.slice(0, -1)).filter(
    ({ cost }) => cost < PARTIAL_WORD_COST,
  );
  return [
    ...findAddresses(matchStreets(tokens.slice(1)), tokens[0], 0),
    ...findAddresses(completeMatches, tokens.at(-1), TRAILING_NUMBER_COST),
    ...tokens.flatMap((_token, splitIndex) => findIntersections(matchStreets, tokens, splitIndex)),
    ...matchStreets(tokens).map(({ street, cost }) => toStreetCandidate(street, cost)),
  ];
}

function findAddresses(
  matches: StreetMatch[],
  numberToken: string | undefined,
  baseCost: number,
): Candidate[] {
  if (!numberToken?.match(/^\d+$/)) return [];
  return matches.map(({ street, cost }) => {
    const location = locateHouseNumber(street.centerlines, Number(numberToken));
    if (!location || location.numberDifference > MAX_NUMBER_DIFFERENCE) {
      return toStreetCandidate(street, baseCost + cost + UNKNOWN_NUMBER_COST);
    }
    return {
      address: `${numberToken} ${street.name}`,
      ...toCoordinates(getPlanarPoint(location.centerline, location.position)),
      cost: baseCost + cost + (location.numberDifference > 0 ? APPROXIMATE_NUMBER_COST : 0),
      segmentCount: street.centerlines.length,
    };
  });
}

function findIntersections(
  matchStreets: StreetMatcher,
  tokens: string[],
  splitIndex: number,
): Candidate[] {
  const hasConnector = tokens[splitIndex] === CONNECTOR;
  const baseCost = hasConnector ? 0 : OMITTED_CONNECTOR_COST;
  const crossStreetText = joinTokens(tokens.slice(hasConnector ? splitIndex + 1 : splitIndex));
  return matchStreets(tokens.slice(0, splitIndex))
    .flatMap(({ street, cost }) =>
      [...street.intersections].map(([crossStreet, coordinates]) => ({
        address: `${street.name} & ${crossStreet.name}`,
        ...coordinates,
        cost: baseCost + cost + getMatchCost(crossStreetText, crossStreet.words),
        segmentCount: street.centerlines.length + crossStreet.centerlines.length,
      })),
    )
    .filter(({ cost }) => cost < Infinity);
}

function toStreetCandidate({ name, centerlines }: Street, cost: number): Candidate {
  const coordinates = toCoordinates(getCentralPoint(centerlines));
  return { address: name, ...coordinates, cost, segmentCount: centerlines.length };
}

/** Returns the segment midpoint nearest to the centroid, which itself can be off a curved street. */
function getCentralPoint(centerlines: Centerline[]): PlanarPoint {
  const midpoints = centerlines.map((centerline) => {
    const alongMeters = centerline.lengthMeters / 2;
    return getPlanarPoint(centerline, { alongMeters, offsetMeters: 0, side: 'left' });
  });
  const centroidX = midpoints.reduce((sum, { x }) => sum + x, 0) / midpoints.length;
  const centroidY = midpoints.reduce((sum, { y }) => sum + y, 0) / midpoints.length;
  const getDistance = ({ x, y }: PlanarPoint): number =>
    getVectorLength(x - centroidX, y - centroidY);
  return midpoints.reduce((a, b) => (getDistance(b) < getDistance(a) ? b : a));
}
