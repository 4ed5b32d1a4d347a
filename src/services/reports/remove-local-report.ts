import { getAdapters } from '@/adapters/registry';
import { recordUnexpectedError } from '@/services/error-reporting';
import { getUnsentReport, removeUnsentReport } from '@/stores/unsentReportsStore';

/** Removes an unsent report and its photo file from the phone. */
export async function removeLocalReport(id: string): Promise<void> {
  const photoFileName = getUnsentReport(id)?.photoFileName;
  removeUnsentReport(id);
  if (photoFileName) {
    await getAdapters().photoStore.deletePhoto(photoFileName).catch(recordUnexpectedError);
  }
}
