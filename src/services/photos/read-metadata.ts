import '@/services/photos/exifr-polyfill';

// exifr's default build has a dynamic import(), which Hermes cannot compile.
import { parse } from 'exifr/dist/lite.umd.js';

import { getAdapters } from '@/adapters/registry';
import type { Position } from '@/domain/location';
import { getExifCaptureTime, getExifPosition, type ExifTags } from '@/domain/photo-metadata';

export interface LibraryPhoto {
  uri: string;
  /** The tags as the system picker read them. */
  exif?: ExifTags | null;
}

interface PhotoMetadata {
  position: Position | null;
  capturedAt: string | null;
}

async function readFileTags(uri: string): Promise<ExifTags> {
  try {
    const bytes = await getAdapters().photoStore.readTemporaryFile(uri);
    return ((await parse(bytes, { reviveValues: false })) as ExifTags | undefined) ?? {};
  } catch {
    // exifr rejects PNG, WebP and recent HEIC files; the picker's tags cover those.
    return {};
  }
}

export async function readPhotoMetadata({ uri, exif }: LibraryPhoto): Promise<PhotoMetadata> {
  const fileTags = await readFileTags(uri);
  const pickerTags = exif ?? {};
  return {
    position: getExifPosition(fileTags) ?? getExifPosition(pickerTags),
    capturedAt: getExifCaptureTime(fileTags) ?? getExifCaptureTime(pickerTags),
  };
}
