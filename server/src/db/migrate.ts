import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Runs schema changes on one instance at a time. The lock ends with its connection. */
export async function runWithSchemaLock<Result>(
  databaseUrl: string,
  changeSchema: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('fogline_schema'))");
    return await changeSchema(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(databaseUrl: string): Promise<void> {
  return runWithSchemaLock(databaseUrl, (client) =>
    migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY }),
  );
}
