import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { createOpen311Client } from '../../src/clients/open311/open311-client.js';
import { getExternalDataPath } from '../support/external-data.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { REPORT_FIELDS } from '../support/reports.js';

const SUBMISSION = { ...REPORT_FIELDS, mediaUrl: '', reporter: null };

/** Returns a client whose every call is answered with the recorded file. */
async function replayResponse(fileName: string, status = 200) {
  const text = await readFile(getExternalDataPath('open311', fileName), 'utf8');
  const { url } = await startLoopbackServer((_request, response) =>
    response.status(status).send(text),
  );
  return { client: createOpen311Client({ url, timeoutMs: 20_000 }), recorded: JSON.parse(text) };
}

it.each([
  'sf_2026_requests_sewer.json',
  'sf_2026_requests_tree.json',
  'sf_2015_request_extensions.json',
])('reads every field of every record in %s', async (fileName) => {
  const { client, recorded } = await replayResponse(fileName);

  const records = await client.listRequests({ page: 1 });

  expect(records).toEqual(
    recorded.map((record) => ({
      id: record.service_request_id,
      token: record.token ?? null,
      status: record.status,
      statusNote: record.status_notes ?? null,
      serviceCode: record.service_code,
      serviceName: record.service_name,
      description: record.description ?? '',
      requestedAt: new Date(record.requested_datetime),
      updatedAt: new Date(record.updated_datetime),
      address: record.address,
      lat: record.lat,
      lng: record.long,
    })),
  );
});

it('reads a service list without keywords', async () => {
  const { client, recorded } = await replayResponse('boston_2026_services.json');

  const services = await client.listServices();

  expect(services).toMatchObject(
    recorded.map((service) => ({ code: service.service_code, hasAttributes: service.metadata })),
  );
});

it('reads a service definition', async () => {
  const { client, recorded } = await replayResponse('boston_2026_service_definition.json');

  const attributes = await client.getServiceAttributes(recorded.service_code);

  expect(attributes).toMatchObject(
    recorded.attributes.map((attribute) => ({
      ...attribute,
      description: attribute.description.trim(),
    })),
  );
});

it('accepts the answer to a POST that has only a token', async () => {
  const { client, recorded } = await replayResponse('sf_2018_post_token_only.json', 201);

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind: 'accepted', id: null, token: recorded[0].token });
});

it('reads a token lookup that has only a token as pending', async () => {
  const { client, recorded } = await replayResponse('sf_2018_post_token_only.json');

  const id = await client.resolveToken(recorded[0].token);

  expect(id).toBeNull();
});

it('reads the message of an error response', async () => {
  const { client, recorded } = await replayResponse('boston_2026_error_404_service_code.json', 404);

  const outcome = await client.submitRequest(SUBMISSION);

  expect(outcome).toEqual({ kind: 'rejected', message: recorded[0].description });
});
