import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { getAdapters } from '@/adapters/registry';
import limits from '@/data/input-limits.json';

const JPEG_QUALITIES = [0.75, 0.5, 0.3];

/** Decoding applies the EXIF orientation, so the dimensions are known only afterwards. */
async function decodeWithinMaxEdge(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const image = await context.renderAsync();
    const { width, height } = image;
    const maxEdge = limits.photoMaxEdgePixels;
    if (Math.max(width, height) <= maxEdge) return image;

    image.release();
    context.resize(width >= height ? { width: maxEdge } : { height: maxEdge });
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Writes an upright JPEG within the upload limits, without metadata, and returns its URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const { photoStore } = getAdapters();
  const image = await decodeWithinMaxEdge(sourceUri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const { byteLength } = await photoStore.readTemporaryFile(uri);
      if (byteLength <= limits.photoMaxBytes) return uri;
      await photoStore.deleteTemporaryFile(uri);
    }
  } finally {
    image.release();
  }
  throw new Error(`JPEG exceeds photoMaxBytes (${limits.photoMaxBytes}) at every quality`);
}
