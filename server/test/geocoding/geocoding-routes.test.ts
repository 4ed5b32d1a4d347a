import { afterAll, expect, it } from 'vitest';
import inputLimits from '../../src/data/input-limits.json' with { type: 'json' };
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
afterAll(server.stop);

it.each([
  [37.7604, -122.4216, { address: '780 Valencia St', neighborhood: 'Mission', district: 9 }],
  [37.7599, -122.4148, { address: '2337 Folsom St', neighborhood: 'Mission', district: 9 }],
  [37.802, -122.258, { address: null, neighborhood: null, district: null }],
])('geocodes %d, %d without a bearer token', async (lat, lng, expectedAddress) => {
  const response = await server.api.get('/geocode').query({ lat, lng });

  expect(response.body).toEqual(expectedAddress);
});

it('searches addresses without a bearer token', async () => {
  const response = await server.api.get('/geocode/search').query({ query: '16th & Valencia' });

  expect(response.body).toEqual({
    items: [{ address: '16th St & Valencia St', lat: 37.76492, lng: -122.42195 }],
  });
});

it('answers a blank query with an empty list', async () => {
  const response = await server.api.get('/geocode/search').query({ query: ' ' });

  expect(response.body).toEqual({ items: [] });
});

it.each([
  ['a blank', 'lat', '/geocode?lat=&lng=-122.42'],
  ['an out-of-range', 'lat', '/geocode?lat=-122.42&lng=37.76'],
  ['a missing', 'lng', '/geocode?lat=37.76'],
  ['a missing', 'query', '/geocode/search'],
  [
    'an overlong',
    'query',
    `/geocode/search?query=${'a'.repeat(inputLimits.searchQueryMaxLength + 1)}`,
  ],
])('rejects %s %s parameter by name', async (_fault, field, path) => {
  const response = await server.api.get(path);

  expect(response.status).toBe(400);
  expect(response.body.fields).toHaveProperty(field);
});
