import { afterEach, expect, it, vi } from 'vitest';
import { findPostgresUrl } from '../../dev/database/find-postgres.js';
import { createTemporaryDirectory } from '../support/temporary-directory.js';

afterEach(() => {
  vi.unstubAllEnvs();
});

it('uses a set DATABASE_URL as it is', async () => {
  const databaseUrl = new URL(await findPostgresUrl());
  databaseUrl.searchParams.set('application_name', 'fogline');
  vi.stubEnv('DATABASE_URL', databaseUrl.href);

  expect(await findPostgresUrl()).toBe(databaseUrl.href);
});

it('names the cause and the fix when PostgreSQL is unreachable', async () => {
  const socketDirectory = await createTemporaryDirectory();
  vi.stubEnv('DATABASE_URL', `postgres://pat@localhost/postgres?host=${socketDirectory}`);

  await expect(findPostgresUrl()).rejects.toThrow(/ENOENT.*\nFix: .*DATABASE_URL/);
});
