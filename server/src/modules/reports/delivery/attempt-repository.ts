import { subHours } from 'date-fns/subHours';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database.js';
import { deliveryAttempts, reports } from '../../../db/schema/reports.js';

// Bounds the listing that a Retry causes to one day of the city's requests.
const ATTEMPT_RETENTION_HOURS = 24;

interface UnconfirmedReport {
  id: string;
  dueAt: Date | null;
  /** The unconfirmed attempts since the latest Submit or Retry. */
  attemptCount: number;
  firstAttemptAt: Date;
  matchKeys: string[];
}

export async function listUnconfirmedReports(db: Queryable): Promise<UnconfirmedReport[]> {
  const { startedAt, matchKey } = deliveryAttempts;
  // A report has no attempt if its worker crashed while it stored a definite outcome.
  return db
    .select({
      id: reports.id,
      dueAt: reports.dueAt,
      attemptCount: reports.unconfirmedAttemptCount,
      firstAttemptAt: sql`coalesce(min(${startedAt}), ${reports.queuedAt})`.mapWith(startedAt),
      matchKeys: sql<string[]>`array_remove(array_agg(${matchKey}), null)`,
    })
    .from(reports)
    .leftJoin(deliveryAttempts, eq(deliveryAttempts.reportId, reports.id))
    .where(eq(reports.deliveryState, 'unconfirmed'))
    .groupBy(reports.id);
}

export async function hasAttempts(db: Queryable, reportId: string): Promise<boolean> {
  return (await db.$count(deliveryAttempts, eq(deliveryAttempts.reportId, reportId))) > 0;
}

/** Deletes an attempt that certainly created no ticket. */
export async function deleteAttempt(db: Queryable, jobId: string): Promise<void> {
  await db.delete(deliveryAttempts).where(eq(deliveryAttempts.jobId, jobId));
}

export async function deleteExpiredAttempts(db: Queryable, reportId: string): Promise<void> {
  const isExpired = lt(deliveryAttempts.startedAt, subHours(new Date(), ATTEMPT_RETENTION_HOURS));
  await db.delete(deliveryAttempts).where(and(eq(deliveryAttempts.reportId, reportId), isExpired));
}
