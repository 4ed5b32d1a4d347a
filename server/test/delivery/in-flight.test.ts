import { randomUUID } from 'node:crypto';
import { describe, expect, it, vi } from 'vitest';
import { recoverDeliveries } from '../../src/modules/reports/delivery/recover-deliveries.js';
import { dumpDatabase } from '../support/database-dump.js';
import { countDeliveryJobs, waitForEmptyQueue } from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createInFlightReport,
  createQueuedReport,
  createSubmission,
  createSubmittedReport,
  expireDeadline,
  getReport,
  postReport,
  queuePostFaults,
  submitReport,
  syncCity,
  waitForReport,
} from '../support/reports.js';
import { createUser } from '../support/users.js';
import { waitUntil } from '../support/wait-until.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

async function finishPosts() {
  fakeCity.releaseHangingCalls();
  await waitForEmptyQueue(server);
}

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

    await finishPosts();

    expect(await getReport(user, report)).toMatchObject({
      cityRequestId: ticket.id,
      cityStatus: 'closed',
    });
  });

  it('is stored after the claim has expired, if it has a token', async () => {
    const report = await createInFlightReport(fixture);
    await expireClaim(report);

    await finishPosts();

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

describe.each([
  ['the report', (owner, report) => owner.api.delete(`/requests/${report.id}`)],
  ['the account', (owner) => owner.api.delete('/account')],
])('deleting %s', (_name, sendDeletion) => {
  it('removes the job of a queued report, so no ticket is filed', async () => {
    const owner = await createUser(server);
    const report = await createQueuedReport({ user: owner, fakeCity });

    await sendDeletion(owner, report).expect(204);
    await fakeCity.setFault(null);

    await waitForEmptyQueue(server);
    expect(fakeCity.getTickets()).toEqual([]);
  });

  it('leaves no delayed job in the queue', async () => {
    const owner = await createUser(server);
    await server.dependencies.cityRateLimiter.pauseCalls(3_600_000);
    const report = await waitForReport(owner, await submitReport(owner), {
      pendingReason: 'city_unavailable',
    });

    await sendDeletion(owner, report).expect(204);

    await expect.poll(() => countDeliveryJobs(server), { timeout: 20_000 }).toBe(0);
  });

  it('during the POST leaves nothing after the answer and the next sync', async () => {
    const owner = await createUser(server);
    const report = await createInFlightReport({ user: owner, fakeCity });

    await sendDeletion(owner, report).expect(204);
    await finishPosts();
    await syncCity(server);

    expect(await dumpDatabase(server.db)).not.toContain(report.photoId);
    expect(server.logLines.join()).not.toContain('Delivery job failed');
  });
});

describe('DELETE /requests/:id', () => {
  it('removes the report and its photo, and leaves the ticket', async () => {
    const report = await createSubmittedReport(user);

    await user.api.delete(`/requests/${report.id}`).expect(204);

    await user.api.get(`/requests/${report.id}`).expect(404);
    await user.api.get(`/photos/${report.photoId}`).expect(404);
    expect(fakeCity.getTickets()).toMatchObject([{ status: 'open' }]);
  });

  it('succeeds when it is repeated', async () => {
    const report = await createSubmittedReport(user);
    await user.api.delete(`/requests/${report.id}`).expect(204);

    const response = await user.api.delete(`/requests/${report.id}`);

    expect(response.status).toBe(204);
  });

  it.each([
    ['a stored report', async () => (await createSubmittedReport(user)).id],
    ['a report that has not arrived yet', randomUUID],
  ])('makes a later POST of %s fail with 410', async (_name, createId) => {
    const id = await createId();
    await user.api.delete(`/requests/${id}`).expect(204);

    const response = await postReport(user, await createSubmission(user, { id }));

    expect(response).toMatchObject({ status: 410, body: { code: 'report_deleted' } });
  });

  it('leaves no report when it is concurrent with the POST', async () => {
    const submission = await createSubmission(user);

    await Promise.all([
      postReport(user, submission),
      user.api.delete(`/requests/${submission.id}`),
    ]);

    expect((await user.api.get('/requests')).body.items).toEqual([]);
  });
});
