import { randomUUID } from 'node:crypto';
import { subHours } from 'date-fns/subHours';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../../src/db/database.js';
import { photos } from '../../src/db/schema/photos.js';
import { reports, statusEvents } from '../../src/db/schema/reports.js';
import { users } from '../../src/db/schema/users.js';
import type { Dependencies } from '../../src/dependencies.js';
import { encodePhoto } from '../../src/modules/photos/encode-photo.js';
import type { PhotoStorage } from '../../src/modules/photos/photo-storage.js';
import { createCorrelationId } from '../../src/modules/reports/delivery/city-description.js';
import type { EnqueueJob } from '../../src/modules/reports/delivery/delivery-queue.js';
import { findFakeService } from '../fake-city/services.js';
import { readScenePhoto } from '../fake-vision-matcher.js';
import { SCENES } from '../fake-vision-scenes.js';
import { createDeliveryFields, createStatusHistory } from './sample-outcomes.js';
import { SAMPLE_REPORTS, type SampleReport } from './sample-reports.js';

export const SEED_EMAIL = 'pat@example.org';

interface SeedContext extends Pick<Dependencies, 'geocoder'> {
  transaction: Queryable;
  enqueueJob: EnqueueJob;
  userId: string;
}

/** Creates the test login and its history, unless that account exists. */
export async function seedDatabase(dependencies: Dependencies): Promise<void> {
  await dependencies.deliveryQueue.runTransaction(async (transaction, enqueueJob) => {
    const [user] = await transaction
      .insert(users)
      .values({ email: SEED_EMAIL, displayName: 'Pat Lee', phone: '+14155550100' })
      .onConflictDoNothing()
      .returning();
    if (!user) return;

    const context = { ...dependencies, transaction, enqueueJob, userId: user.id };
    for (const sample of SAMPLE_REPORTS) await insertSampleReport(context, sample);
  });
  await writeMissingScenePhotos(dependencies.db, dependencies.photoStorage);
}

async function insertSampleReport(context: SeedContext, sample: SampleReport): Promise<void> {
  const { transaction, enqueueJob, geocoder, userId } = context;
  const scene = SCENES.find(({ name }) => name === sample.sceneName);
  const service = scene && findFakeService(scene.serviceCode);
  if (!service) throw new Error(`No fake service matches sceneName "${sample.sceneName}"`);

  const photoId = randomUUID();
  await transaction.insert(photos).values({ id: photoId, userId, isPublic: true });

  const reportId = randomUUID();
  const createdAt = subHours(new Date(), sample.ageHours);
  const history = createStatusHistory(sample.outcome, createdAt);
  const { at: cityUpdatedAt, ...latestStatus } = history.at(-1) ?? {};
  await transaction.insert(reports).values({
    id: reportId,
    userId,
    photoId,
    serviceCode: service.code,
    serviceName: service.name,
    description: scene.descriptions.en,
    attributes: { ...scene.attributes, ...sample.attributes },
    anonymous: true,
    createdAt,
    correlationId: createCorrelationId(),
    ...sample.position,
    ...geocoder.reverseGeocode(sample.position),
    ...(await createDeliveryFields(sample.outcome, createdAt, enqueueJob)),
    ...latestStatus,
    cityUpdatedAt,
  });
  for (const event of history) {
    await transaction.insert(statusEvents).values({ reportId, ...event });
  }
}

/** Runs at every start, because checkouts share the database but not the photo directory. */
async function writeMissingScenePhotos(db: Queryable, photoStorage: PhotoStorage): Promise<void> {
  for (const scene of SCENES) {
    const rows = await db
      .select({ photoId: reports.photoId })
      .from(reports)
      .where(eq(reports.description, scene.descriptions.en));
    for (const { photoId } of rows) {
      if (await photoStorage.hasPhoto(photoId)) continue;
      await photoStorage.writePhoto(photoId, await encodePhoto(await readScenePhoto(scene.name)));
    }
  }
}
