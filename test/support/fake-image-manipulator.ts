import { delayResult } from './delay';
import { createTemporaryFile, readFile } from './phone';

const RENDER_DURATION_MS = 20;

export const SaveFormat = { JPEG: 'jpeg' };

/** The size of an encoded file is that of its source, multiplied by the quality. */
export const ImageManipulator = {
  manipulate(uri: string) {
    const source = readFile(uri);
    let scale = 1;
    return {
      resize({ width = 0, height = 0 }) {
        scale = Math.max(width / source.width, height / source.height);
      },
      async renderAsync() {
        await delayResult(null, RENDER_DURATION_MS);
        const size = {
          width: Math.round(source.width * scale),
          height: Math.round(source.height * scale),
        };
        async function saveAsync({ compress }: { compress: number }) {
          const bytes = new Uint8Array(source.bytes.length * compress);
          return { uri: createTemporaryFile({ ...size, bytes }) };
        }
        return { ...size, saveAsync, release() {} };
      },
      release() {},
    };
  },
};
