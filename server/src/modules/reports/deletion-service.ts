import { and, eq, inArray, ne, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { reports, reportTombstones } from '../../db/schema/reports.js';
import type { Dependencies } from '../../dependencies.js';
import { deletePhotoIfUnreferenced } from '../photos/photo-deletion.js';
import { lockReportId } from './report-lock.js';

type DeletionDependencies = Pick<Dependencies, 'deliveryQueue'> & { db: Queryable };

/** Deletes the report with its job and photo. The city's ticket, if there is one, remains. */
export async function deleteReport(
  dependencies: Dependencies,
  userId: string,
  reportId: string,
): Promise<void> {
  const photoIds = await dependencies.db.transaction(async (transaction) => {
    await lockReportId(transaction, reportId);
    const hasId = eq(reports.id, reportId);
    if ((await transaction.$count(reports, and(hasId, ne(reports.userId, userId)))) > 0) return [];

    // An unknown id gets a tombstone too, because its POST may still arrive.
    await transaction.insert(reportTombstones).values({ id: reportId }).onConflictDoNothing();
    return deleteReportRows({ ...dependencies, db: transaction }, hasId);
  });
  for (const photoId of photoIds) await deletePhotoIfUnreferenced(dependencies, photoId);
}

/** Deletes a user's reports and their jobs, but not their photos. */
export async function deleteUserReports(
  dependencies: DeletionDependencies,
  userId: string,
): Promise<void> {
  await deleteReportRows(dependencies, eq(reports.userId, userId));
}

/** Returns the photo ids of the deleted reports. */
async function deleteReportRows(
  { db, deliveryQueue }: DeletionDependencies,
  condition: SQL,
): Promise<string[]> {
  // Locks the rows in the same order as the sync, which prevents a deadlock with it.
  const lockedIds = db
    .select({ id: reports.id })
    .from(reports)
    .where(condition)
    .orderBy(reports.id)
    .for('update');
  const rows = await db
    .delete(reports)
    .where(inArray(reports.id, lockedIds))
    .returning({ jobId: reports.jobId, photoId: reports.photoId });

  for (const { jobId } of rows) {
    if (jobId) await deliveryQueue.deleteJob(jobId, db);
  }
  return rows.map(({ photoId }) => photoId);
}
