import { subHours } from 'date-fns/subHours';
import { and, eq, lt } from 'drizzle-orm';
import type { Queryable } from '../../../db/database.js';
import { deliveryAttempts } from '../../../db/schema/reports.js';

// Bounds the listing that a Retry causes to one day of the city's requests.
const ATTEMPT_RETENTION_HOURS = 24;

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
