import { access, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

const PHOTO_VARIANTS = ['full', 'thumbnail'] as const;

export type PhotoVariant = (typeof PHOTO_VARIANTS)[number];
export type PhotoFiles = Record<PhotoVariant, Buffer>;

export interface PhotoStorage {
  writePhoto(photoId: string, files: PhotoFiles): Promise<void>;
  hasPhoto(photoId: string): Promise<boolean>;
  readPhoto(photoId: string, variant: PhotoVariant): Promise<Buffer>;
  deletePhoto(photoId: string): Promise<void>;
}

export function isMissingFileError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ENOENT';
}

export function createPhotoStorage(photoDirectory: string): PhotoStorage {
  // The id's first two characters spread the files over 256 directories.
  const getDirectory = (photoId: string): string => path.join(photoDirectory, photoId.slice(0, 2));
  const getFilePath = (photoId: string, variant: PhotoVariant): string =>
    path.join(getDirectory(photoId), `${photoId}-${variant}.jpg`);

  return {
    async writePhoto(photoId, files) {
      await mkdir(getDirectory(photoId), { recursive: true });
      for (const variant of PHOTO_VARIANTS) {
        await writeFile(getFilePath(photoId, variant), files[variant], { flush: true });
      }
    },
    async hasPhoto(photoId) {
      try {
        await access(getFilePath(photoId, 'full'));
        return true;
      } catch (error) {
        if (isMissingFileError(error)) return false;
        throw error;
      }
    },
    readPhoto(photoId, variant) {
      return readFile(getFilePath(photoId, variant));
    },
    async deletePhoto(photoId) {
      await Promise.all(
        PHOTO_VARIANTS.map((variant) => rm(getFilePath(photoId, variant), { force: true })),
      );
    },
  };
}
