import { and, eq, ne, type SQL, sql } from 'drizzle-orm';
import type { Queryable } from '../../../db/database.js';
import { deliveryAttempts, type ReportRow, reports } from '../../../db/schema/reports.js';
import type { Dependencies } from '../../../dependencies.js';

// Each transition is one conditional UPDATE. `conditions` describe the state that the caller
// expects, so the UPDATE matches no row if the report has changed since the caller read it.
export type Conditions = [SQL, ...SQL[]];

/** A ticket is proof of delivery, so this transition applies in every other state. */
export async function markReportSubmitted(
  db: Queryable,
  reportId: string,
  ticket: { id: string | null; token: string | null },
): Promise<void> {
  await db.transaction(async (transaction) => {
    await transaction
      .update(reports)
      .set({
        deliveryState: 'submitted',
        cityRequestId: ticket.id,
        cityToken: ticket.token,
        submittedAt: new Date(),
        jobId: null,
        dueAt: null,
        errorCode: null,
        errorMessage: null,
      })
      .where(and(eq(reports.id, reportId), ne(reports.deliveryState, 'submitted')));
    await transaction.delete(deliveryAttempts).where(eq(deliveryAttempts.reportId, reportId));
  });
}

export async function markReportFailed(
  db: Queryable,
  conditions: Conditions,
  error: Pick<ReportRow, 'errorCode' | 'errorMessage'>,
): Promise<void> {
  await db
    .update(reports)
    .set({ deliveryState: 'failed', jobId: null, dueAt: null, ...error })
    .where(and(...conditions));
}

/** Starts the reconcile window of the 'posting' reports that meet `conditions`. */
export async function markReportsUnconfirmed(
  { db, config }: Dependencies,
  conditions: Conditions,
): Promise<void> {
  await db
    .update(reports)
    .set({
      deliveryState: 'unconfirmed',
      dueAt: new Date(Date.now() + config.OPEN311_RECONCILE_WINDOW_MS),
      unconfirmedAttemptCount: sql`${reports.unconfirmedAttemptCount} + 1`,
    })
    .where(and(eq(reports.deliveryState, 'posting'), ...conditions));
}

/** Assigns a new job, which starts after `delayMs`. Its deferral count never decreases. */
export async function requeueReport(
  { deliveryQueue }: Dependencies,
  conditions: Conditions,
  { delayMs = 0, deferralCount = 1 } = {},
): Promise<void> {
  await deliveryQueue.runTransaction(async (transaction, enqueueJob) => {
    const job = await enqueueJob(delayMs);
    await transaction
      .update(reports)
      .set({ ...job, deferralCount: sql`greatest(${reports.deferralCount}, ${deferralCount})` })
      .where(and(...conditions));
  });
}
