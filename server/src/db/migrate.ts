import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

const MIGRATION_DIRECTORY = fileURLToPath(new URL('../../drizzle', import.meta.url));

/** Applies pending migrations. Concurrent callers wait for a lock that ends with the connection. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('fogline_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATION_DIRECTORY });
  } finally {
    await client.end();
  }
}
