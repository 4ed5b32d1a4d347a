import { cp, readFile } from 'node:fs/promises';
import supertest from 'supertest';
import { afterAll, expect, it } from 'vitest';
import { runQuery } from '../../dev/database/find-postgres.js';
import { expireDeadline, getReport, syncCity, waitForReport } from '../support/reports.js';
import { createTestEnvironment } from '../support/test-environment.js';
import { startTestServer } from '../support/test-server.js';
import expected from './1.0.0/expected.json' with { type: 'json' };

async function restoreEnvironment() {
  const environment = await createTestEnvironment();
  const { DATABASE_URL, PHOTO_DIRECTORY } = environment.variables;
  await cp(new URL('1.0.0/photos', import.meta.url), PHOTO_DIRECTORY, { recursive: true });
  await runQuery(
    DATABASE_URL,
    await readFile(new URL('1.0.0/database.sql', import.meta.url), 'utf8'),
  );
  // Makes the session and the job current, whatever today's date is.
  await runQuery(
    DATABASE_URL,
    `update sessions set last_used_at = now();
     update pgboss.job set start_after = now(), keep_until = now() + interval '1 day'`,
  );
  return environment;
}

const environment = await restoreEnvironment();
afterAll(environment.dispose);
const server = await startTestServer({ environment });
afterAll(server.stop);

const user = { api: supertest.agent(server.url).auth(expected.token, { type: 'bearer' }) };
const [queuedReport, unconfirmedReport, failedReport, closedReport] = expected.reports;

it('returns the stored account for the stored session', async () => {
  const response = await user.api.get('/account');

  expect(response.body).toMatchObject(expected.account);
});

it.each([closedReport, failedReport])('returns the $status report unchanged', async (report) => {
  expect(await getReport(user, report)).toMatchObject(report);
});

it.each(['', '/thumbnail'])('serves the stored file of /photos/:id%s', async (suffix) => {
  const response = await server.api.get(`/photos/${closedReport.photoId}${suffix}`);

  expect(response.type).toBe('image/jpeg');
});

it('delivers the queued report', async () => {
  const report = await waitForReport(user, queuedReport, { status: 'submitted' });

  expect(environment.fakeCity.getTickets().map(({ token }) => token)).toContain(report.cityToken);
});

it('delivers the unconfirmed report after its reconcile window', async () => {
  await expireDeadline(server, unconfirmedReport);

  await syncCity(server);

  const report = await waitForReport(user, unconfirmedReport, { status: 'submitted' });
  expect(environment.fakeCity.getTickets().map(({ token }) => token)).toContain(report.cityToken);
});
