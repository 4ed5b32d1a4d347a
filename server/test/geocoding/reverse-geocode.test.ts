import { expect, it } from 'vitest';
import { toCoordinates } from '../../src/modules/geocoding/coordinates.js';
import { createGeocoder } from '../../src/modules/geocoding/geocoder.js';
import { createRectangle } from './dataset-fixtures.js';

// Every x and y in this file is in meters east and north of one origin.
function toPosition(x: number, y: number): [number, number] {
  const { lat, lng } = toCoordinates({ x, y });
  return [lng, lat];
}

function createArea(minX: number, maxX: number) {
  return [createRectangle(...toPosition(minX, 0), ...toPosition(maxX, 200))];
}

const MAIN_STREET = {
  name: 'Main St',
  points: [toPosition(0, 0), toPosition(0, 200)],
  leftRange: [101, 197],
  rightRange: [100, 196],
};

function reverseGeocode(x: number, y: number, segments: object[] = [MAIN_STREET]) {
  const geocoder = createGeocoder({
    segments,
    neighborhoods: [
      { name: 'West', polygons: createArea(-50, -1) },
      { name: 'East', polygons: createArea(1, 50) },
    ],
    districts: [
      { number: 8, polygons: createArea(-50, 20) },
      { number: 9, polygons: createArea(21, 50) },
    ],
  });
  return geocoder.reverseGeocode(toCoordinates({ x, y }));
}

it.each([
  [-30, '100 Main St'],
  [10, '100 Main St'],
  [100, '148 Main St'],
  [200, '196 Main St'],
])('interpolates the house number %d m along the block as %s', (y, expectedAddress) => {
  expect(reverseGeocode(8, y).address).toBe(expectedAddress);
});

it('uses the left range for a point left of the centerline', () => {
  expect(reverseGeocode(-8, 100).address).toBe('149 Main St');
});

it.each([
  ['a descending range', { rightRange: [196, 100] }, '196 Main St'],
  ['numbers only on the opposite side', { rightRange: null }, '101 Main St'],
  ['no numbers', { leftRange: null, rightRange: null }, 'Main St'],
  ['a repeated point', { points: [toPosition(0, 0), ...MAIN_STREET.points] }, '100 Main St'],
])('names the start of a segment with %s', (_kind, fields, expectedAddress) => {
  expect(reverseGeocode(8, 0, [{ ...MAIN_STREET, ...fields }]).address).toBe(expectedAddress);
});

it('measures along every edge of a curved segment', () => {
  const points = [toPosition(0, 0), toPosition(0, 100), toPosition(100, 100)];

  const { address } = reverseGeocode(44, 92, [{ ...MAIN_STREET, points }]);

  expect(address).toBe('172 Main St');
});

it('chooses the nearest line rather than the nearest bounding box', () => {
  const points = [toPosition(5, 0), toPosition(200, 200)];
  const diagonalStreet = { ...MAIN_STREET, name: 'Diagonal Ave', points };

  const { address } = reverseGeocode(8, 100, [diagonalStreet, MAIN_STREET]);

  expect(address).toBe('148 Main St');
});

it.each([
  [40, '148 Main St'],
  [55, 'Garden Path'],
])('prefers a numbered street unless a path is much nearer (x = %d)', (x, expectedAddress) => {
  const points = [toPosition(60, 0), toPosition(60, 200)];
  const path = { name: 'Garden Path', points, leftRange: null, rightRange: null };

  const { address } = reverseGeocode(x, 100, [MAIN_STREET, path]);

  expect(address).toBe(expectedAddress);
});

it.each([
  [-8, { neighborhood: 'West', district: 8 }],
  [8, { neighborhood: 'East', district: 8 }],
  [30, { neighborhood: 'East', district: 9 }],
])('returns the areas that contain x = %d', (x, expectedAreas) => {
  expect(reverseGeocode(x, 100)).toMatchObject(expectedAreas);
});

it('returns the nearest areas for a point outside every polygon', () => {
  expect(reverseGeocode(99, 100)).toMatchObject({ neighborhood: 'East', district: 9 });
});

it('returns null fields when no street is within 100 m', () => {
  expect(reverseGeocode(80, 280)).toEqual({ address: null, neighborhood: null, district: null });
});
