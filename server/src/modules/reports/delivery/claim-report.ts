import { and, eq } from 'drizzle-orm';
import type { CitySubmission } from '../../../clients/open311/submission-form.js';
import type { Queryable } from '../../../db/database.js';
import { deliveryAttempts, type ReportRow, reports } from '../../../db/schema/reports.js';
import { users } from '../../../db/schema/users.js';
import type { Dependencies } from '../../../dependencies.js';
import { getPhotoUrl, publishPhoto } from '../../photos/photo-service.js';
import { buildCityDescription } from './city-description.js';

export interface Claim {
  jobId: string;
  report: ReportRow;
  submission: CitySubmission;
}

/**
 * Moves the job's report from 'queued' to 'posting' and records the attempt. This is committed
 * before the POST, so after a crash the attempt still records that a ticket may exist.
 */
export function claimReport(
  { db, config }: Dependencies,
  jobId: string,
): Promise<Claim | undefined> {
  // The POST has one timeout; the second is for storing its outcome.
  const claimExpiresAt = new Date(Date.now() + 2 * config.OPEN311_TIMEOUT_MS);

  return db.transaction(async (transaction) => {
    const [report] = await transaction
      .update(reports)
      .set({ deliveryState: 'posting', dueAt: claimExpiresAt })
      .where(and(eq(reports.jobId, jobId), eq(reports.deliveryState, 'queued')))
      .returning();
    if (!report) return undefined;

    const { text, matchKey } = buildCityDescription(report);
    await transaction.insert(deliveryAttempts).values({ jobId, reportId: report.id, matchKey });
    // The city may fetch the photo before it answers.
    await publishPhoto(transaction, report.photoId);

    const submission = {
      serviceCode: report.serviceCode,
      description: text,
      attributes: report.attributes,
      lat: report.lat,
      lng: report.lng,
      mediaUrl: getPhotoUrl(config.PUBLIC_URL, report.photoId),
      reporter: report.anonymous ? null : await getReporter(transaction, report.userId),
    };
    return { jobId, report, submission };
  });
}

async function getReporter(db: Queryable, userId: string): Promise<CitySubmission['reporter']> {
  const [reporter] = await db
    .select({ email: users.email, displayName: users.displayName, phone: users.phone })
    .from(users)
    .where(eq(users.id, userId));
  return reporter ?? null;
}
