import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import type { DecodedImage } from '@/adapters/types';

export async function decodeNativeImage(uri: string): Promise<DecodedImage> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();

  return {
    width: image.width,
    height: image.height,
    async resize(size) {
      image.release();
      context.resize(size);
      image = await context.renderAsync();
    },
    async saveJpeg(quality) {
      return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
    },
    release() {
      image.release();
      context.release();
    },
  };
}
