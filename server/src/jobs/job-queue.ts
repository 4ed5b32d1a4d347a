import type pg from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';

/** Starts pg-boss on the server's own connection pool. */
export function startJobQueue(pool: pg.Pool, logger: Logger): Promise<PgBoss> {
  const jobQueue = new PgBoss({
    schedule: false,
    db: { executeSql: (text, values) => pool.query(text, values) },
  });
  jobQueue.on('error', (error) => logger.error({ err: error }, 'Job queue operation failed'));
  return jobQueue.start();
}
