import { getAdapters } from '@/adapters/registry';
import { getPhotoFileName } from '@/domain/unsent-report';
import { analyzeDraft } from '@/services/drafts/analyze-draft';
import { recordUnexpectedError } from '@/services/error-reporting';
import { encodePhoto } from '@/services/photos/encode-photo';
import { createSerialQueue } from '@/services/serial-queue';
import {
  getUnsentReport,
  transitionUnsentReport,
  updateUnsentReport,
} from '@/stores/unsentReportsStore';

// A decoded 24-megapixel photo takes about 100 MB, so photos are encoded one at a time.
const enqueueEncoding = createSerialQueue();

async function storePhoto(id: string, sourceUri: string): Promise<void> {
  const { photoStore } = getAdapters();
  const photoFileName = getPhotoFileName(id);
  // After a termination the JPEG may already exist, and the file at `sourceUri` no longer.
  if (!photoStore.hasPhoto(photoFileName)) {
    await photoStore.savePhoto(await encodePhoto(sourceUri), photoFileName);
  }

  const isDiscarded = !getUnsentReport(id);
  if (isDiscarded) {
    await photoStore.deletePhoto(photoFileName);
    return;
  }
  transitionUnsentReport(id, 'start_analysis', { photoFileName, sourcePhotoUri: null });
  void analyzeDraft(id);
}

/** Replaces the temporary file at `sourceUri` by the draft's JPEG, and starts the analysis. */
export function attachPhoto(id: string, sourceUri: string): Promise<void> {
  return enqueueEncoding(async () => {
    try {
      await storePhoto(id, sourceUri);
    } catch (error) {
      recordUnexpectedError(error);
      updateUnsentReport(id, { errorCode: 'photo_unreadable', sourcePhotoUri: null });
    }
    await getAdapters().photoStore.deleteTemporaryFile(sourceUri);
  });
}
