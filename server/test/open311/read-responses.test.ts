import { afterAll, describe, expect, it } from 'vitest';
import { startFakeCity } from '../../dev/fake-city/fake-city.js';
import { createOpen311Client } from '../../src/clients/open311/open311-client.js';

const fakeCity = await startFakeCity();
const client = createOpen311Client({ url: fakeCity.url, timeoutMs: 20_000 });
afterAll(fakeCity.close);

function stubResponse(body: unknown, status = 200) {
  fakeCity.setFaultSelector(() => ({ status, body }));
}

describe('listServices', () => {
  it('reads a service that has only a numeric code and a name', async () => {
    stubResponse([{ service_code: 1, service_name: 'Graffiti' }]);

    const services = await client.listServices();

    expect(services).toMatchObject([{ code: '1', name: 'Graffiti', group: '', keywords: [] }]);
  });

  it('omits a malformed service', async () => {
    stubResponse([null, { service_name: 'No code' }, { service_code: 'a', service_name: 'A' }]);

    const services = await client.listServices();

    expect(services).toMatchObject([{ code: 'a' }]);
  });
});

describe('getServiceAttributes', () => {
  it('sorts the attributes by order', async () => {
    stubResponse({
      attributes: [
        { code: 'b', order: '10' },
        { code: 'a', order: 2 },
      ],
    });

    const attributes = await client.getServiceAttributes('code');

    expect(attributes).toMatchObject([{ code: 'a' }, { code: 'b' }]);
  });

  it('reads booleans that are written as text', async () => {
    stubResponse({ attributes: [{ code: 'a', required: 'true', variable: 'false' }] });

    const attributes = await client.getServiceAttributes('code');

    expect(attributes).toMatchObject([{ required: true, variable: false }]);
  });
});

describe('listRequests', () => {
  it.each([
    [{ service_request_id: 638344 }, { id: '638344' }],
    [{ status: 'Open' }, { status: 'open' }],
    [{ status: 'in progress' }, { status: 'unknown' }],
    [
      { lat: 0, long: '0.0' },
      { lat: null, lng: null },
    ],
    [
      { lat: '37.7', long: '-122.4' },
      { lat: 37.7, lng: -122.4 },
    ],
    [{ status_notes: 'Do\0ne \ud83d' }, { statusNote: 'Done' }],
    [{ description: 'Being processed' }, { id: null, token: null }],
    [
      { token: 't', updated_datetime: 'yesterday' },
      { token: 't', updatedAt: null },
    ],
    [{ updated_datetime: '0000-01-01T00:00:00Z' }, { updatedAt: null }],
    [
      { updated_datetime: '2012-05-22 23:57:23.97' },
      { updatedAt: new Date('2012-05-23T06:57:23.970Z') },
    ],
    [
      { requested_datetime: '2015-07-27T16:24:28-04:00' },
      { updatedAt: new Date('2015-07-27T20:24:28Z') },
    ],
  ])('reads the record %j', async (record, expected) => {
    stubResponse([record]);

    const records = await client.listRequests({ page: 1 });

    expect(records).toMatchObject([expected]);
  });

  it('keeps the length of a page that has a malformed record', async () => {
    stubResponse([null, 'text', { token: 't' }]);

    const records = await client.listRequests({ page: 1 });

    expect(records).toMatchObject([{ token: null }, { token: null }, { token: 't' }]);
  });

  it.each([
    [200, '<html>Checking your browser</html>', 'unreadable_body'],
    [200, [{ code: 500, description: 'Error.' }], 'unreadable_body'],
    [200, {}, 'unreadable_body'],
    [404, [], 'unexpected_status'],
    [500, [], 'unexpected_status'],
  ])('rejects status %i with body %j', async (status, body, code) => {
    stubResponse(body, status);

    const listing = client.listRequests({ page: 1 });

    await expect(listing).rejects.toMatchObject({ code });
  });
});

describe('getRequest', () => {
  it('reads a bare object', async () => {
    stubResponse({ service_request_id: '7', status: 'closed' });

    const record = await client.getRequest('7');

    expect(record).toMatchObject({ id: '7', status: 'closed' });
  });

  it('returns null for the record of another id', async () => {
    stubResponse([{ service_request_id: '8', status: 'closed' }]);

    const record = await client.getRequest('7');

    expect(record).toBeNull();
  });
});

describe('resolveToken', () => {
  it.each([
    [200, [{ token: 't' }]],
    [200, [{ token: 't', service_request_id: '' }]],
    [200, []],
    [404, [{ code: 404, description: 'Not found.' }]],
  ])('reads status %i with body %j as pending', async (status, body) => {
    stubResponse(body, status);

    const id = await client.resolveToken('t');

    expect(id).toBeNull();
  });
});
