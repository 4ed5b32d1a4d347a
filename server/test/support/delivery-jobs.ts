import { sql } from 'drizzle-orm';
import type { TestServer } from './test-server.js';
import { waitUntil } from './wait-until.js';

export function countDeliveryJobs({ db }: TestServer, condition = sql`true`) {
  return db.$count(sql`pgboss.job`, condition);
}

/** Waits until every delivery job has run and stored its outcome. */
export async function waitForEmptyQueue(server: TestServer) {
  await waitUntil(async () => (await countDeliveryJobs(server)) === 0);
}

/** Answers the POSTs that the fake city is holding, and waits until their outcomes are stored. */
export async function finishHangingPosts(server: TestServer) {
  server.environment.fakeCity.releaseHangingCalls();
  await waitForEmptyQueue(server);
}

/** Waits until every delivery job that is due has run. */
export async function waitForIdleWorkers(server: TestServer) {
  await waitUntil(async () => (await countDeliveryJobs(server, sql`start_after <= now()`)) === 0);
}

/** Starts the jobs that are waiting for a backoff or for the rate limit. */
export async function startDelayedJobs({ dependencies }: TestServer) {
  await dependencies.deliveryQueue.runTransaction(async (transaction) => {
    await transaction.execute(sql`update pgboss.job set start_after = now()`);
  });
}

export async function deleteWaitingJobs({ db }: TestServer) {
  await db.execute(sql`delete from pgboss.job where state <> 'active'`);
}
