import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { FakeCity } from '../../dev/fake-city/fake-city.js';
import type { CallFault } from '../../dev/fake-city/faults.js';
import type { Ticket } from '../../dev/fake-city/ticket-store.js';
import { type ReportRow, reports } from '../../src/db/schema/reports.js';
import { runSync } from '../../src/jobs/sync-worker.js';
import type { Report } from '../../src/modules/reports/report-schemas.js';
import { uploadPhoto } from './photos.js';
import type { TestServer } from './test-server.js';
import type { TestUser } from './users.js';
import { waitUntil } from './wait-until.js';

export const REPORT_FIELDS = {
  serviceCode: 'input:Graffiti',
  description: 'Graffiti on the wall beside the entrance.',
  attributes: { 'input.graffiti.Request_type': 'building' },
  lat: 37.7604,
  lng: -122.4215,
  anonymous: true,
};

/** Uploads a photo and returns a valid body for POST /requests. */
export async function createSubmission(user: TestUser, fields: object = {}) {
  const { photoUrl } = await uploadPhoto(user);
  return { id: randomUUID(), photoUrl, ...REPORT_FIELDS, ...fields };
}

export function postReport(user: TestUser, submission: object) {
  return user.api.post('/requests').send(submission);
}

/** Returns the report as stored, without waiting for its delivery. */
export async function submitReport(user: TestUser, fields: object = {}): Promise<Report> {
  const response = await postReport(user, await createSubmission(user, fields)).expect(201);
  return response.body;
}

export async function createSubmittedReport(user: TestUser, fields: object = {}) {
  return waitForReport(user, await submitReport(user, fields), { status: 'submitted' });
}

export async function getReport(user: TestUser, { id }: { id: string }): Promise<Report> {
  const response = await user.api.get(`/requests/${id}`).expect(200);
  return response.body;
}

export function waitForReport(user: TestUser, { id }: { id: string }, expected: Partial<Report>) {
  return waitUntil(async () => {
    const report = await getReport(user, { id });
    const isMatch = Object.entries(expected).every(
      ([key, value]) => report[key as keyof Report] === value,
    );
    return isMatch ? report : undefined;
  });
}

export async function updateReportRow(
  server: Pick<TestServer, 'db'>,
  { id }: { id: string },
  fields: Partial<ReportRow>,
) {
  await server.db.update(reports).set(fields).where(eq(reports.id, id));
}

/** Ends the report's current wait: its backoff, its claim or its reconcile window. */
export function expireDeadline(server: Pick<TestServer, 'db'>, report: { id: string }) {
  return updateReportRow(server, report, { dueAt: new Date(0) });
}

export function syncCity(server: TestServer) {
  return runSync(server.dependencies, new AbortController().signal);
}

/** Returns the tickets that were filed with the report's photo. */
export function getReportTickets(fakeCity: FakeCity, { photoId }: { photoId: string }) {
  return fakeCity.getTickets().filter(({ fields }) => String(fields.media_url).endsWith(photoId));
}

/** Applies each fault to one POST, in order. */
export function queuePostFaults(fakeCity: FakeCity, ...faults: CallFault[]) {
  fakeCity.setFaultSelector(({ method }) => (method === 'POST' ? faults.shift() : null));
}

interface ReportContext {
  user: TestUser;
  fakeCity: FakeCity;
}

export async function createFailedReport(
  { user, fakeCity }: ReportContext,
  fault: CallFault = 'reject_400',
) {
  queuePostFaults(fakeCity, fault);
  return waitForReport(user, await submitReport(user), { status: 'failed' });
}

export async function createUnconfirmedReport(
  { user, fakeCity }: ReportContext,
  fault: CallFault,
  fields: object = {},
) {
  queuePostFaults(fakeCity, fault);
  return waitForReport(user, await submitReport(user, fields), { pendingReason: 'unconfirmed' });
}

/** Returns a queued report. The city refuses connections until the caller clears the fault. */
export async function createQueuedReport({ user, fakeCity }: ReportContext) {
  await fakeCity.setFault('refuse_connections');
  return waitForReport(user, await submitReport(user), { pendingReason: 'city_unavailable' });
}

/** Returns a report whose ticket exists, and whose POST waits for `releaseHangingCalls`. */
export async function createInFlightReport({ user, fakeCity }: ReportContext) {
  queuePostFaults(fakeCity, 'accept_then_hang');
  const report = await submitReport(user);
  await waitUntil(() => getReportTickets(fakeCity, report).length > 0);
  return report;
}

/** Adds tickets of other residents. */
export function addOtherTickets(
  fakeCity: FakeCity,
  ticketCount: number,
  fields: Partial<Ticket> = {},
) {
  const { serviceCode, lat, lng } = REPORT_FIELDS;
  return Array.from({ length: ticketCount }, () =>
    fakeCity.addTicket({ serviceCode, lat, lng, ...fields }),
  );
}

/** Repeats the report's POST, as Retry does. */
export async function resubmitReport(
  user: TestUser,
  { id, photoUrl }: Report,
  fields: object = {},
): Promise<Report> {
  const response = await postReport(user, { ...REPORT_FIELDS, id, photoUrl, ...fields }).expect(
    201,
  );
  return response.body;
}
