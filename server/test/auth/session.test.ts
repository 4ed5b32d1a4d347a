import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { sessions } from '../../src/db/schema/auth.js';
import { routes } from '../../src/routes.js';
import { dumpDatabase } from '../support/database-dump.js';
import { signIn } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { createEmailAddress, createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

async function addIdleDays(dayCount: number) {
  await server.db
    .update(sessions)
    .set({ lastUsedAt: sql`last_used_at - make_interval(days => ${dayCount})` });
}

it('serves only the intended routes without a bearer token', () => {
  const publicRoutes = routes.filter(({ access }) => access !== 'user');

  expect(publicRoutes.map(({ method, path }) => `${method} ${path}`).sort()).toEqual([
    'get /contacts',
    'get /geocode',
    'get /geocode/search',
    'get /health',
    'get /photos/:id',
    'get /photos/:id/thumbnail',
    'get /services',
    'post /auth/code',
    'post /auth/verify',
  ]);
});

it.each(routes.filter(({ access }) => access === 'user'))(
  'rejects $method $path without a bearer token',
  async ({ method, path }) => {
    const response = await server.api[method](path.replace(/:\w+/, randomUUID()));

    expect(response.status).toBe(401);
    expect(response.body.code).toBe('unauthorized');
  },
);

it('does not store the bearer token', async () => {
  const { token } = await signIn(server, createEmailAddress());

  const dump = await dumpDatabase(server.db);

  expect(dump).not.toContain(token);
});

it('revokes the token at sign-out', async () => {
  const user = await createUser(server);

  await user.api.post('/auth/sign-out').expect(204);

  expect((await user.api.get('/account')).status).toBe(401);
});

it("keeps the user's other sessions at sign-out", async () => {
  const user = await createUser(server);
  const { token } = await signIn(server, user.email);

  await server.api.post('/auth/sign-out').auth(token, { type: 'bearer' }).expect(204);

  expect((await user.api.get('/account')).status).toBe(200);
});

it.each([
  { dayCount: 89, expectedStatus: 200 },
  { dayCount: 91, expectedStatus: 401 },
])('answers $expectedStatus after $dayCount idle days', async ({ dayCount, expectedStatus }) => {
  const user = await createUser(server);
  await addIdleDays(dayCount);

  const response = await user.api.get('/account');

  expect(response.status).toBe(expectedStatus);
});

it('restarts the idle period when the token is used', async () => {
  const user = await createUser(server);
  await addIdleDays(60);
  await user.api.get('/account');
  await addIdleDays(60);

  const response = await user.api.get('/account');

  expect(response.status).toBe(200);
});
