import { Image } from 'expo-image';

import { recordUnexpectedError } from '@/services/error-reporting';

/** expo-image cannot evict a single entry, so removing one photo clears them all. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]).catch(
    recordUnexpectedError,
  );
}
