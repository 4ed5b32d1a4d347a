import * as ImagePicker from 'expo-image-picker';

import type { LibraryPhoto } from '@/services/photos/read-metadata';

const MAX_SELECTION_COUNT = 10;

/** Resolves to an empty array when the user cancels. */
export async function pickLibraryPhotos(): Promise<LibraryPhoto[]> {
  const { assets } = await ImagePicker.launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: MAX_SELECTION_COUNT,
    exif: true,
    // Below 1, iOS re-encodes the file without its EXIF data.
    quality: 1,
  });
  return assets ?? [];
}

/** The selection that was lost because Android destroyed the app behind the picker. */
export async function getInterruptedSelection(): Promise<LibraryPhoto[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return result && 'assets' in result ? (result.assets ?? []) : [];
}
