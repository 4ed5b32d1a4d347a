import { expect, it } from 'vitest';
import { isInsideCity } from '../../src/modules/geocoding/city-boundary.js';
import { measurePercent, readCityCsv } from './city-files.js';

it('contains every address of the city', () => {
  const addresses = readCityCsv('addresses-eas-3mea-di5p.csv.gz');

  const percent = measurePercent(addresses, ({ latitude, longitude }) =>
    isInsideCity({ lat: Number(latitude), lng: Number(longitude) }),
  );

  expect(percent).toBe(100);
});

it.each(readCityCsv('boundary-test-points.csv'))('classifies $name', (point) => {
  const isInside = isInsideCity({ lat: Number(point.lat), lng: Number(point.lng) });

  expect(String(isInside)).toBe(point.expected_inside);
});
