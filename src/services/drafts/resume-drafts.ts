import { needsAnalysis } from '@/domain/draft-analysis';
import { analyzeDraft } from '@/services/drafts/analyze-draft';
import { attachPhoto } from '@/services/drafts/attach-photo';
import { createLibraryDrafts } from '@/services/drafts/create-draft';
import { finishLocating, resolveDraftAddress } from '@/services/drafts/locate-draft';
import { recordUnexpectedError } from '@/services/error-reporting';
import { getInterruptedSelection } from '@/services/photos/pick-photos';
import { getCurrentUserId } from '@/stores/authStore';
import {
  getUnsentReports,
  transitionUnsentReport,
  useUnsentReportsStore,
} from '@/stores/unsentReportsStore';

/** Completes the steps that were in progress when the app was last terminated. */
export function recoverInterruptedDrafts(): void {
  for (const { id, sourcePhotoUri } of useUnsentReportsStore.getState().reports) {
    // The phone may be elsewhere by now, so the user places the pin.
    finishLocating(id, null);
    transitionUnsentReport(id, 'finish_analysis');
    if (sourcePhotoUri) void attachPhoto(id, sourcePhotoUri);
  }
  getInterruptedSelection().then(createLibraryDrafts).catch(recordUnexpectedError);
}

/** Requests what the user's drafts lack because they were made offline or as a guest. */
export function completeDrafts(): void {
  for (const draft of getUnsentReports(getCurrentUserId())) {
    if (!draft.address) void resolveDraftAddress(draft.id);
    if (needsAnalysis(draft)) void analyzeDraft(draft.id);
  }
}
