import { createCameraDraft, createLibraryDrafts } from '@/services/drafts/create-draft';
import { PERSISTED_QUERY_OPTIONS, queryClient } from '@/services/queries/query-client';
import { getListKey } from '@/services/queries/report-cache';
import { submitReport } from '@/services/reports/report-actions';
import { signIn } from '@/services/session';
import { getUnsentReport } from '@/stores/unsentReportsStore';
import {
  advanceTime,
  CACHE_WRITE_INTERVAL_MS,
  launchApp,
  setOnline,
  settlePromise,
} from './app-process';
import { createReport, OWNER } from './factories';
import { createTemporaryFile, type FakeFile } from './phone';

export function signInAs({ email } = OWNER) {
  return settlePromise(signIn(email, '482915'));
}

export async function launchSignedIn() {
  await launchApp();
  await signInAs(OWNER);
}

/** Returns the id of the new draft. */
export async function takePhoto() {
  const id = createCameraDraft(createTemporaryFile(), null);
  await advanceTime();
  return id;
}

/** Returns the new draft. `exif` holds the tags that the system picker reports. */
export async function choosePhoto(file: Partial<FakeFile> = {}, exif = {}) {
  const [id] = createLibraryDrafts([{ uri: createTemporaryFile(file), exif }]);
  await advanceTime();
  return getUnsentReport(id);
}

export async function submitNewReport() {
  const id = await takePhoto();
  submitReport(id);
  await advanceTime();
  return id;
}

/** Leaves the phone offline, with one report in the queue. */
export async function queueReportOffline() {
  const id = await takePhoto();
  await setOnline(false);
  submitReport(id);
  await advanceTime();
  return id;
}

/** Caches and persists `pageCount` pages of history, as scrolling through My Reports does. */
export async function cacheHistory(pageCount = 1) {
  await queryClient.prefetchInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getListKey(OWNER.id, 'all'),
    queryFn: ({ pageParam }) => ({ items: [createReport({ id: `report-${pageParam}` })] }),
    initialPageParam: 0,
    getNextPageParam: (_lastPage, pages) => pages.length,
    pages: pageCount,
  });
  await advanceTime(2 * CACHE_WRITE_INTERVAL_MS);
}
