import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createStreetGrid } from '../../dev/street-grid.js';
import { isInsideCity } from '../../src/modules/geocoding/city-boundary.js';
import { getDistanceMeters } from '../../src/modules/geocoding/coordinates.js';
import { createGeocoder } from '../../src/modules/geocoding/geocoder.js';

const geocoder = createGeocoder(createStreetGrid());

function searchLabels(query: string) {
  return geocoder.searchAddresses(query).map(({ address }) => address);
}

it.each([
  '780 valencia',
  '  780  VALENCIA  STREET ',
  '780, Valencia St.',
  '７８０　Ｖａｌｅｎｃｉａ',
  '\u202A780\u00A0Valencia\u200B St\u202C',
  '780 Valencia St, San Francisco, CA 94110',
  '780 Valencia St\nSan Francisco CA 94110-1234\nUnited States',
  '780 valencia sf',
  '780 valencia 94110',
  'Corner Cafe, 780 Valencia St',
  '780 Valencia St Apt 4',
  '780 Valencia #4',
  '780A Valencia',
  '780-782 Valencia',
  '780½ Valencia',
  'near 780 valencia',
  'Calle Valencia 780',
  '780 Valencia Ave',
  '780 valenica',
])('finds 780 Valencia St from %j', (query) => {
  expect(searchLabels(query)).toEqual(['780 Valencia St']);
});

it.each([
  '16th & Mission',
  '16th street and mission street',
  '16th St. at Mission',
  '16th/mission',
  '16th＆Mission',
  '16 y Misión',
  '16街和Mission',
  'sixteenth + mission',
  '16th mission',
  'corner of 16th and Mission, San Francisco',
  '16th between Mission and Valencia',
])('finds 16th St & Mission St from %j', (query) => {
  expect(searchLabels(query)[0]).toBe('16th St & Mission St');
});

it.each([
  ['Mission and Twenty-Fourth', 'Mission St & 24th St'],
  ['05TH ST & MARKET ST', '5th St & Market St'],
  ['22th & folsom', '22nd St & Folsom St'],
  ['3000 César Chávez', '3000 Cesar Chavez St'],
  ['3000 chavez', '3000 Cesar Chavez St'],
  ['500 O’Farrell', "500 O'Farrell St"],
  ['500 o farrell', "500 O'Farrell St"],
  ['400 mc allister', '400 McAllister St'],
  ['400 vanness', '400 Van Ness Ave'],
  ['400 S. Van Ness', '400 South Van Ness Ave'],
  ['1 6th st', '1 6th St'],
])('reads the street name in %j as in %s', (query, expectedAddress) => {
  expect(searchLabels(query)[0]).toBe(expectedAddress);
});

it.each([
  ['780 V', 'alencia Street, San Francisco, CA 94110', '780 Valencia St'],
  ['16th street and M', 'ission Street', '16th St & Mission St'],
  ['twenty f', 'ourth street', '24th St'],
])('keeps the match at every keystroke after %j', (start, remainder, expectedAddress) => {
  for (let length = 0; length <= remainder.length; length += 1) {
    const query = start + remainder.slice(0, length);

    expect(searchLabels(query), query).toContain(expectedAddress);
  }
});

it('ranks an exact name above a longer one', () => {
  expect(searchLabels('400 van ness')).toEqual(['400 Van Ness Ave', '400 South Van Ness Ave']);
});

it('lists at most 8 cross streets after a connector', () => {
  expect(searchLabels('valencia and')).toEqual(
    Array(8).fill(expect.stringMatching(/^Valencia St & /)),
  );
});

it('offers only the street when the house number is far outside its ranges', () => {
  expect(searchLabels('9999 valencia')).toEqual(['Valencia St']);
});

it.each(['', '780', '&', '市場街', 'valencia & guerrero', '100 telegraph ave'])(
  'finds nothing for %j',
  (query) => {
    expect(searchLabels(query)).toEqual([]);
  },
);

it.each(['780 Valencia St', '781 Valencia St', '2 Bartlett St', '2401 16th St'])(
  'positions %s where reverse geocoding gives the same address',
  (address) => {
    const [match] = geocoder.searchAddresses(address);

    expect(geocoder.reverseGeocode(match).address).toBe(address);
  },
);

it('positions an intersection where the centerlines meet', () => {
  const [match] = geocoder.searchAddresses('valencia & 16th');

  expect(getDistanceMeters(match, { lat: 37.76492, lng: -122.42195 })).toBeLessThan(1);
});

it('returns only positions inside the city for arbitrary text', () => {
  const word = fc.oneof(fc.string({ unit: 'binary' }), fc.nat(), fc.constantFrom('&', 'st', 'v'));

  const property = fc.property(fc.array(word), (words) =>
    geocoder.searchAddresses(words.join(' ')).every(isInsideCity),
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});
