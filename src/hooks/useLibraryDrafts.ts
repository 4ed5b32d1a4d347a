import { useMutation } from '@tanstack/react-query';

import type { Report } from '@/domain/api-types';
import { i18n } from '@/i18n';
import { createLibraryDrafts } from '@/services/drafts/create-draft';
import { pickLibraryPhotos } from '@/services/photos/pick-photos';
import { showToast } from '@/services/toast';

/** Returns a function that opens the photo picker and makes one draft of each chosen photo. */
export function useLibraryDrafts(
  onCreated: (draftIds: string[]) => void,
  previousReport?: Report,
): () => void {
  const { mutate } = useMutation({
    mutationFn: pickLibraryPhotos,
    onSuccess: (photos) => {
      if (photos.length > 0) onCreated(createLibraryDrafts(photos, previousReport));
    },
    onError: () => showToast('error', i18n.t('common.libraryFailed')),
  });
  return () => mutate();
}
