import { getAdapters } from '@/adapters/registry';
import type { DecodedImage } from '@/adapters/types';
import limits from '@/data/input-limits.json';

const JPEG_QUALITIES = [0.75, 0.5, 0.3];

async function downscaleToMaxEdge(image: DecodedImage): Promise<void> {
  const scale = limits.photoMaxEdgePixels / Math.max(image.width, image.height);
  if (scale >= 1) return;
  await image.resize({
    width: Math.round(image.width * scale),
    height: Math.round(image.height * scale),
  });
}

/** Writes an upright JPEG within the upload limits, without metadata, and returns its URI. */
export async function encodePhoto(sourceUri: string): Promise<string> {
  const { decodeImage, photoStore } = getAdapters();
  const image = await decodeImage(sourceUri);
  try {
    await downscaleToMaxEdge(image);
    for (const quality of JPEG_QUALITIES) {
      const uri = await image.saveJpeg(quality);
      const { byteLength } = await photoStore.readTemporaryFile(uri);
      if (byteLength <= limits.photoMaxBytes) return uri;
      await photoStore.deleteTemporaryFile(uri);
    }
  } finally {
    image.release();
  }
  throw new Error(`JPEG exceeds photoMaxBytes (${limits.photoMaxBytes}) at every quality`);
}
