import { subMinutes } from 'date-fns/subMinutes';
import { describe, expect, it } from 'vitest';
import { RETRY_AFTER_SECONDS } from '../../dev/fake-city/outage-middleware.js';
import { getBackoffMs } from '../../src/modules/reports/delivery/deliver-report.js';
import { deleteWaitingJobs } from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createFailedReport,
  createQueuedReport,
  createSubmittedReport,
  expireDeadline,
  getReport,
  queuePostFaults,
  REPORT_FIELDS,
  resubmitReport,
  syncCity,
  updateReportRow,
  waitForReport,
} from '../support/reports.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

describe('a refused POST', () => {
  it.each([
    ['reject_400', 'city_rejected', 'This request type is not available at this location.'],
    ['refuse_key_403', 'city_access_refused', 'Invalid or missing api_key'],
  ] as const)(
    'fails the report after %s and keeps its content',
    async (fault, errorCode, errorMessage) => {
      const report = await createFailedReport(fixture, fault);

      expect(report).toMatchObject({ ...REPORT_FIELDS, errorCode, errorMessage });
    },
  );

  it('delivers the new content after Edit and Retry', async () => {
    const report = await createFailedReport(fixture);

    await resubmitReport(user, report, { description: 'The corrected description.' });

    await waitForReport(user, report, { status: 'submitted', errorCode: null, errorMessage: null });
    expect(fakeCity.getTickets()).toMatchObject([
      { description: expect.stringContaining('corrected') },
    ]);
  });

  it('keeps the correlation id after Retry', async () => {
    const report = await createFailedReport(fixture);

    await resubmitReport(user, report);

    await waitForReport(user, report, { status: 'submitted' });
    const [firstRequest, secondRequest] = fakeCity.getReceivedRequests();
    expect(secondRequest.description).toBe(firstRequest.description);
  });

  it('files one ticket for concurrent Retries', async () => {
    const report = await createFailedReport(fixture);

    await Promise.all([1, 2, 3, 4, 5].map(() => resubmitReport(user, report)));

    await waitForReport(user, report, { status: 'submitted' });
    expect(fakeCity.getTickets()).toHaveLength(1);
  });
});

describe('a POST that was not processed', () => {
  it('is repeated when the city accepts connections again', async () => {
    const report = await createQueuedReport(fixture);

    await fakeCity.setFault(null);

    await waitForReport(user, report, { status: 'submitted' });
    expect(fakeCity.getTickets()).toHaveLength(1);
  });

  it.each([
    [0, 1000],
    [3, 8000],
    [5000, 300_000],
  ])('waits, after %i deferrals, for %i ms', (deferralCount, backoffMs) => {
    expect(getBackoffMs(deferralCount)).toBe(backoffMs);
  });

  it('is repeated no earlier than Retry-After', async () => {
    queuePostFaults(fakeCity, 'rate_limit_429');

    await createSubmittedReport(user);

    const [firstTime, secondTime] = fakeCity
      .getCalls()
      .map(({ receivedAt }) => receivedAt.getTime());
    expect(secondTime - firstTime).toBeGreaterThanOrEqual(RETRY_AFTER_SECONDS * 1000);
    expect(fakeCity.getTickets()).toHaveLength(1);
  });

  it('gets a new job when its job is lost', async () => {
    const report = await createQueuedReport(fixture);
    await deleteWaitingJobs(server);
    await fakeCity.setFault(null);
    await expireDeadline(server, report);

    await syncCity(server);

    await waitForReport(user, report, { status: 'submitted' });
    expect(fakeCity.getTickets()).toHaveLength(1);
  });
});

it('resolves a token after 45 minutes without a second POST', async () => {
  await fakeCity.setFault('slow_token');
  const report = await createSubmittedReport(user);
  const postTime = subMinutes(new Date(), 45);
  await updateReportRow(server, report, {
    createdAt: postTime,
    queuedAt: postTime,
    submittedAt: postTime,
  });
  await syncCity(server);
  const [ticket] = fakeCity.getTickets();
  ticket.requestedAt = postTime;

  await syncCity(server);

  expect((await getReport(user, report)).cityRequestId).toMatch(/^\d{12}$/);
  expect(fakeCity.getReceivedRequests()).toHaveLength(1);
});
