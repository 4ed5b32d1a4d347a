import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { type Scene, SCENES } from './fake-vision-scenes.js';

const FINGERPRINT_EDGE_PIXELS = 8;

export function readScenePhoto(sceneName: string): Promise<Buffer> {
  return readFile(new URL(`../../dev/scenes/${sceneName}.jpg`, import.meta.url));
}

/** Returns a function that finds the sample scene whose colors and layout are nearest a photo's. */
export async function createSceneMatcher(): Promise<(jpeg: Buffer) => Promise<Scene>> {
  const references = await Promise.all(
    SCENES.map(async (scene) => ({
      scene,
      fingerprint: await createFingerprint(await readScenePhoto(scene.name)),
    })),
  );

  return async (jpeg) => {
    const photoFingerprint = await createFingerprint(jpeg);
    return references
      .map(({ scene, fingerprint }) => ({
        scene,
        distance: getDistance(fingerprint, photoFingerprint),
      }))
      .reduce((a, b) => (b.distance < a.distance ? b : a)).scene;
  };
}

function createFingerprint(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(FINGERPRINT_EDGE_PIXELS, FINGERPRINT_EDGE_PIXELS, { fit: 'fill' })
    .raw()
    .toBuffer();
}

function getDistance(first: Buffer, second: Buffer): number {
  return first.reduce((sum, value, index) => sum + Math.abs(value - second.readUInt8(index)), 0);
}
