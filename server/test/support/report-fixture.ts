import { afterAll, afterEach } from 'vitest';
import { openCityRequests } from '../../src/db/schema/city.js';
import { rateLimitCounters } from '../../src/db/schema/rate-limits.js';
import { reports } from '../../src/db/schema/reports.js';
import { countDeliveryJobs, deleteWaitingJobs } from './delivery-jobs.js';
import { startTestServer } from './test-server.js';
import { createUser } from './users.js';
import { waitUntil } from './wait-until.js';

/** Starts one server for a file. Each test begins with no reports, tickets, calls or faults. */
export async function startReportFixture(options?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(options);
  const { fakeCity } = server.environment;

  async function resetFixture() {
    await server.db.delete(reports);
    await fakeCity.setFault(null);
    fakeCity.setFaultSelector(() => null);
    // A job that is still running must not reach the city during the next test.
    await waitUntil(async () => {
      fakeCity.releaseHangingCalls();
      await deleteWaitingJobs(server);
      return (await countDeliveryJobs(server)) === 0;
    });
    await server.db.delete(openCityRequests);
    await server.db.delete(rateLimitCounters);
    fakeCity.clearRecords();
  }

  await resetFixture();
  afterEach(resetFixture);
  afterAll(server.stop);
  return { server, fakeCity, user: await createUser(server), resetFixture };
}
