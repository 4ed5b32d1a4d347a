import { afterAll, expect, it, vi } from 'vitest';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

it('names each invalid field', async () => {
  const response = await server.api.post('/auth/verify').send({ email: 'pat', code: '12' });

  expect(response.status).toBe(400);
  expect(response.body.fields).toEqual({
    email: 'Must be one e-mail address',
    code: 'Must have 6 digits',
  });
});

it.each([
  { variant: 'truncated JSON', body: '{"email":', headers: {} },
  { variant: 'a JSON array', body: '[]', headers: {} },
  { variant: 'no body', body: undefined, headers: {} },
  { variant: 'another media type', body: '{}', headers: { 'Content-Type': 'text/plain' } },
  { variant: 'an incorrect encoding', body: '{}', headers: { 'Content-Encoding': 'gzip' } },
])('answers 400 for $variant', async ({ body, headers }) => {
  const response = await server.api.post('/auth/code').type('json').set(headers).send(body);

  expect(response.status).toBe(400);
  expect(response.body.code).toBe('invalid_request');
});

it.each(['/photos/not-a-uuid', '/photos/%E0%A4%A', '/photos/%00'])(
  'answers 400 for the malformed path %s',
  async (path) => {
    const response = await server.api.get(path);

    expect(response.status).toBe(400);
    expect(response.body.code).toBe('invalid_request');
  },
);

it('answers 413 for an oversized JSON body', async () => {
  const response = await server.api.post('/auth/code').send({ email: 'a'.repeat(300_000) });

  expect(response.status).toBe(413);
  expect(response.body.code).toBe('payload_too_large');
});

it('answers 404 with an error body for an unknown route', async () => {
  const response = await server.api.get('/unknown');

  expect(response.status).toBe(404);
  expect(response.body.code).toBe('not_found');
});

it('omits the details of an unexpected error from the response', async () => {
  const user = await createUser(server);
  const photo = await uploadPhoto(user);
  vi.spyOn(server.dependencies.photoStorage, 'readPhoto').mockRejectedValueOnce(new Error('EIO'));

  const response = await user.api.get(`/photos/${photo.id}`);

  expect(response.status).toBe(500);
  expect(response.body).toEqual({ code: 'internal_error', message: 'Internal server error' });
});
