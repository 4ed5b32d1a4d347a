import { deleteExpiredCounters } from '../db/shared-limiter.js';
import type { Dependencies } from '../dependencies.js';
import { deleteIdleSessions } from '../modules/auth/session-service.js';
import { deleteExpiredCodes } from '../modules/auth/sign-in-code-repository.js';
import { deleteExpiredPhotos } from '../modules/photos/photo-deletion.js';
import { startPollingLoop, type PollingLoop } from './polling-loop.js';

const CLEANUP_INTERVAL_MS = 3_600_000;

async function deleteExpiredData(dependencies: Dependencies): Promise<void> {
  await deleteExpiredCodes(dependencies.db);
  await deleteIdleSessions(dependencies.db);
  await deleteExpiredCounters(dependencies.db);
  await deleteExpiredPhotos(dependencies);
}

/** Runs at start and then hourly. Every instance runs it, which is safe because it only deletes. */
export function startCleanupJob(dependencies: Dependencies): PollingLoop {
  return startPollingLoop({
    intervalMs: CLEANUP_INTERVAL_MS,
    async runIteration() {
      await deleteExpiredData(dependencies);
      return false;
    },
    onError: (error) => dependencies.logger.error({ err: error }, 'Cleanup failed'),
  });
}
