import { beforeEach, expect, it, vi } from 'vitest';
import { submitReport, updateReportRow, waitForReport } from '../support/reports.js';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
  return server.stop;
});

it('reports an empty queue and a completed sync', async () => {
  const response = await server.api.get('/health');

  expect(response.body).toEqual({
    database: 'ok',
    oldestQueuedReportAgeSeconds: null,
    lastSyncAgeSeconds: expect.any(Number),
    isCityAccessRefused: false,
  });
});

it('reports the age of the oldest queued report', async () => {
  await server.environment.fakeCity.setFault('refuse_connections');
  const report = await submitReport(await createUser(server));
  await updateReportRow(server, report, { queuedAt: new Date(Date.now() - 3_600_000) });

  const response = await server.api.get('/health');

  expect(response.body.oldestQueuedReportAgeSeconds).toBeCloseTo(3600, -2);
});

it('reports that the city refuses the API key', async () => {
  const user = await createUser(server);
  await server.environment.fakeCity.setFault('refuse_key_403');
  await waitForReport(user, await submitReport(user), { status: 'failed' });

  await expect
    .poll(async () => (await server.api.get('/health')).body)
    .toMatchObject({ isCityAccessRefused: true });
});

it('answers 503 while the database fails', async () => {
  const querySpy = vi.spyOn(server.db.$client, 'query').mockRejectedValue(new Error('ECONNRESET'));

  const response = await server.api.get('/health');

  querySpy.mockRestore();
  expect(response.status).toBe(503);
});
