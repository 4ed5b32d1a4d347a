import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import {
  createInFlightReport,
  createSubmission,
  expireDeadline,
  getReport,
  getReportTickets,
  postReport,
  queuePostFaults,
  submitReport,
  waitForReport,
} from '../support/reports.js';
import { connectUser, createServerCluster } from '../support/server-cluster.js';
import { createUser } from '../support/users.js';
import { waitUntil } from '../support/wait-until.js';

vi.setConfig({ testTimeout: 90_000 });

async function startFirstInstance(variables = {}) {
  const cluster = await createServerCluster({ OPEN311_SYNC_INTERVAL_MS: '200', ...variables });
  onTestFinished(cluster.stop);
  const instance = await cluster.startInstance();
  return { ...cluster, instance, user: await createUser(instance) };
}

it('adopts the ticket after SIGKILL during a POST that the city accepted', async () => {
  const { fakeCity, instance, user, startInstance } = await startFirstInstance();
  // Failing reads keep the sync from adopting the ticket before the kill.
  await fakeCity.setFault('unavailable_503');
  const report = await createInFlightReport({ user, fakeCity });

  await instance.stop('SIGKILL');
  await fakeCity.setFault(null);
  const reconnectedUser = connectUser(user, await startInstance());

  const { cityToken } = await waitForReport(reconnectedUser, report, { status: 'submitted' });
  expect(fakeCity.getTickets()).toMatchObject([{ token: cityToken }]);
});

it('posts again after SIGKILL during a POST that the city did not accept', async () => {
  const { fakeCity, instance, user, startInstance } = await startFirstInstance({
    OPEN311_RECONCILE_WINDOW_MS: '200',
  });
  queuePostFaults(fakeCity, 'hang');
  const report = await submitReport(user);
  await waitUntil(() => fakeCity.getReceivedRequests().length === 1);

  await instance.stop('SIGKILL');
  await expireDeadline(instance, report);
  const reconnectedUser = connectUser(user, await startInstance());

  const { cityToken } = await waitForReport(reconnectedUser, report, { status: 'submitted' });
  expect(fakeCity.getTickets()).toMatchObject([{ token: cityToken }]);
});

it('stores the token of a POST in flight at SIGTERM, and resolves it after the restart', async () => {
  const { fakeCity, instance, user, startInstance } = await startFirstInstance({
    OPEN311_SYNC_INTERVAL_MS: '86400000',
  });
  await createInFlightReport({ user, fakeCity });

  const exit = instance.stop('SIGTERM');
  await waitUntil(() => instance.logLines.join().includes('Server stopping'));
  fakeCity.releaseHangingCalls();
  await exit;
  const reconnectedUser = connectUser(user, await startInstance());

  const [ticket] = fakeCity.getTickets();
  const response = await reconnectedUser.api.get(`/tokens/${ticket.token}`);
  expect(response.body.cityRequestId).toBe(ticket.id);
});

it('adopts the ticket after a POST that the city accepted times out', async () => {
  const { fakeCity, user } = await startFirstInstance({ OPEN311_TIMEOUT_MS: '2000' });
  await fakeCity.setFault('unavailable_503');
  const report = await createInFlightReport({ user, fakeCity });

  await waitForReport(user, report, { pendingReason: 'unconfirmed' });
  await fakeCity.setFault(null);

  const { cityToken } = await waitForReport(user, report, { status: 'submitted' });
  expect(fakeCity.getTickets()).toMatchObject([{ token: cityToken }]);
});

it('files one ticket for each report that two instances receive at the same time', async () => {
  const { fakeCity, startInstance, stop } = await createServerCluster({
    OPEN311_SYNC_INTERVAL_MS: '200',
  });
  onTestFinished(stop);
  const instances = await Promise.all([startInstance(), startInstance()]);
  const user = await createUser(instances[0]);
  const submissions = await Promise.all(Array.from({ length: 20 }, () => createSubmission(user)));
  queuePostFaults(fakeCity, 'accept_then_drop', 'accept_then_500', 'accept_then_html');

  await Promise.all(
    submissions.flatMap((submission) =>
      instances.map((instance) => postReport(connectUser(user, instance), submission).expect(201)),
    ),
  );

  for (const submission of submissions) {
    const report = await waitForReport(user, submission, { status: 'submitted' });
    expect(getReportTickets(fakeCity, report)).toMatchObject([{ token: report.cityToken }]);
  }
});

it('files one ticket for each report while PostgreSQL keeps dropping the connections', async () => {
  const { db, fakeCity, user } = await startFirstInstance({
    PGAPPNAME: 'instance',
    OPEN311_TIMEOUT_MS: '2000',
    OPEN311_RECONCILE_WINDOW_MS: '5000',
  });
  const submissions = await Promise.all(Array.from({ length: 20 }, () => createSubmission(user)));
  const dropConnections = () =>
    db.execute(sql`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and application_name = 'instance'
    `);

  for (const submission of submissions) {
    await waitUntil(async () => (await postReport(user, submission)).ok);
    await dropConnections();
  }

  for (const submission of submissions) {
    await waitUntil(async () => (await user.api.get(`/requests/${submission.id}`)).body.cityToken);
    const report = await getReport(user, submission);
    expect(getReportTickets(fakeCity, report)).toMatchObject([{ token: report.cityToken }]);
  }
});
