import supertest from 'supertest';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { runQuery } from '../../dev/database/find-postgres.js';
import { SEED_EMAIL } from '../../dev/seed/seed-database.js';
import { uploadPhoto } from '../support/photos.js';
import { startServerProcess } from '../support/server-process.js';
import { requestCode, signIn, verifyCode } from '../support/sign-in.js';
import { createTestEnvironment } from '../support/test-environment.js';
import { createEmailAddress } from '../support/users.js';
import { waitUntil } from '../support/wait-until.js';

async function startProductionServer() {
  const environment = await createTestEnvironment();
  const serverProcess = await startServerProcess(environment);
  return {
    ...serverProcess,
    environment,
    api: supertest.agent(serverProcess.url),
    async dispose() {
      await serverProcess.stop();
      await environment.dispose();
    },
  };
}

describe("the dev server's test login", async () => {
  const server = await startProductionServer();
  afterAll(server.dispose);

  it('has no account', async () => {
    const rows = await runQuery(server.environment.variables.DATABASE_URL, 'select id from users');

    expect(rows).toEqual([]);
  });

  it.each(['000000', '123456'])('cannot sign in with the fixed code %s', async (code) => {
    await requestCode(server, SEED_EMAIL);

    const response = await verifyCode(server, SEED_EMAIL, code);

    expect(response.body.code).toBe('code_incorrect');
  });

  it('gets a different code each time', async () => {
    const firstCode = await requestCode(server, SEED_EMAIL);

    const secondCode = await requestCode(server, SEED_EMAIL);

    expect(secondCode).not.toBe(firstCode);
  });
});

it('finishes a request in progress before it exits on SIGTERM', async () => {
  const server = await startProductionServer();
  onTestFinished(server.dispose);
  const { token, user } = await signIn(server, createEmailAddress());
  const api = server.api.auth(token, { type: 'bearer' });
  const photo = await uploadPhoto({ ...user, api });
  const { fakeVision } = server.environment;
  fakeVision.setFault('delay_3s');

  const [response, exitCode] = await Promise.all([
    api.post('/analyze').send(photo),
    waitUntil(fakeVision.getPendingCallCount).then(() => server.stop('SIGTERM')),
  ]);

  expect(response.status).toBe(200);
  expect(exitCode).toBe(0);
});
