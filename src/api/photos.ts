import { getAdapters } from '@/adapters/registry';
import { httpClient } from '@/api/client';
import type { Analysis, Language, Photo } from '@/domain/api-types';
import type { PhotoSize } from '@/domain/report-view';

const UPLOAD_TIMEOUT_MS = 60_000;

export async function postPhoto(fileName: string): Promise<Photo> {
  const form = new FormData();
  getAdapters().photoStore.appendPhoto(form, 'photo', fileName);
  const { data } = await httpClient.postForm<Photo>('/photos', form, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return data;
}

export async function deleteUploadedPhoto(photoId: string): Promise<void> {
  await httpClient.delete(`/photos/${photoId}`);
}

export function getUploadedPhotoUrl(photoId: string, size: PhotoSize): string {
  const url = size === 'full' ? `/photos/${photoId}` : `/photos/${photoId}/thumbnail`;
  return httpClient.getUri({ baseURL: getAdapters().apiUrl, url });
}

/** Has no timeout of its own: the caller aborts `signal` at its deadline. */
export async function analyzePhoto(
  { photoUrl }: Photo,
  language: Language,
  signal: AbortSignal,
): Promise<Analysis> {
  const body = { photoUrl, language };
  const { data } = await httpClient.post<Analysis>('/analyze', body, { signal, timeout: 0 });
  return data;
}
