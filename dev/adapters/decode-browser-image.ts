import type { DecodedImage } from '@/adapters/types';

import { createTemporaryFile, readBlob } from './browser-files';

/** expo-image-manipulator's web build resizes in JavaScript, which takes seconds for a phone photo. */
export async function decodeBrowserImage(uri: string): Promise<DecodedImage> {
  const image = await createImageBitmap(await readBlob(uri));
  const canvas = document.createElement('canvas');
  Object.assign(canvas, { width: image.width, height: image.height });

  return {
    width: canvas.width,
    height: canvas.height,
    resize: async (size) => void Object.assign(canvas, size),
    async saveJpeg(quality) {
      const context = canvas.getContext('2d', { alpha: false }) as CanvasRenderingContext2D;
      context.imageSmoothingQuality = 'medium';
      context.drawImage(image, 0, 0, canvas.width, canvas.height);
      // toBlob would wait for an idle period, which an opening screen does not leave.
      const base64 = canvas.toDataURL('image/jpeg', quality).replace(/^.*?,/, '');
      const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
      return createTemporaryFile(new Blob([bytes], { type: 'image/jpeg' }));
    },
    release: () => image.close(),
  };
}
