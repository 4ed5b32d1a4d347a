import { afterAll, afterEach, expect, it, onTestFinished } from 'vitest';
import { readScenePhoto } from '../../dev/fake-vision-matcher.js';
import { SCENES } from '../../dev/fake-vision-scenes.js';
import { RAISED_RATE_LIMITS } from '../../dev/raised-rate-limits.js';
import { startLoopbackServer } from '../support/loopback-server.js';
import { uploadPhoto } from '../support/photos.js';
import { startTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';
import { waitUntil } from '../support/wait-until.js';

const EMPTY_FIELDS = { serviceCode: null, description: '', confidence: null, attributes: {} };

const server = await startTestServer();
afterAll(server.stop);

const { fakeVision } = server.environment;
afterEach(() => fakeVision.setFault(null));

const user = await createUser(server);
const [graffitiScene] = SCENES;
const { photoUrl } = await uploadPhoto(user, await readScenePhoto(graffitiScene.name));

it.each(SCENES)('drafts a request from the $name photo', async (scene) => {
  const photo = await uploadPhoto(user, await readScenePhoto(scene.name));

  const response = await user.api.post('/analyze').send({ photoUrl: photo.photoUrl });

  expect(response.body).toEqual({
    outcome: 'drafted',
    serviceCode: scene.serviceCode,
    description: scene.descriptions.en,
    englishDescription: null,
    confidence: 0.93,
    attributes: scene.attributes,
    isEmergency: false,
    hasPeople: false,
  });
});

it.each(['es', 'zh-Hant', 'fil'])('drafts in %s and in English', async (language) => {
  const response = await user.api.post('/analyze').send({ photoUrl, language });

  expect(response.body).toMatchObject({
    description: graffitiScene.descriptions[language],
    englishDescription: graffitiScene.descriptions.en,
  });
});

it.each([
  ['http_500', { ...EMPTY_FIELDS, outcome: 'failed' }],
  ['unknown_code', { ...EMPTY_FIELDS, outcome: 'failed' }],
  ['no_problem', { ...EMPTY_FIELDS, outcome: 'no_problem' }],
  ['low_confidence', { outcome: 'drafted', confidence: 0.3 }],
  ['emergency', { outcome: 'drafted', isEmergency: true }],
  ['people', { outcome: 'drafted', hasPeople: true }],
])('reports the model behavior %s with status 200', async (fault, expectedFields) => {
  fakeVision.setFault(fault);

  const response = await user.api.post('/analyze').send({ photoUrl });

  expect(response.status).toBe(200);
  expect(response.body).toMatchObject(expectedFields);
});

it('aborts the model call when the client disconnects', async () => {
  fakeVision.setFault('delay_30s');
  const request = user.api.post('/analyze').send({ photoUrl });
  request.end(() => {});
  await waitUntil(() => fakeVision.getPendingCallCount() === 1);

  request.abort();

  // The poll ends well before the server's own timeout would abort the call.
  await expect.poll(fakeVision.getPendingCallCount, { timeout: 10_000 }).toBe(0);
});

it('requires a bearer token', async () => {
  const response = await server.api.post('/analyze').send({ photoUrl });

  expect(response.body.code).toBe('unauthorized');
});

it("rejects another user's photo", async () => {
  const otherUser = await createUser(server);

  const response = await otherUser.api.post('/analyze').send({ photoUrl });

  expect(response.body.code).toBe('photo_not_found');
});

it('never fetches photoUrl', async () => {
  const photoHost = await startLoopbackServer((_request, response) => response.end());

  const response = await user.api.post('/analyze').send({ photoUrl: `${photoHost.url}/a.jpg` });

  expect(response.body.code).toBe('photo_not_found');
  expect(photoHost.requests).toHaveLength(0);
});

it("rejects an analysis past the user's daily limit", async () => {
  const rateLimits = { ...RAISED_RATE_LIMITS, analysesPerUser: 1 };
  const limitedServer = await startTestServer({ environment: server.environment, rateLimits });
  onTestFinished(limitedServer.stop);
  const limitedUser = await createUser(limitedServer);
  const photo = await uploadPhoto(limitedUser);
  await limitedUser.api.post('/analyze').send(photo).expect(200);

  const response = await limitedUser.api.post('/analyze').send(photo);

  expect(response.body.code).toBe('rate_limited');
});
