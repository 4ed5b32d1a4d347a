import { and, eq } from 'drizzle-orm';
import type { SubmissionOutcome } from '../../../clients/open311/submission-outcome.js';
import { reports } from '../../../db/schema/reports.js';
import type { Dependencies } from '../../../dependencies.js';
import { setAccessRefused } from '../../city/city-state-repository.js';
import { deleteAttempt } from './attempt-repository.js';
import { type Claim, claimReport } from './claim-report.js';
import {
  markReportFailed,
  markReportSubmitted,
  markReportsUnconfirmed,
  requeueReport,
} from './transitions.js';

const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 300_000;

export function getBackoffMs(deferralCount: number): number {
  return Math.min(INITIAL_BACKOFF_MS * 2 ** deferralCount, MAX_BACKOFF_MS);
}

/** Runs one delivery job, which sends at most one POST. Running it again sends none. */
export async function deliverReport(dependencies: Dependencies, jobId: string): Promise<void> {
  const { db, cityRateLimiter, open311, logger } = dependencies;
  const hasThisJob = eq(reports.jobId, jobId);
  const isQueued = eq(reports.deliveryState, 'queued');
  if ((await db.$count(reports, and(hasThisJob, isQueued))) === 0) return;

  const permit = await cityRateLimiter.requestPermit();
  if (!permit.isGranted) {
    await requeueReport(dependencies, [hasThisJob, isQueued], { delayMs: permit.retryAfterMs });
    return;
  }

  const claim = await claimReport(dependencies, jobId);
  if (!claim) return;
  const outcome = await open311.submitRequest(claim.submission);
  logger.info({ reportId: claim.report.id, outcome: outcome.kind }, 'Report posted to the city');
  await storeOutcome(dependencies, claim, outcome);
}

async function storeOutcome(
  dependencies: Dependencies,
  { jobId, report }: Claim,
  outcome: SubmissionOutcome,
): Promise<void> {
  const { db } = dependencies;
  // False once the claim has expired and the report has a newer job, or a ticket.
  const hasThisJob = eq(reports.jobId, jobId);

  switch (outcome.kind) {
    case 'accepted':
      await markReportSubmitted(db, report.id, outcome);
      await setAccessRefused(db, false);
      break;
    case 'unconfirmed':
      // Open311 has no idempotency key, so repeating this POST could create a second ticket.
      await markReportsUnconfirmed(dependencies, [hasThisJob]);
      break;
    case 'not_processed': {
      const deferralCount = report.deferralCount + 1;
      const delayMs = Math.max(getBackoffMs(report.deferralCount), outcome.retryAfterMs);
      await deleteAttempt(db, jobId);
      await requeueReport(dependencies, [hasThisJob], { delayMs, deferralCount });
      break;
    }
    case 'rejected':
    case 'access_refused': {
      const isAccessRefused = outcome.kind === 'access_refused';
      await deleteAttempt(db, jobId);
      await setAccessRefused(db, isAccessRefused);
      await markReportFailed(db, [hasThisJob], {
        errorCode: isAccessRefused ? 'city_access_refused' : 'city_rejected',
        errorMessage: outcome.message,
      });
    }
  }
}
