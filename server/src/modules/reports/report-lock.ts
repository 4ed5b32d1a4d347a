import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';

/** Serializes the submissions and deletions of one id, whether or not its row exists yet. */
export async function lockReportId(transaction: Queryable, reportId: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${reportId}, 0))`);
}
