import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { signInCodes } from '../../src/db/schema/auth.js';
import { dumpDatabase } from '../support/database-dump.js';
import {
  getIncorrectCode,
  postCodeRequest,
  requestCode,
  signIn,
  verifyCode,
} from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { createEmailAddress, createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

async function startSignIn() {
  const email = createEmailAddress();
  return { email, code: await requestCode(server, email) };
}

function verifyConcurrently(email: string, code: string, requestCount: number) {
  return Promise.all(Array.from({ length: requestCount }, () => verifyCode(server, email, code)));
}

it('creates an anonymous-by-default account at the first sign-in', async () => {
  const { email, code } = await startSignIn();

  const response = await verifyCode(server, email, code);

  expect(response.body.user).toMatchObject({
    email,
    displayName: null,
    phone: null,
    anonymousDefault: true,
  });
});

it('returns a bearer token for the existing account of the address', async () => {
  const user = await createUser(server);

  const { token } = await signIn(server, user.email);

  const response = await server.api.get('/account').auth(token, { type: 'bearer' });
  expect(response.body.id).toBe(user.id);
});

it('answers a code request alike for a known and an unknown address', async () => {
  const user = await createUser(server);

  const knownResponse = await postCodeRequest(server, user.email);
  const unknownResponse = await postCodeRequest(server, createEmailAddress());

  expect([knownResponse.status, unknownResponse.status]).toEqual([204, 204]);
});

it('rejects an incorrect code with 401', async () => {
  const { email, code } = await startSignIn();

  const response = await verifyCode(server, email, getIncorrectCode(code));

  expect(response.status).toBe(401);
  expect(response.body.code).toBe('code_incorrect');
});

it('rejects a code that was sent to another address', async () => {
  const { code } = await startSignIn();

  const response = await verifyCode(server, createEmailAddress(), code);

  expect(response.status).toBe(401);
});

it('rejects a used code as expired', async () => {
  const { email, code } = await startSignIn();
  await verifyCode(server, email, code);

  const response = await verifyCode(server, email, code);

  expect(response.body.code).toBe('code_expired');
});

it('accepts a code once among concurrent requests', async () => {
  const { email, code } = await startSignIn();

  const responses = await verifyConcurrently(email, code, 5);

  expect(responses.filter((response) => response.ok)).toHaveLength(1);
});

it.each([
  { age: '9 minutes', expectedStatus: 200 },
  { age: '10 minutes', expectedStatus: 401 },
])('answers $expectedStatus for a code that is $age old', async ({ age, expectedStatus }) => {
  const { email, code } = await startSignIn();
  await server.db.update(signInCodes).set({ expiresAt: sql`expires_at - ${age}::interval` });

  const response = await verifyCode(server, email, code);

  expect(response.status).toBe(expectedStatus);
});

it.each([
  { guessCount: 4, expectedStatus: 200 },
  { guessCount: 5, expectedStatus: 401 },
])(
  'answers $expectedStatus for the code after $guessCount guesses',
  async ({ guessCount, expectedStatus }) => {
    const { email, code } = await startSignIn();
    await verifyConcurrently(email, getIncorrectCode(code), guessCount);

    const response = await verifyCode(server, email, code);

    expect(response.status).toBe(expectedStatus);
  },
);

it('compares only 5 of 40 concurrent guesses with the code', async () => {
  const { email, code } = await startSignIn();

  const responses = await verifyConcurrently(email, getIncorrectCode(code), 40);

  expect(responses.filter(({ body }) => body.code === 'code_incorrect')).toHaveLength(5);
});

it('accepts a new code after the attempts of the previous one are used up', async () => {
  const { email, code } = await startSignIn();
  await verifyConcurrently(email, getIncorrectCode(code), 5);

  const response = await verifyCode(server, email, await requestCode(server, email));

  expect(response.status).toBe(200);
});

it('stores neither the code nor the e-mail or IP address of a code request', async () => {
  const { email, code } = await startSignIn();

  const dump = await dumpDatabase(server.db);

  expect(dump).not.toMatch(new RegExp(`[(,"]${code}[),"]`));
  expect(dump).not.toContain(email);
  expect(dump).not.toContain('127.0.0.1');
});
