import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { dumpDatabase } from '../support/database-dump.js';
import {
  countDeliveryJobs,
  finishHangingPosts,
  waitForEmptyQueue,
} from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createInFlightReport,
  createQueuedReport,
  createSubmission,
  createSubmittedReport,
  postReport,
  submitReport,
  syncCity,
  waitForReport,
} from '../support/reports.js';
import { createUser } from '../support/users.js';

const { server, fakeCity, user } = await startReportFixture();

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
    await finishHangingPosts(server);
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
