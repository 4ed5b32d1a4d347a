import type { Dependencies } from '../dependencies.js';
import { initializeCityState } from '../modules/city/city-state-repository.js';
import { startDeliveryWorker } from './delivery-worker.js';
import { startSyncWorker } from './sync-worker.js';

// Several, so that a POST that hangs does not delay the other reports.
const DELIVERY_WORKER_COUNT = 4;

interface CityJobs {
  /** Aborts the sync, and waits until each POST in flight has its outcome stored. */
  stop: () => Promise<void>;
}

export async function startCityJobs(dependencies: Dependencies): Promise<CityJobs> {
  await initializeCityState(dependencies.db);
  const workers = [
    startSyncWorker(dependencies),
    ...Array.from({ length: DELIVERY_WORKER_COUNT }, () => startDeliveryWorker(dependencies)),
  ];
  return {
    async stop() {
      await Promise.all(workers.map((worker) => worker.stop()));
    },
  };
}
