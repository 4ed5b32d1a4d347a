import { and, eq, lte } from 'drizzle-orm';
import { reports } from '../../../db/schema/reports.js';
import type { Dependencies } from '../../../dependencies.js';
import { markReportsUnconfirmed, requeueReport } from './transitions.js';

/** Resumes the reports whose worker died or lost the database, and those whose job is gone. */
export async function recoverDeliveries(dependencies: Dependencies): Promise<void> {
  const { db, config, deliveryQueue } = dependencies;
  await markReportsUnconfirmed(dependencies, [lte(reports.dueAt, new Date())]);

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
