import { afterAll, afterEach, expect, it, vi } from 'vitest';
import { startFakeCity } from '../../dev/fake-city/fake-city.js';
import { createOpen311Client } from '../../src/clients/open311/open311-client.js';
import { classifySubmissionError } from '../../src/clients/open311/submission-outcome.js';

const SUBMISSION = {
  serviceCode: 'input:Improper Scooter and Bike Parking',
  description: 'Patinete en la acera & 滑板車 🛴',
  attributes: {
    'input.scooter.Vehicle_type': 'scooter',
    'input.scooter.Obstruction': ['sidewalk', 'doorway'],
  },
  lat: 37.76,
  lng: -122.42,
  mediaUrl: 'data:image/jpeg;base64,',
  reporter: null,
};

const fakeCity = await startFakeCity({ idDelayMs: Infinity });
const options = { url: fakeCity.url, apiKey: 'test-key', timeoutMs: 20_000 };
const client = createOpen311Client(options);
afterAll(fakeCity.close);
afterEach(async () => {
  await fakeCity.setFault(null);
  fakeCity.setFaultSelector(() => null);
  fakeCity.clearRecords();
});

it('posts the GeoReport form in UTF-8', async () => {
  await client.submitRequest(SUBMISSION);

  expect(fakeCity.getReceivedRequests()).toEqual([
    {
      api_key: 'test-key',
      service_code: SUBMISSION.serviceCode,
      description: SUBMISSION.description,
      lat: '37.76',
      long: '-122.42',
      media_url: SUBMISSION.mediaUrl,
      'attribute[input.scooter.Vehicle_type]': 'scooter',
      'attribute[input.scooter.Obstruction][]': ['sidewalk', 'doorway'],
    },
  ]);
});

it.each([
  ['a token', [{ token: 't-1' }], { id: null, token: 't-1' }],
  ['a numeric id', [{ service_request_id: 293944 }], { id: '293944', token: null }],
  ['a bare object', { service_request_id: '7' }, { id: '7', token: null }],
  ['an empty id and a token', [{ service_request_id: '', token: 't' }], { id: null, token: 't' }],
])('classifies a 2xx response with %s as accepted', async (_name, body, ticket) => {
  fakeCity.setFaultSelector(() => ({ status: 201, body }));

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind: 'accepted', ...ticket });
});

it.each([
  [400, [{ code: 400, description: 'Bad plate.' }], 'rejected', 'Bad plate.'],
  [400, { code: '12', description: 'Bad plate.' }, 'rejected', 'Bad plate.'],
  [400, 'Bad\0 plate.\n', 'rejected', 'Bad plate.'],
  [400, '<html>Bad Request</html>', 'rejected', null],
  [404, [{ code: 404, description: 'Unknown service.' }], 'rejected', 'Unknown service.'],
  [401, '', 'access_refused', null],
  [403, [{ code: 403, description: 'Invalid key.' }], 'access_refused', 'Invalid key.'],
])('classifies status %i with body %j as %s', async (status, body, kind, message) => {
  fakeCity.setFaultSelector(() => ({ status, body }));

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind, message });
});

it.each([
  [200, '<html>Checking your browser</html>'],
  [200, [{ code: 400, description: 'Error.' }]],
  [201, []],
  [201, [{ service_request_id: '' }]],
  [201, [{ service_request_id: {} }]],
  [201, '[{"service_request_id": 001}]'],
  [408, ''],
  [500, [{ code: 500, description: 'Error.' }]],
  [503, ''],
])('classifies status %i with body %j as unconfirmed', async (status, body) => {
  fakeCity.setFaultSelector(() => ({ status, body }));

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind: 'unconfirmed' });
});

it.each([
  ['accept_then_drop', 'unconfirmed'],
  ['refuse_connections', 'not_processed'],
] as const)('classifies the connection fault %s as %s', async (fault, kind) => {
  await fakeCity.setFault(fault);

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome.kind).toBe(kind);
});

it('classifies a DNS failure as not processed', () => {
  const cause = Object.assign(new Error(), { code: 'ENOTFOUND', syscall: 'getaddrinfo' });

  const outcome = classifySubmissionError(new TypeError('fetch failed', { cause }));

  expect(outcome.kind).toBe('not_processed');
});

it('does not follow a redirect', async () => {
  fakeCity.setFaultSelector(() => ({ status: 307, body: '', headers: { Location: '/moved' } }));

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind: 'unconfirmed' });
  expect(fakeCity.getCalls()).toHaveLength(1);
});

it.each([
  ['90', 90_000],
  ['Wed, 21 Oct 2015 07:28:00 GMT', 0],
  ['Wed, 21 Oct 2099 07:28:00 GMT', 3_600_000],
  ['', 5000],
])('reads Retry-After "%s" of a 429 response as %i ms', async (header, retryAfterMs) => {
  const onRateLimited = vi.fn();
  fakeCity.setFaultSelector(() => ({ status: 429, body: '', headers: { 'Retry-After': header } }));

  const outcome = await createOpen311Client({ ...options, onRateLimited }).submitRequest(
    SUBMISSION,
  );

  expect(outcome).toEqual({ kind: 'not_processed', retryAfterMs });
  expect(onRateLimited).toHaveBeenCalledWith(retryAfterMs);
});
