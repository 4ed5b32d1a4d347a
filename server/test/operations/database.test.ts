import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { runQuery } from '../../dev/database/find-postgres.js';
import journal from '../../drizzle/meta/_journal.json' with { type: 'json' };
import { connectDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrate.js';
import { createLogger } from '../../src/logger.js';
import { createTestEnvironment, type TestEnvironment } from '../support/test-environment.js';
import { startTestServer } from '../support/test-server.js';

let environment: TestEnvironment;
let databaseUrl: string;

beforeEach(async () => {
  environment = await createTestEnvironment();
  databaseUrl = environment.variables.DATABASE_URL;
  onTestFinished(environment.dispose);
});

it('applies each migration once among concurrent callers', async () => {
  await Promise.all(Array.from({ length: 4 }, () => migrateDatabase(databaseUrl)));

  const rows = await runQuery(databaseUrl, 'select * from drizzle.__drizzle_migrations');
  expect(rows).toHaveLength(journal.entries.length);
});

it('starts several instances at once on an empty database', async () => {
  const servers = await Promise.all(
    Array.from({ length: 3 }, () => startTestServer({ environment })),
  );
  servers.forEach((server) => onTestFinished(server.stop));

  const responses = await Promise.all(servers.map((server) => server.api.get('/health')));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});

it('releases a connection that is lost before its transaction begins', async () => {
  const db = connectDatabase(databaseUrl, createLogger({ write: () => {} }));
  db.$client.once('acquire', (client) => client.end());

  await expect(db.transaction(async () => {})).rejects.toThrow('begin');

  expect(db.$client.totalCount).toBe(0);
});
