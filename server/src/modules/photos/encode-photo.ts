import sharp from 'sharp';
import inputLimits from '../../data/input-limits.json' with { type: 'json' };
import { HttpError } from '../../http/http-error.js';
import type { PhotoFiles } from './photo-storage.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const THUMBNAIL_EDGE_PIXELS = 320;

function rejectUndecodablePhoto(cause: unknown): never {
  throw new HttpError(400, 'photo_invalid', 'photo is a truncated or corrupt JPEG', { cause });
}

async function validateHeader(upload: Buffer): Promise<void> {
  // Checked before sharp sees the bytes, so that none of its other decoders runs on an upload.
  if (!upload.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) {
    throw new HttpError(400, 'photo_invalid', 'photo is not a JPEG');
  }
  const { width, height } = await sharp(upload, { limitInputPixels: false })
    .metadata()
    .catch(rejectUndecodablePhoto);
  if (Math.max(width, height) > inputLimits.photoMaxEdgePixels) {
    throw new HttpError(
      400,
      'photo_invalid',
      `photo is ${width}x${height} pixels; the longest edge allowed is ${inputLimits.photoMaxEdgePixels}`,
    );
  }
}

/** Re-encodes an uploaded JPEG upright and without metadata, and makes its thumbnail. */
export async function encodePhoto(upload: Buffer): Promise<PhotoFiles> {
  await validateHeader(upload);
  const [full, thumbnail] = await Promise.all([
    sharp(upload).autoOrient().jpeg().toBuffer(),
    sharp(upload)
      .autoOrient()
      .resize(THUMBNAIL_EDGE_PIXELS, THUMBNAIL_EDGE_PIXELS, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg()
      .toBuffer(),
  ]).catch(rejectUndecodablePhoto);
  return { full, thumbnail };
}
