import { getErrorCode } from '@/api/api-error';
import { analyzePhoto } from '@/api/photos';
import type { Analysis, ErrorCode } from '@/domain/api-types';
import { mergeAnalysis } from '@/domain/draft-analysis';
import { FAILED_ANALYSIS } from '@/domain/unsent-report';
import { getCurrentLanguage } from '@/i18n';
import { recordUnexpectedError } from '@/services/error-reporting';
import { requestWithUploadedPhoto } from '@/services/photos/upload-photo';
import { runWithTimeout } from '@/services/timeout';
import { getCurrentUserId } from '@/stores/authStore';
import { useDeviceStore } from '@/stores/deviceStore';
import { getUnsentReport, transitionUnsentReport } from '@/stores/unsentReportsStore';

/** Covers the upload as well as the model. */
const ANALYSIS_TIMEOUT_MS = 20_000;

function requestAnalysis(id: string, signal: AbortSignal): Promise<Analysis> {
  return requestWithUploadedPhoto(id, (photo) => analyzePhoto(photo, getCurrentLanguage(), signal));
}

function finishAnalysis(id: string, analysis: Analysis, errorCode: ErrorCode | null): void {
  const draft = getUnsentReport(id);
  if (!draft) return;
  transitionUnsentReport(id, 'finish_analysis', { ...mergeAnalysis(draft, analysis), errorCode });
}

/** Always leaves the draft `ready`: filled by the model, or empty for the user to fill. */
export async function analyzeDraft(id: string): Promise<void> {
  transitionUnsentReport(id, 'start_analysis', { analysis: null, errorCode: null });
  if (!getCurrentUserId() || !useDeviceStore.getState().isOnline) {
    transitionUnsentReport(id, 'finish_analysis');
    return;
  }

  try {
    const analysis = await runWithTimeout(
      (signal) => requestAnalysis(id, signal),
      ANALYSIS_TIMEOUT_MS,
    );
    finishAnalysis(id, analysis ?? FAILED_ANALYSIS, null);
  } catch (error) {
    recordUnexpectedError(error);
    finishAnalysis(id, FAILED_ANALYSIS, getErrorCode(error));
  }
}
