import { getErrorCode, isTransientError } from '@/api/api-error';
import { postReport } from '@/api/reports';
import { createSubmission } from '@/domain/unsent-report';
import { requestWithUploadedPhoto } from '@/services/photos/upload-photo';
import { serviceTypesQuery } from '@/services/queries/public-queries';
import { queryClient } from '@/services/queries/query-client';
import { addCachedReport } from '@/services/queries/report-cache';
import { removeLocalReport } from '@/services/reports/remove-local-report';
import { transitionUnsentReport, updateUnsentReport } from '@/stores/unsentReportsStore';

/**
 * Hands a queued report to the server. The phone keeps its copy until the server has answered, and
 * repeating the request is safe. Rejects on a transient error, with the report still queued.
 */
export async function sendReport(id: string): Promise<void> {
  try {
    const storedReport = await requestWithUploadedPhoto(id, (photo, report) =>
      postReport(createSubmission(report, photo)),
    );
    await addCachedReport(storedReport);
    await removeLocalReport(id);
  } catch (error) {
    const errorCode = getErrorCode(error);
    if (isTransientError(error)) {
      updateUnsentReport(id, { errorCode });
      throw error;
    }
    transitionUnsentReport(id, 'reject', { errorCode });
    // The usual cause is a category that changed while the report was queued; Edit needs the new one.
    void queryClient.invalidateQueries(serviceTypesQuery);
  }
}
