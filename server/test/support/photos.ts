import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import type { TestServer } from './test-server.js';
import type { TestUser } from './users.js';

export function createImage({ width = 64, height = 48 } = {}) {
  return sharp({ create: { width, height, channels: 3, background: '#ff7a45' } });
}

export function postPhoto(user: TestUser, content: Buffer) {
  return user.api.post('/photos').attach('photo', content, 'photo.jpg');
}

export async function uploadPhoto(
  user: TestUser,
  jpeg?: Buffer,
): Promise<{ id: string; photoUrl: string }> {
  const response = await postPhoto(user, jpeg ?? (await createImage().jpeg().toBuffer())).expect(
    201,
  );
  return response.body;
}

export async function listPhotoFiles(server: TestServer, photoId = '') {
  const paths = await readdir(server.dependencies.config.PHOTO_DIRECTORY, { recursive: true });
  return paths.filter((path) => path.endsWith('.jpg') && path.includes(photoId));
}
