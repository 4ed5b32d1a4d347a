import { getAdapters } from '@/adapters/registry';
import { getPhotoFileName } from '@/domain/unsent-report';
import { recordUnexpectedError } from '@/services/error-reporting';
import { removeUnsentReport, useUnsentReportsStore } from '@/stores/unsentReportsStore';

/** Removes an unsent report and its photo file from the phone. */
export async function removeLocalReport(id: string): Promise<void> {
  removeUnsentReport(id);
  await getAdapters().photoStore.deletePhoto(getPhotoFileName(id)).catch(recordUnexpectedError);
}

/** An iCloud backup restores the photo files, but not the reports that they belonged to. */
export async function deleteOrphanedPhotos(): Promise<void> {
  const { photoStore } = getAdapters();
  const { reports } = useUnsentReportsStore.getState();
  const ownedFileNames = new Set(reports.map(({ id }) => getPhotoFileName(id)));
  const orphanedFileNames = photoStore.listPhotos().filter((name) => !ownedFileNames.has(name));
  await Promise.all(orphanedFileNames.map((name) => photoStore.deletePhoto(name)));
}
