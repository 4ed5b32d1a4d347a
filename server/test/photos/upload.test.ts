import { afterAll, expect, it } from 'vitest';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

it('returns a photoUrl under PUBLIC_URL', async () => {
  const user = await createUser(server);

  const photo = await uploadPhoto(user);

  expect(photo.photoUrl).toBe(`${server.url}/photos/${photo.id}`);
});
