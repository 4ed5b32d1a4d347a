import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { users, type User } from '../../src/db/schema/users.js';
import { createSession } from '../../src/modules/auth/session-service.js';
import type { TestServer } from './test-server.js';

export type TestUser = Awaited<ReturnType<typeof createUser>>;

export function createEmailAddress() {
  return `${randomUUID()}@example.org`;
}

/** Creates a signed-in user, whose `api` sends requests with the bearer token. */
export async function createUser(
  server: Pick<TestServer, 'db' | 'url'>,
  fields: Partial<User> = {},
) {
  const [user] = await server.db
    .insert(users)
    .values({ email: createEmailAddress(), ...fields })
    .returning();
  const token = await createSession(server.db, user!.id);
  return { ...user!, token, api: supertest.agent(server.url).auth(token, { type: 'bearer' }) };
}
