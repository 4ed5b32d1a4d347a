import { describe, expect, it, vi } from 'vitest';
import { recoverDeliveries } from '../../src/modules/reports/delivery/recover-deliveries.js';
import { finishHangingPosts, waitForEmptyQueue } from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createInFlightReport,
  createSubmittedReport,
  expireDeadline,
  getReport,
  queuePostFaults,
  submitReport,
  syncCity,
  waitForReport,
} from '../support/reports.js';
import { waitUntil } from '../support/wait-until.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

async function expireClaim(report) {
  await expireDeadline(server, report);
  await recoverDeliveries(server.dependencies);
  await waitForReport(user, report, { pendingReason: 'unconfirmed' });
}

it('delivers other reports while one POST hangs', async () => {
  await createInFlightReport(fixture);

  await createSubmittedReport(user);

  expect(fakeCity.getTickets()).toHaveLength(2);
});

describe('a late answer to a POST', () => {
  it('keeps the id and status that the sync has already applied', async () => {
    const report = await createInFlightReport(fixture);
    const ticket = fakeCity.closeTicket(fakeCity.getTickets()[0].token, 'duplicate');
    await syncCity(server);

    await finishHangingPosts(server);

    expect(await getReport(user, report)).toMatchObject({
      cityRequestId: ticket.id,
      cityStatus: 'closed',
    });
  });

  it('is stored after the claim has expired, if it has a token', async () => {
    const report = await createInFlightReport(fixture);
    await expireClaim(report);

    await finishHangingPosts(server);

    expect((await getReport(user, report)).cityToken).toBe(fakeCity.getTickets()[0].token);
  });

  it.each([
    { kind: 'not_processed', retryAfterMs: 0 },
    { kind: 'rejected', message: 'Rejected.' },
  ])('is ignored after a newer attempt, if its outcome is $kind', async (outcome) => {
    let resolvePost;
    vi.spyOn(server.dependencies.open311, 'submitRequest').mockImplementationOnce(
      () => new Promise((resolve) => (resolvePost = resolve)),
    );
    const report = await submitReport(user);
    await waitUntil(() => resolvePost);
    await expireClaim(report);
    await expireDeadline(server, report);
    queuePostFaults(fakeCity, 'accept_then_drop');
    await syncCity(server);
    const unconfirmedReport = await waitForReport(user, report, { pendingReason: 'unconfirmed' });

    resolvePost(outcome);
    await waitForEmptyQueue(server);

    expect(await getReport(user, report)).toEqual(unconfirmedReport);
  });
});
