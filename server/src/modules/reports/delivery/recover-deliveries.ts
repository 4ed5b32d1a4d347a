import { and, eq, lte } from 'drizzle-orm';
import { reports } from '../../../db/schema/reports.js';
import type { Dependencies } from '../../../dependencies.js';
import { markReportsUnconfirmed, requeueReport } from './transitions.js';

/** Marks expired claims as unconfirmed, and requeues overdue reports that have no waiting job. */
export async function recoverDeliveries(dependencies: Dependencies): Promise<void> {
  const { db, config, deliveryQueue } = dependencies;
  const isClaimExpired = lte(reports.dueAt, new Date());
  await markReportsUnconfirmed(dependencies, [isClaimExpired]);

  const isQueued = eq(reports.deliveryState, 'queued');
  const overdueReports = await db
    .select({ jobId: reports.jobId })
    .from(reports)
    .where(and(isQueued, lte(reports.dueAt, new Date(Date.now() - config.OPEN311_TIMEOUT_MS))));

  for (const { jobId } of overdueReports) {
    if (jobId && !(await deliveryQueue.isJobWaiting(jobId))) {
      await requeueReport(dependencies, [eq(reports.jobId, jobId), isQueued]);
    }
  }
}
