import { pino } from 'pino';
import supertest from 'supertest';
import { connectDatabase } from '../../src/db/database.js';
import { getCityState } from '../../src/modules/city/city-state-repository.js';
import { type ServerProcess, startServerProcess } from './server-process.js';
import { createTestEnvironment } from './test-environment.js';
import type { TestUser } from './users.js';
import { waitUntil } from './wait-until.js';

export type ServerCluster = Awaited<ReturnType<typeof createServerCluster>>;

/** Creates one database and one fake city, for any number of server processes. */
export async function createServerCluster(variables: NodeJS.ProcessEnv) {
  const environment = await createTestEnvironment();
  const db = connectDatabase(environment.variables.DATABASE_URL, pino({ enabled: false }));
  const startups: Promise<ServerProcess>[] = [];

  return {
    db,
    fakeCity: environment.fakeCity,
    async startInstance() {
      const startup = startServerProcess(environment, variables);
      startups.push(startup);
      const instance = await startup;
      await waitUntil(async () => (await getCityState(db)).syncCompletedAt);
      return { ...instance, db };
    },
    async stop() {
      await Promise.allSettled(startups.map(async (startup) => (await startup).stop()));
      await db.$client.end();
      await environment.dispose();
    },
  };
}

/** Returns the same user, with an `api` that calls another instance. */
export function connectUser(user: TestUser, { url }: { url: string }): TestUser {
  return { ...user, api: supertest.agent(url).auth(user.token, { type: 'bearer' }) };
}
