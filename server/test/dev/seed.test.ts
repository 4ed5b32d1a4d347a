import { differenceInDays } from 'date-fns/differenceInDays';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { startFakeCity } from '../../dev/fake-city/fake-city.js';
import { seedDatabase } from '../../dev/seed/seed-database.js';
import { seedFakeCity } from '../../dev/seed/seed-fake-city.js';
import contacts from '../../src/data/contacts.json' with { type: 'json' };
import { users } from '../../src/db/schema/users.js';
import { createSession } from '../../src/modules/auth/session-service.js';
import { CLOSURE_REASONS } from '../../src/modules/reports/closure-reason.js';
import type { Report } from '../../src/modules/reports/report-schemas.js';
import { syncCity } from '../support/reports.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
afterAll(server.stop);
await seedDatabase(server.dependencies);
const [user] = await server.db.select().from(users);
const api = server.api.auth(await createSession(server.db, user!.id), { type: 'bearer' });

async function listReports(): Promise<Report[]> {
  return (await api.get('/requests').expect(200)).body.items;
}

it.each([
  { status: 'submitting', pendingReason: 'city_unavailable' },
  { status: 'submitted', cityRequestId: null },
  { status: 'failed', errorCode: 'city_rejected' },
  { status: 'failed', errorCode: 'city_access_refused' },
  ...CLOSURE_REASONS.map((closureReason) => ({ cityStatus: 'closed', closureReason })),
])('seeds a report with %o', async (expectedFields) => {
  expect(await listReports()).toContainEqual(expect.objectContaining(expectedFields));
});

it('seeds a report open for over 14 days whose supervisor has an e-mail address', async () => {
  const report = (await listReports()).find(
    ({ cityStatus, createdAt }) =>
      cityStatus === 'open' && differenceInDays(new Date(), createdAt) > 14,
  );

  expect(contacts.items).toContainEqual(
    expect.objectContaining({
      kind: 'supervisor',
      district: report!.district,
      email: expect.any(String),
    }),
  );
});

it('changes no report when it runs again', async () => {
  const previousReports = await listReports();

  await seedDatabase(server.dependencies);

  expect(await listReports()).toEqual(previousReports);
});

it('restores the ticket of each submitted report in a new fake city', async () => {
  const fakeCity = await startFakeCity();
  onTestFinished(fakeCity.close);
  const expectedTickets = (await listReports())
    .filter(({ status }) => status === 'submitted')
    .map((report) =>
      expect.objectContaining({
        token: report.cityToken,
        id: report.cityRequestId,
        statusNotes: report.statusNote,
      }),
    );

  await seedFakeCity(server.dependencies, fakeCity);

  expect(fakeCity.getTickets()).toEqual(expect.arrayContaining(expectedTickets));
});

it("adds one open pothole near the preview's device position", async () => {
  const query = { lat: 37.7604, lng: -122.4216, serviceCode: 'input:Pothole & Street Issues' };

  await seedFakeCity(server.dependencies, server.environment.fakeCity);
  await syncCity(server);

  const { body } = await api.get('/nearby-requests').query(query);
  expect(body.items).toHaveLength(1);
});

describe('a database whose photo files are in another checkout', () => {
  async function deleteSubmittedPhoto() {
    const report = (await listReports()).find(({ status }) => status === 'submitted')!;
    await server.dependencies.photoStorage.deletePhoto(report.photoId);
    return report;
  }

  it('gets the photo of a sample report again', async () => {
    const { photoId } = await deleteSubmittedPhoto();

    await seedDatabase(server.dependencies);

    expect((await api.get(`/photos/${photoId}`)).status).toBe(200);
  });

  it('gets its ticket restored without the photo', async () => {
    const { fakeCity } = server.environment;
    const { cityToken } = await deleteSubmittedPhoto();

    await seedFakeCity(server.dependencies, fakeCity);

    expect(fakeCity.getTickets()).toContainEqual(
      expect.objectContaining({ token: cityToken, photo: null }),
    );
  });
});
