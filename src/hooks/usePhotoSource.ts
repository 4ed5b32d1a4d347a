import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';

import { getAdapters } from '@/adapters/registry';
import { getAuthorizationHeader } from '@/api/client';
import { getUploadedPhotoUrl } from '@/api/photos';
import type { PhotoReference, PhotoSize } from '@/domain/report-view';
import { useAuthStore } from '@/stores/authStore';

export function usePhotoSource(photo: PhotoReference, size: PhotoSize): ImageSource | null {
  const token = useAuthStore((state) => state.token);
  const { photoFileName, sourcePhotoUri } = photo;
  const uploadedPhotoId = photo.uploadedPhoto?.id;

  return useMemo(() => {
    if (photoFileName) return { uri: getAdapters().photoStore.getPhotoUri(photoFileName) };
    if (sourcePhotoUri) return { uri: sourcePhotoUri };
    if (!uploadedPhotoId) return null;
    return {
      uri: getUploadedPhotoUrl(uploadedPhotoId, size),
      headers: { Authorization: getAuthorizationHeader(token) },
    };
  }, [photoFileName, sourcePhotoUri, uploadedPhotoId, size, token]);
}
