import pg from 'pg';
import { findPostgresUrl, runQuery } from './find-postgres.js';

const DUPLICATE_DATABASE_SQLSTATE = '42P04';

/** Creates the database unless it exists, and returns its URL. */
export async function createDatabase(name: string): Promise<string> {
  const postgresUrl = await findPostgresUrl();
  try {
    await runQuery(
      postgresUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  } catch (error) {
    const exists = error instanceof pg.DatabaseError && error.code === DUPLICATE_DATABASE_SQLSTATE;
    if (!exists) throw error;
  }
  const databaseUrl = new URL(postgresUrl);
  databaseUrl.pathname = name;
  return databaseUrl.href;
}

export async function dropDatabase(name: string): Promise<void> {
  const postgresUrl = await findPostgresUrl();
  // WITH (FORCE) fails for a role that is not a superuser while autovacuum runs in the database.
  await runQuery(
    postgresUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(name)} and usename = current_user`,
  );
  await runQuery(postgresUrl, `drop database if exists ${pg.escapeIdentifier(name)}`);
}
