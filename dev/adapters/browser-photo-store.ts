import { del, entries, set } from 'idb-keyval';

import type { PhotoStore } from '@/adapters/types';

import { deleteTemporaryFile, readBlob } from './browser-files';

interface BrowserPhotoStore {
  photoStore: PhotoStore;
  photosLoaded: Promise<void>;
}

/** Keeps photos in IndexedDB, with a copy in memory for the synchronous methods. */
export function createBrowserPhotoStore(): BrowserPhotoStore {
  const photos = new Map<string, { blob: Blob; uri: string }>();

  function cachePhoto(fileName: string, blob: Blob): void {
    photos.set(fileName, { blob, uri: URL.createObjectURL(blob) });
  }

  const photoStore: PhotoStore = {
    readTemporaryFile: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    deleteTemporaryFile,
    async savePhoto(uri, fileName) {
      const blob = await readBlob(uri);
      await set(fileName, blob);
      cachePhoto(fileName, blob);
      await deleteTemporaryFile(uri);
    },
    listPhotos: () => [...photos.keys()],
    hasPhoto: (fileName) => photos.has(fileName),
    getPhotoUri: (fileName) => photos.get(fileName)?.uri ?? '',
    appendPhoto(form, fieldName, fileName) {
      form.append(fieldName, photos.get(fileName)?.blob ?? new Blob(), fileName);
    },
    async deletePhoto(fileName) {
      photos.delete(fileName);
      await del(fileName);
    },
  };

  const photosLoaded = entries<string, Blob>().then((storedPhotos) => {
    for (const [fileName, blob] of storedPhotos) cachePhoto(fileName, blob);
  });
  return { photoStore, photosLoaded };
}
