import type { Dependencies } from '../dependencies.js';
import { claimSync, updateCityState } from '../modules/city/city-state-repository.js';
import { reconcileReports } from '../modules/reports/delivery/reconcile-reports.js';
import { recoverDeliveries } from '../modules/reports/delivery/recover-deliveries.js';
import { syncStatuses } from '../modules/reports/sync/sync-statuses.js';
import { refreshServiceTypes } from '../modules/service-types/refresh-service-types.js';
import { type PollingLoop, startPollingLoop } from './polling-loop.js';

const MAX_POLLING_INTERVAL_MS = 5000;
const SYNC_STEPS = [recoverDeliveries, refreshServiceTypes, syncStatuses, reconcileReports];

/** Runs every step, even after one fails. Concurrent runs are safe, but waste city calls. */
export async function runSync(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  for (const runStep of SYNC_STEPS) {
    try {
      await runStep(dependencies, signal);
    } catch (error) {
      if (signal.aborted) return;
      dependencies.logger.error({ err: error, step: runStep.name }, 'City sync step failed');
    }
  }
}

/** Runs the sync once in each OPEN311_SYNC_INTERVAL_MS, on whichever instance claims it first. */
export function startSyncWorker(dependencies: Dependencies): PollingLoop {
  const { db, config, logger } = dependencies;
  const intervalMs = Math.min(config.OPEN311_SYNC_INTERVAL_MS / 4, MAX_POLLING_INTERVAL_MS);
  const onError = (error: unknown): void => logger.error({ err: error }, 'City sync claim failed');

  function renewClaim(): void {
    updateCityState(db, { syncClaimedAt: new Date() }).catch(onError);
  }

  return startPollingLoop({
    intervalMs,
    onError,
    async runIteration(signal) {
      if (await claimSync(db, config.OPEN311_SYNC_INTERVAL_MS)) {
        const renewalTimer = setInterval(renewClaim, intervalMs);
        await runSync(dependencies, signal);
        clearInterval(renewalTimer);
      }
      return false;
    },
  });
}
