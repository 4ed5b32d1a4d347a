import { expect, it } from 'vitest';
import { isInsideCity } from '../../src/modules/geocoding/city-boundary.js';

it.each([
  ['Dolores Park', 37.7596, -122.4269],
  ['Fort Point', 37.8106, -122.4771],
  ['Lands End', 37.7876, -122.5055],
  ['Hunters Point', 37.7247, -122.3612],
  ['Treasure Island', 37.825, -122.372],
  ['Mission St north of the county line', 37.7088, -122.4535],
])('contains %s', (_name, lat, lng) => {
  expect(isInsideCity({ lat, lng })).toBe(true);
});

it.each([
  ['Mission St south of the county line', 37.7074, -122.456],
  ['Lake Merritt in Oakland', 37.802, -122.258],
  ['the Marin Headlands', 37.827, -122.499],
  ['the bay east of the Ferry Building', 37.8, -122.38],
  ['the position 0, 0', 0, 0],
])('excludes %s', (_name, lat, lng) => {
  expect(isInsideCity({ lat, lng })).toBe(false);
});
