import { getRetryAfterSeconds } from '@/api/api-error';
import { deleteStoredReport } from '@/api/reports';
import { recordUnexpectedError } from '@/services/error-reporting';
import { removeCachedReport } from '@/services/queries/report-cache';
import { sendReport } from '@/services/reports/send-report';
import { createSerialQueue } from '@/services/serial-queue';
import { getCurrentUserId } from '@/stores/authStore';
import { useDeviceStore } from '@/stores/deviceStore';
import {
  getPendingDeletions,
  getUnsentReports,
  removePendingDeletion,
  type PendingDeletion,
} from '@/stores/unsentReportsStore';

const MAX_BACKOFF_SECONDS = 60;

const enqueueRun = createSerialQueue();
let retryTimer: ReturnType<typeof setTimeout> | undefined;
let failedRunCount = 0;

async function sendDeletion({ id, userId }: PendingDeletion): Promise<void> {
  await deleteStoredReport(id);
  await removeCachedReport(userId, id);
  removePendingDeletion(id);
}

/** Deletions come first, because one may still stop its report from reaching the city. */
function getQueuedRequests(userId: string): (() => Promise<void>)[] {
  const reports = getUnsentReports(userId).filter(({ status }) => status === 'submitting');
  return [
    ...getPendingDeletions(userId).map((deletion) => () => sendDeletion(deletion)),
    ...reports.map((report) => () => sendReport(report.id)),
  ];
}

function canSend(userId: string): boolean {
  const { isOnline, isForeground } = useDeviceStore.getState();
  return isOnline && isForeground && userId === getCurrentUserId();
}

function scheduleRetry(errors: unknown[]): void {
  failedRunCount += 1;
  const backoffSeconds = Math.min(2 ** failedRunCount, MAX_BACKOFF_SECONDS);
  const delaysSeconds = errors.map((error) => getRetryAfterSeconds(error) ?? backoffSeconds);
  retryTimer = setTimeout(() => void flushSubmissionQueue(), Math.min(...delaysSeconds) * 1000);
}

async function sendQueuedRequests(): Promise<void> {
  clearTimeout(retryTimer);
  const userId = getCurrentUserId();
  if (!userId) return;

  const errors: unknown[] = [];
  for (const sendRequest of getQueuedRequests(userId)) {
    if (!canSend(userId)) return;
    await sendRequest().catch((error: unknown) => errors.push(error));
  }

  errors.forEach(recordUnexpectedError);
  if (errors.length > 0) scheduleRetry(errors);
  else failedRunCount = 0;
}

/** Sends the signed-in user's queued deletions and reports, one request at a time. */
export function flushSubmissionQueue(): Promise<void> {
  return enqueueRun(sendQueuedRequests);
}
