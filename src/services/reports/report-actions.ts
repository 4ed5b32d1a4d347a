import { deleteUploadedPhoto } from '@/api/photos';
import type { ReportView } from '@/domain/report-view';
import { convertToUnsentReport } from '@/domain/unsent-report';
import { recordUnexpectedError } from '@/services/error-reporting';
import { clearImageCache } from '@/services/photos/image-cache';
import { removeLocalReport } from '@/services/reports/remove-local-report';
import { flushSubmissionQueue } from '@/services/reports/submission-queue';
import { getCurrentUserId } from '@/stores/authStore';
import {
  addPendingDeletion,
  addUnsentReport,
  getUnsentReport,
  transitionUnsentReport,
} from '@/stores/unsentReportsStore';

/** Queues the report without waiting for the network, or for an analysis still in progress. */
export function submitReport(id: string): void {
  transitionUnsentReport(id, 'finish_analysis');
  transitionUnsentReport(id, 'submit', { errorCode: null, wasQueued: true });
  void flushSubmissionQueue();
}

function reclaimFailedReport({ stored }: ReportView): void {
  if (stored?.status === 'failed') addUnsentReport(convertToUnsentReport(stored));
}

export function retryReport(report: ReportView): void {
  reclaimFailedReport(report);
  submitReport(report.id);
}

export function editReport(report: ReportView): void {
  reclaimFailedReport(report);
  transitionUnsentReport(report.id, 'edit', { errorCode: null });
}

/** Removes a report and its photo from the phone and our server. A city ticket remains. */
export function deleteReport(id: string): void {
  const unsentReport = getUnsentReport(id);
  const userId = getCurrentUserId();
  const mayBeStored = userId !== null && (!unsentReport || unsentReport.wasQueued);
  if (mayBeStored) {
    addPendingDeletion({ id, userId });
    void clearImageCache();
  } else if (unsentReport?.uploadedPhoto) {
    // If this request fails, the server deletes the unreferenced photo after 24 hours.
    deleteUploadedPhoto(unsentReport.uploadedPhoto.id).catch(recordUnexpectedError);
  }
  void removeLocalReport(id);
  void flushSubmissionQueue();
}
