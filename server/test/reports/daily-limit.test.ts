import { expect, it } from 'vitest';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createSubmission,
  createSubmittedReport,
  postReport,
  submitReport,
} from '../support/reports.js';

const { user } = await startReportFixture({ rateLimits: { reportsPerUser: 1 } });

it('refuses a further report with Retry-After', async () => {
  await createSubmittedReport(user);

  const response = await postReport(user, await createSubmission(user));

  expect(response.status).toBe(429);
  expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
});

it('does not count a repeated id', async () => {
  const report = await createSubmittedReport(user);

  const repeatedReport = await submitReport(user, { id: report.id });

  expect(repeatedReport).toEqual(report);
});
