import type { Dependencies } from '../dependencies.js';
import { deliverReport } from '../modules/reports/delivery/deliver-report.js';
import { type PollingLoop, startPollingLoop } from './polling-loop.js';

const POLLING_INTERVAL_MS = 1000;

/**
 * Runs delivery jobs one at a time. It uses pg-boss's `fetch`, because `work` does not await the
 * query that completes a job: a lost database connection there would end the process.
 */
export function startDeliveryWorker(dependencies: Dependencies): PollingLoop {
  const { deliveryQueue, logger } = dependencies;

  async function runNextJob(): Promise<boolean> {
    const jobId = await deliveryQueue.fetchJobId();
    if (!jobId) return false;
    try {
      await deliverReport(dependencies, jobId);
      await deliveryQueue.deleteJob(jobId);
    } catch (error) {
      logger.error({ err: error, jobId }, 'Delivery job failed');
      await deliveryQueue.failJob(jobId);
    }
    return true;
  }

  const loop = startPollingLoop({
    intervalMs: POLLING_INTERVAL_MS,
    runIteration: runNextJob,
    onError: (error) => logger.error({ err: error }, 'Delivery queue operation failed'),
  });
  deliveryQueue.addCommitListener(loop.skipDelay);
  return loop;
}
