import { expect, it } from 'vitest';
import {
  parseDistricts,
  parseNeighborhoods,
} from '../../src/modules/geocoding/import/parse-areas.js';
import { AREA_POLYGON, createAreaGeoJson, createRectangle } from './dataset-fixtures.js';

it('reads a Polygon as a MultiPolygon of one part', () => {
  const geometry = { type: 'Polygon', coordinates: AREA_POLYGON };

  const neighborhoods = parseNeighborhoods(createAreaGeoJson({ nhood: 'Mission' }, geometry));

  expect(neighborhoods).toEqual([{ name: 'Mission', polygons: [AREA_POLYGON] }]);
});

it.each(['9', '9.0', 9])('reads the district number %j', (value) => {
  const [district] = parseDistricts(createAreaGeoJson({ sup_dist_num: value }));

  expect(district.number).toBe(9);
});

it.each([undefined, null, ''])('rejects the district number %j', (value) => {
  const geoJson = createAreaGeoJson({ sup_dist_num: value });

  expect(() => parseDistricts(geoJson)).toThrow('/features/0/properties/sup_dist_num');
});

it.each([
  ['an open ring', [AREA_POLYGON[0].slice(0, 4)], 'The ring is not closed'],
  ['projected coordinates', createRectangle(6e6, 2e6, 6.1e6, 2.1e6), 'is not a WGS 84'],
])('rejects a polygon with %s', (_fault, coordinates, expectedMessage) => {
  const geoJson = createAreaGeoJson({ nhood: 'Mission' }, { type: 'Polygon', coordinates });

  expect(() => parseNeighborhoods(geoJson)).toThrow(expectedMessage);
});
