import { beforeEach, expect, it } from 'vitest';
import { signInCodes } from '../../src/db/schema/auth.js';
import { dumpDatabase } from '../support/database-dump.js';
import { createImage, listPhotoFiles, postPhoto, uploadPhoto } from '../support/photos.js';
import {
  createSubmission,
  createSubmittedReport,
  getReport,
  postReport,
  submitReport,
  syncCity,
  waitForReport,
} from '../support/reports.js';
import { requestCode } from '../support/sign-in.js';
import { startTestServer, type TestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

let server: TestServer;
let user: TestUser;

beforeEach(async () => {
  server = await startTestServer();
  user = await createUser(server);
  return server.stop;
});

it('leaves no row about the user in any table', async () => {
  const report = await createSubmittedReport(user, { anonymous: false });
  await syncCity(server);

  await user.api.delete('/account').expect(204);

  const dump = await dumpDatabase(server.db);
  const userValues = [user.id, user.email, report.id, report.photoId, report.description];
  expect(userValues.filter((value) => dump.includes(value))).toEqual([]);
});

it('leaves no row that is keyed by the hash of the e-mail address', async () => {
  await requestCode(server, user.email);
  const [{ emailHash }] = await server.db.select().from(signInCodes);

  await user.api.delete('/account').expect(204);

  expect(await dumpDatabase(server.db)).not.toContain(emailHash);
});

it('leaves no queued job', async () => {
  await server.environment.fakeCity.setFault('refuse_connections');
  await waitForReport(user, await submitReport(user), { pendingReason: 'city_unavailable' });

  await user.api.delete('/account').expect(204);

  const { rows } = await server.db.execute("select id from pgboss.job where state = 'created'");
  expect(rows).toEqual([]);
});

it('leaves no photo file', async () => {
  await createSubmittedReport(user);
  await uploadPhoto(user);

  await user.api.delete('/account').expect(204);

  expect(await listPhotoFiles(server)).toEqual([]);
});

it('completes cleanly while uploads and submissions are in progress', async () => {
  const jpeg = await createImage().jpeg().toBuffer();
  const submissions = await Promise.all(Array.from({ length: 10 }, () => createSubmission(user)));
  const requests = submissions.flatMap((submission) => [
    postReport(user, submission),
    postPhoto(user, jpeg),
  ]);
  await Promise.race(requests);

  const responses = await Promise.all([user.api.delete('/account').expect(204), ...requests]);

  expect(responses.map(({ status }) => status)).not.toContain(500);
  expect(await listPhotoFiles(server)).toEqual([]);
});

it('revokes the bearer token', async () => {
  await user.api.delete('/account').expect(204);

  const response = await user.api.get('/account');

  expect(response.status).toBe(401);
});

it("keeps another user's report and photo", async () => {
  const otherUser = await createUser(server);
  const report = await createSubmittedReport(otherUser);

  await user.api.delete('/account').expect(204);

  expect(await getReport(otherUser, report)).toEqual(report);
  expect(await listPhotoFiles(server, report.photoId)).toHaveLength(2);
});
