import type PgBoss from 'pg-boss';
import { deleteExpiredCounters } from '../db/shared-limiter.js';
import type { Dependencies } from '../dependencies.js';
import { deleteIdleSessions } from '../modules/auth/session-service.js';
import { deleteExpiredCodes } from '../modules/auth/sign-in-code-repository.js';
import { deleteExpiredPhotos } from '../modules/photos/photo-deletion.js';

export const CLEANUP_QUEUE = 'cleanup';
const HOURLY_SCHEDULE = '0 * * * *';

export async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  await deleteExpiredCodes(dependencies.db);
  await deleteIdleSessions(dependencies.db);
  await deleteExpiredCounters(dependencies.db);
  await deleteExpiredPhotos(dependencies);
}

/** Runs `deleteExpiredData` every hour, on one of the instances. */
export async function startCleanupJob(jobQueue: PgBoss, dependencies: Dependencies): Promise<void> {
  await jobQueue.createQueue(CLEANUP_QUEUE);
  await jobQueue.schedule(CLEANUP_QUEUE, HOURLY_SCHEDULE);
  await jobQueue.work(CLEANUP_QUEUE, () =>
    deleteExpiredData(dependencies).catch((error: unknown) => {
      dependencies.logger.error({ err: error }, 'Cleanup failed');
    }),
  );
}
