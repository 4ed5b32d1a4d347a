import { inArray } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { reports } from '../../src/db/schema/reports.js';
import {
  deleteWaitingJobs,
  startDelayedJobs,
  waitForIdleWorkers,
} from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createSubmission,
  getReport,
  postReport,
  queuePostFaults,
  REPORT_FIELDS,
  syncCity,
} from '../support/reports.js';
import { waitUntil } from '../support/wait-until.js';

const { server, fakeCity, user, resetFixture } = await startReportFixture();

const POST_FAULTS = [
  'accept_then_drop',
  'accept_then_500',
  'accept_then_html',
  'unavailable_503',
  'html_200',
  'reject_400',
  'refuse_key_403',
  { status: 429, body: '', headers: { 'Retry-After': '0' } },
] as const;

const ACTIONS = {
  postReport: (submission) =>
    Promise.all([postReport(user, submission), postReport(user, submission)]),
  refuseConnections: () => fakeCity.setFault('refuse_connections'),
  deleteJobs: () => deleteWaitingJobs(server),
  async advanceTime() {
    await server.db
      .update(reports)
      .set({ dueAt: new Date(0) })
      .where(inArray(reports.deliveryState, ['queued', 'unconfirmed']));
    await startDelayedJobs(server);
  },
  async runSync() {
    await fakeCity.setFault(null);
    await syncCity(server);
  },
};

async function runActions(names: string[], submission) {
  for (const name of names) {
    await ACTIONS[name](submission);
    await waitForIdleWorkers(server);
  }
}

function runUntilFinal(submission) {
  return waitUntil(async () => {
    await runActions(['advanceTime', 'runSync'], submission);
    const report = await getReport(user, submission);
    return report.status !== 'submitting' && report;
  });
}

it(
  'ends any sequence of faults with one ticket, or with none and an intact failed report',
  { timeout: 120_000 },
  async () => {
    const property = fc.asyncProperty(
      fc.array(fc.constantFrom(...POST_FAULTS), { minLength: 1, maxLength: 5 }),
      fc.array(fc.constantFrom(...Object.keys(ACTIONS)), { maxLength: 10 }),
      fc.constantFrom(REPORT_FIELDS.description, 'x'.repeat(4000)),
      async (faults, actions, description) => {
        const submission = await createSubmission(user, { description });
        queuePostFaults(fakeCity, ...faults);

        await runActions([...actions, 'postReport'], submission);
        const report = await runUntilFinal(submission);

        const tokens = fakeCity.getTickets().map(({ token }) => token);
        expect(tokens).toEqual(report.status === 'submitted' ? [report.cityToken] : []);
        expect(report).toMatchObject(submission);
      },
    );

    await fc.assert(property.afterEach(resetFixture), { seed: 311, numRuns: 30 });
  },
);
