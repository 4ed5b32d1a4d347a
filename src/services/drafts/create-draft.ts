import { randomUUID } from 'expo-crypto';

import type { Report } from '@/domain/api-types';
import { isFixFresh, type LocationFix } from '@/domain/location';
import { createEmptyDraft, getReportSubject } from '@/domain/unsent-report';
import { findDeviceFix, requestDeviceFix } from '@/services/device-location';
import { attachPhoto } from '@/services/drafts/attach-photo';
import { finishLocating } from '@/services/drafts/locate-draft';
import { recordUnexpectedError } from '@/services/error-reporting';
import { readPhotoMetadata, type LibraryPhoto } from '@/services/photos/read-metadata';
import { useAuthStore } from '@/stores/authStore';
import { addUnsentReport, getUnsentReport, updateUnsentReport } from '@/stores/unsentReportsStore';

/** `previousReport` is a closed report whose problem is still there. */
function addDraft(sourcePhotoUri: string, previousReport?: Report): string {
  const { user } = useAuthStore.getState();
  const id = randomUUID();
  addUnsentReport({
    ...createEmptyDraft(id),
    ...(previousReport && getReportSubject(previousReport)),
    userId: user?.id ?? null,
    anonymous: user?.anonymousDefault ?? true,
    sourcePhotoUri,
    isLocating: !previousReport,
    previousCityRequestId: previousReport?.cityRequestId ?? null,
  });
  return id;
}

async function locateAtDevice(id: string, watchedFix: LocationFix | null): Promise<void> {
  const fix = watchedFix && isFixFresh(watchedFix) ? watchedFix : await findDeviceFix();
  finishLocating(
    id,
    fix && { lat: fix.lat, lng: fix.lng, accuracyMeters: fix.accuracyMeters, source: 'device' },
  );
}

/** Returns the draft's id at once; its photo, location and analysis follow concurrently. */
export function createCameraDraft(
  photoUri: string,
  watchedFix: LocationFix | null,
  previousReport?: Report,
): string {
  const id = addDraft(photoUri, previousReport);
  void locateAtDevice(id, watchedFix);
  void attachPhoto(id, photoUri);
  return id;
}

async function importLibraryPhotos(photosById: Map<string, LibraryPhoto>): Promise<void> {
  for (const [id, photo] of photosById) {
    // The metadata is read first, because attaching the photo deletes the original.
    const { position, capturedAt } = await readPhotoMetadata(photo);
    updateUnsentReport(id, { capturedAt });
    if (position) finishLocating(id, { ...position, source: 'photo' });
    void attachPhoto(id, photo.uri);
  }

  const unlocatedIds = [...photosById.keys()].filter((id) => getUnsentReport(id)?.isLocating);
  if (unlocatedIds.length === 0) return;
  const fix = await requestDeviceFix();
  for (const id of unlocatedIds) {
    finishLocating(id, fix && { lat: fix.lat, lng: fix.lng, source: 'unconfirmed' });
  }
}

/** Returns the drafts' ids at once, in the order of `photos`. */
export function createLibraryDrafts(photos: LibraryPhoto[], previousReport?: Report): string[] {
  const photosById = new Map(photos.map((photo) => [addDraft(photo.uri, previousReport), photo]));
  importLibraryPhotos(photosById).catch(recordUnexpectedError);
  return [...photosById.keys()];
}
