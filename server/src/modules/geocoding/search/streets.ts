import type { Centerline } from '../centerline.js';
import type { Coordinates } from '../coordinates.js';
import { getMatchCost, joinTokens, type NameWord, parseName } from './name-match.js';

/** All the segments that share a name. */
export interface Street {
  name: string;
  words: NameWord[];
  centerlines: Centerline[];
  intersections: Map<Street, Coordinates>;
}

export interface StreetMatch {
  street: Street;
  cost: number;
}

/** Lists the streets whose name `tokens` can mean. */
export type StreetMatcher = (tokens: string[]) => StreetMatch[];

export function groupStreets(centerlines: Centerline[]): Street[] {
  const streetsByName = new Map<string, Street>();
  for (const centerline of centerlines) {
    const street = streetsByName.get(centerline.name) ?? createStreet(centerline.name);
    street.centerlines.push(centerline);
    streetsByName.set(street.name, street);
  }
  const streets = [...streetsByName.values()];
  addIntersections(streets);
  return streets;
}

export function createStreetMatcher(streets: Street[]): StreetMatcher {
  const streetsByInitial = new Map<string, Set<Street>>();
  for (const street of streets) {
    const nameWords = street.words.filter(({ isType }) => !isType);
    for (const spelling of nameWords.flatMap(({ spellings }) => spellings)) {
      const initial = spelling.charAt(0);
      streetsByInitial.set(initial, (streetsByInitial.get(initial) ?? new Set()).add(street));
    }
  }

  return (tokens) => {
    const text = joinTokens(tokens);
    return [...(streetsByInitial.get(text.charAt(0)) ?? [])]
      .map((street) => ({ street, cost: getMatchCost(text, street.words) }))
      .filter(({ cost }) => cost < Infinity);
  };
}

function createStreet(name: string): Street {
  return { name, words: parseName(name), centerlines: [], intersections: new Map() };
}

/** Two streets intersect where they share a point, which excludes bridges and tunnels. */
function addIntersections(streets: Street[]): void {
  const streetsByPoint = new Map<string, Set<Street>>();
  for (const street of streets) {
    for (const [lng, lat] of street.centerlines.flatMap(({ points }) => points)) {
      const pointKey = `${lng},${lat}`;
      const streetsAtPoint = streetsByPoint.get(pointKey) ?? new Set();
      for (const crossStreet of streetsAtPoint) {
        if (crossStreet === street) continue;
        street.intersections.set(crossStreet, { lat, lng });
        crossStreet.intersections.set(street, { lat, lng });
      }
      streetsByPoint.set(pointKey, streetsAtPoint.add(street));
    }
  }
}
