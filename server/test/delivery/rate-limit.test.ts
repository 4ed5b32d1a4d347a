import { subMinutes } from 'date-fns/subMinutes';
import { expect, it } from 'vitest';
import { rateLimitCounters } from '../../src/db/schema/rate-limits.js';
import { reports } from '../../src/db/schema/reports.js';
import { createCityRateLimiter } from '../../src/modules/city/city-rate-limiter.js';
import { startDelayedJobs, waitForIdleWorkers } from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createSubmittedReport,
  submitReport,
  syncCity,
  updateReportRow,
  waitForReport,
} from '../support/reports.js';

const CALLS_PER_MINUTE = 20;

const { server, fakeCity, user } = await startReportFixture({
  variables: { OPEN311_RATE_LIMIT_PER_MINUTE: String(CALLS_PER_MINUTE) },
});

/** Returns the granted count. Each request has its own limiter, as separate instances would. */
async function requestPermits(permitCount: number, share?) {
  const permits = await Promise.all(
    Array.from({ length: permitCount }, () =>
      createCityRateLimiter(server.db, CALLS_PER_MINUTE).requestPermit(share),
    ),
  );
  return permits.filter(({ isGranted }) => isGranted).length;
}

it.each([
  [20, undefined],
  [12, 'sync'],
  [6, 'directRead'],
])('grants %i concurrent permits of share %s', async (expectedCount, share) => {
  const grantedCount = await requestPermits(30, share);

  expect(grantedCount).toBe(expectedCount);
});

it('leaves 70% of the limit after any number of direct reads', async () => {
  await requestPermits(30, 'directRead');

  const grantedCount = await requestPermits(30);

  expect(grantedCount).toBe(14);
});

it('sends no POST past the limit', async () => {
  await requestPermits(CALLS_PER_MINUTE);

  await waitForReport(user, await submitReport(user), { pendingReason: 'city_unavailable' });

  expect(fakeCity.getCalls()).toEqual([]);
});

it('delivers a deferred report in the next minute', async () => {
  await requestPermits(CALLS_PER_MINUTE);
  const report = await waitForReport(user, await submitReport(user), {
    pendingReason: 'city_unavailable',
  });

  await server.db.delete(rateLimitCounters);
  await startDelayedJobs(server);

  await waitForReport(user, report, { status: 'submitted' });
  expect(fakeCity.getTickets()).toHaveLength(1);
});

it('does not increase the backoff of a report that waits for the limit', async () => {
  await requestPermits(CALLS_PER_MINUTE);
  await waitForReport(user, await submitReport(user), { pendingReason: 'city_unavailable' });

  await startDelayedJobs(server);
  await waitForIdleWorkers(server);

  expect(await server.db.select().from(reports)).toMatchObject([{ deferralCount: 1 }]);
});

it('uses the last direct read for the least recently refreshed report', async () => {
  const olderReport = await createSubmittedReport(user);
  const newerReport = await createSubmittedReport(user);
  await syncCity(server);
  await updateReportRow(server, newerReport, { lastRefreshedAt: subMinutes(new Date(), 10) });
  for (const { token } of fakeCity.getTickets()) fakeCity.closeTicket(token, 'resolved');
  await requestPermits(5, 'directRead');

  const response = await user.api.post('/requests/refresh');

  expect(response.body.items).toMatchObject([
    { id: newerReport.id, cityStatus: 'open' },
    { id: olderReport.id, cityStatus: 'closed' },
  ]);
});

it('denies every permit after a read gets 429 with Retry-After', async () => {
  const report = await createSubmittedReport(user);
  fakeCity.setFaultSelector(() => ({ status: 429, body: '', headers: { 'Retry-After': '600' } }));

  await user.api.get(`/tokens/${report.cityToken}`).expect(200);

  expect(await requestPermits(1)).toBe(0);
});
