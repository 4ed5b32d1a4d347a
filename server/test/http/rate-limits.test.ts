import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { RAISED_RATE_LIMITS } from '../../dev/raised-rate-limits.js';
import type { RateLimits } from '../../src/http/rate-limiter.js';
import { createImage, postPhoto, uploadPhoto } from '../support/photos.js';
import { postCodeRequest } from '../support/sign-in.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const jpeg = await createImage().jpeg().toBuffer();

async function startLimitedServer(rateLimits: RateLimits, options = {}) {
  const server = await startTestServer({
    rateLimits: { ...RAISED_RATE_LIMITS, ...rateLimits },
    ...options,
  });
  onTestFinished(server.stop);
  return server;
}

describe('default limits', async () => {
  const server = await startTestServer({ rateLimits: {} });
  afterAll(server.stop);

  it.each([
    ['codesPerEmail', 5, 3600],
    ['codesPerIp', 60, 3600],
    ['publicReadsPerIp', 600, 60],
    ['reportsPerUser', 100, 86_400],
    ['uploadsPerUser', 300, 86_400],
    ['analysesPerUser', 300, 86_400],
  ] as const)('%s allows %i concurrent requests in %i s', async (name, limit, windowSeconds) => {
    const { rateLimiter } = server.dependencies;

    const results = await Promise.allSettled(
      Array.from({ length: limit + 1 }, () => rateLimiter.consume(name, 'key')),
    );

    const rejections = results.filter((result) => result.status === 'rejected');
    expect(rejections).toHaveLength(1);
    expect(rejections[0].reason.options.headers['Retry-After'] / windowSeconds).toBeCloseTo(1, 1);
  });
});

it('answers 429 with Retry-After for a further code to any spelling of an address', async () => {
  const server = await startLimitedServer({ codesPerEmail: 1 });
  await postCodeRequest(server, 'pat@example.org');

  const response = await postCodeRequest(server, 'PAT@example.org ');

  expect(response.status).toBe(429);
  expect(response.body.code).toBe('rate_limited');
  expect(response.headers['retry-after']).toMatch(/^[1-9]\d*$/);
});

it('sends no e-mail past the limit of an IP address', async () => {
  const server = await startLimitedServer({ codesPerIp: 1 });
  await postCodeRequest(server, 'pat@example.org');

  await postCodeRequest(server, 'sam@example.org').expect(429);

  expect(server.environment.inbox.getMessages()).toHaveLength(1);
});

it('shares the counters between server instances', async () => {
  const server = await startLimitedServer({ codesPerEmail: 1 });
  const otherServer = await startLimitedServer(
    { codesPerEmail: 1 },
    { environment: server.environment },
  );
  await postCodeRequest(server, 'pat@example.org');

  const response = await postCodeRequest(otherServer, 'pat@example.org');

  expect(response.status).toBe(429);
});

it('counts uploads per user', async () => {
  const server = await startLimitedServer({ uploadsPerUser: 1 });
  const users = [await createUser(server), await createUser(server)];
  await uploadPhoto(users[0]);

  const responses = await Promise.all(users.map((user) => postPhoto(user, jpeg)));

  expect(responses.map(({ status }) => status)).toEqual([429, 201]);
});

it.each([
  { TRUST_PROXY: '0', addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 429 },
  { TRUST_PROXY: '1', addresses: ['192.0.2.1', '192.0.2.2'], expectedStatus: 200 },
  { TRUST_PROXY: '1', addresses: ['::ffff:192.0.2.1', '::ffff:192.0.2.2'], expectedStatus: 200 },
  { TRUST_PROXY: '1', addresses: ['2001:db8::1', '2001:db8::2'], expectedStatus: 429 },
])(
  'answers $expectedStatus to reads forwarded for $addresses with TRUST_PROXY $TRUST_PROXY',
  async ({ TRUST_PROXY, addresses, expectedStatus }) => {
    const server = await startLimitedServer(
      { publicReadsPerIp: 1 },
      { variables: { TRUST_PROXY } },
    );
    await server.api.get('/contacts').set('X-Forwarded-For', addresses[0]);

    const response = await server.api.get('/services').set('X-Forwarded-For', addresses[1]);

    expect(response.status).toBe(expectedStatus);
  },
);
