import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { reports, reportTombstones } from '../../db/schema/reports.js';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/http-error.js';
import { isInsideCity } from '../geocoding/city-boundary.js';
import { getOwnPhoto } from '../photos/photo-service.js';
import { findServiceType } from '../service-types/service-type-repository.js';
import { validateAttributes } from '../service-types/validate-attributes.js';
import { deleteExpiredAttempts, hasAttempts } from './delivery/attempt-repository.js';
import { createCorrelationId } from './delivery/city-description.js';
import { lockReportId } from './report-lock.js';
import type { ReportSubmission } from './report-schemas.js';

type ReportContent = Omit<
  typeof reports.$inferInsert,
  'id' | 'userId' | 'photoId' | 'deliveryState' | 'correlationId'
>;

/**
 * Stores a report and its delivery job in one transaction. Repeating an id changes nothing, unless
 * that report has failed: then it takes the new content and is delivered again.
 */
export async function submitReport(
  dependencies: Dependencies,
  userId: string,
  submission: ReportSubmission,
): Promise<void> {
  const { id, photoUrl } = submission;
  // A repeat must succeed even if the service list has changed or the user has reached the limit.
  if (await isRepeatedSubmission(dependencies.db, userId, id)) return;

  const content = await validateContent(dependencies, submission);
  await dependencies.rateLimiter.consume('reportsPerUser', userId);

  await dependencies.deliveryQueue.runTransaction(async (transaction, enqueueJob) => {
    await lockReportId(transaction, id);
    if (await isRepeatedSubmission(transaction, userId, id)) return;

    const photo = await getOwnPhoto({ ...dependencies, db: transaction }, userId, photoUrl);
    await deleteExpiredAttempts(transaction, id);
    // After an unconfirmed attempt, the city's list is searched once more before the next POST.
    const delivery = (await hasAttempts(transaction, id))
      ? { deliveryState: 'unconfirmed' as const, dueAt: new Date() }
      : await enqueueJob();
    const fields = {
      ...content,
      ...delivery,
      photoId: photo.id,
      queuedAt: new Date(),
      deferralCount: 0,
      unconfirmedAttemptCount: 0,
      errorCode: null,
      errorMessage: null,
    };
    await transaction
      .insert(reports)
      .values({ id, userId, correlationId: createCorrelationId(), ...fields })
      .onConflictDoUpdate({
        target: reports.id,
        set: fields,
        // The sync may have adopted a ticket for the failed report since the check above.
        setWhere: eq(reports.deliveryState, 'failed'),
      });
  });
}

/** Throws an HttpError if `reportId` was deleted or belongs to another user. */
async function isRepeatedSubmission(
  db: Queryable,
  userId: string,
  reportId: string,
): Promise<boolean> {
  const [report] = await db
    .select({ userId: reports.userId, deliveryState: reports.deliveryState })
    .from(reports)
    .where(eq(reports.id, reportId));
  if (report?.userId === userId) return report.deliveryState !== 'failed';

  if (report) throw new HttpError(409, 'report_id_conflict', `id "${reportId}" is already in use`);
  if ((await db.$count(reportTombstones, eq(reportTombstones.id, reportId))) > 0) {
    throw new HttpError(410, 'report_deleted', `The report with id "${reportId}" was deleted`);
  }
  return false;
}

async function validateContent(
  { db, geocoder }: Dependencies,
  submission: ReportSubmission,
): Promise<ReportContent> {
  const { serviceCode, lat, lng } = submission;
  if (!isInsideCity({ lat, lng })) {
    throw new HttpError(422, 'outside_city', `lat ${lat}, lng ${lng} is outside San Francisco`);
  }
  const serviceType = await findServiceType(db, serviceCode);
  if (!serviceType) {
    const message = `serviceCode "${serviceCode}" is not in the service list`;
    throw new HttpError(422, 'unknown_service_code', message);
  }

  return {
    serviceCode,
    serviceName: serviceType.name,
    attributes: validateAttributes(serviceType.attributes, submission.attributes),
    description: submission.description,
    englishDescription: submission.englishDescription || null,
    aiDescription: submission.aiDescription || null,
    aiConfidence: submission.aiConfidence ?? null,
    lat,
    lng,
    ...geocoder.reverseGeocode({ lat, lng }),
    anonymous: submission.anonymous,
    previousCityRequestId: submission.previousCityRequestId || null,
    capturedAt: submission.capturedAt ?? null,
  };
}
