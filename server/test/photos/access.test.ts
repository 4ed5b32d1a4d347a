import { afterAll, describe, expect, it } from 'vitest';
import { listPhotoFiles, uploadPhoto } from '../support/photos.js';
import { createSubmission, createSubmittedReport } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

const server = await startTestServer();
afterAll(server.stop);

const owner = await createUser(server);
const otherUser = await createUser(server);

describe.each(['', '/thumbnail'])('GET /photos/:id%s', (suffix) => {
  it.each([
    { caller: 'its owner', api: owner.api, expectedStatus: 200 },
    { caller: 'another user', api: otherUser.api, expectedStatus: 404 },
    { caller: 'a guest', api: server.api, expectedStatus: 404 },
  ])('answers $expectedStatus to $caller before delivery', async ({ api, expectedStatus }) => {
    const photo = await uploadPhoto(owner);

    const response = await api.get(`/photos/${photo.id}${suffix}`);

    expect(response.status).toBe(expectedStatus);
  });

  it('serves the photo of a delivered report to a guest', async () => {
    const report = await createSubmittedReport(owner);

    const response = await server.api.get(`/photos/${report.photoId}${suffix}`);

    expect(response.status).toBe(200);
  });
});

describe('DELETE /photos/:id', () => {
  it('deletes the photo and its files', async () => {
    const photo = await uploadPhoto(owner);

    await owner.api.delete(`/photos/${photo.id}`).expect(204);

    expect((await owner.api.get(`/photos/${photo.id}`)).status).toBe(404);
    expect(await listPhotoFiles(server, photo.id)).toEqual([]);
  });

  it("keeps another user's photo", async () => {
    const photo = await uploadPhoto(owner);

    const response = await otherUser.api.delete(`/photos/${photo.id}`);

    expect(response.status).toBe(404);
    expect(await listPhotoFiles(server, photo.id)).toHaveLength(2);
  });

  it('keeps a photo that a report references', async () => {
    const report = await createSubmittedReport(owner);

    const response = await owner.api.delete(`/photos/${report.photoId}`);

    expect(response.status).toBe(400);
    expect(await listPhotoFiles(server, report.photoId)).toHaveLength(2);
  });
});

describe('a photo whose files are missing', async () => {
  const { id, photoUrl } = await uploadPhoto(owner);
  await server.dependencies.photoStorage.deletePhoto(id);

  it('gets 404 from GET /photos/:id', async () => {
    const response = await owner.api.get(`/photos/${id}`);

    expect(response.status).toBe(404);
  });

  it.each(['/analyze', '/requests'])('gets photo_not_found from POST %s', async (path) => {
    const body = await createSubmission(owner, { photoUrl });

    const response = await owner.api.post(path).send(body);

    expect(response.body.code).toBe('photo_not_found');
  });
});
