import { expect, it } from 'vitest';
import { reports } from '../../src/db/schema/reports.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createFailedReport,
  createSubmittedReport,
  createUnconfirmedReport,
  syncCity,
} from '../support/reports.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

async function getPage(query = {}) {
  const { body } = await user.api.get('/requests').query(query).expect(200);
  return { ids: body.items.map(({ id }) => id), nextCursor: body.nextCursor };
}

async function createReportInEachStatus() {
  const closed = await createSubmittedReport(user);
  fakeCity.closeTicket(closed.cityToken, 'resolved');
  await syncCity(server);
  const open = await createSubmittedReport(user);
  const failed = await createFailedReport(fixture);
  const unconfirmed = await createUnconfirmedReport(fixture, 'unavailable_503');
  return { closed, open, failed, unconfirmed };
}

it.each([
  ['all', ['unconfirmed', 'failed', 'open', 'closed']],
  ['not_sent', ['unconfirmed', 'failed']],
  ['open', ['open']],
  ['closed', ['closed']],
])('lists the reports of filter %s, newest first', async (filter, statuses) => {
  const reportsByStatus = await createReportInEachStatus();

  const page = await getPage({ filter });

  expect(page.ids).toEqual(statuses.map((status) => reportsByStatus[status].id));
});

it('pages through reports that share a creation time', async () => {
  const created = await Promise.all([1, 2, 3, 4].map(() => createSubmittedReport(user)));
  await server.db.update(reports).set({ createdAt: new Date() });

  const firstPage = await getPage({ limit: 2 });
  const lastPage = await getPage({ limit: 2, cursor: firstPage.nextCursor });

  expect([...firstPage.ids, ...lastPage.ids].sort()).toEqual(created.map(({ id }) => id).sort());
  expect(lastPage.nextCursor).toBeUndefined();
});

it.each([
  ['cursor', 'page-2'],
  ['limit', '101'],
  ['limit', ''],
  ['filter', 'drafts'],
])('rejects %s=%s', async (name, value) => {
  const response = await user.api.get('/requests').query({ [name]: value });

  expect(response.status).toBe(400);
  expect(response.body.fields).toHaveProperty(name);
});

it('counts the reports of each filter', async () => {
  await createReportInEachStatus();

  const response = await user.api.get('/requests/summary');

  expect(response.body.counts).toEqual({ all: 4, not_sent: 2, open: 1, closed: 1 });
});

it.each([
  ['a sync', () => syncCity(server)],
  ['a refresh', () => user.api.post('/requests/refresh')],
])('advances lastCheckedAt after %s', async (_name, readCity) => {
  await createSubmittedReport(user);
  const startTime = Date.now();

  await readCity();

  const response = await user.api.get('/requests/summary');
  expect(Date.parse(response.body.lastCheckedAt)).toBeGreaterThanOrEqual(startTime);
});
