import { subSeconds } from 'date-fns/subSeconds';
import { describe, expect, it } from 'vitest';
import { CLOSURE_NOTES } from '../../dev/fake-city/ticket-store.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  createFailedReport,
  createSubmittedReport,
  syncCity,
  updateReportRow,
} from '../support/reports.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

async function refreshReports(body?: object) {
  const response = await user.api.post('/requests/refresh').send(body).expect(200);
  return response.body.items;
}

async function lookUpToken({ cityToken }) {
  const response = await user.api.get(`/tokens/${cityToken}`).expect(200);
  return response.body;
}

function countCalls(pathPrefix: string) {
  return fakeCity.getCalls().filter(({ path }) => path.startsWith(pathPrefix)).length;
}

describe('POST /requests/refresh', () => {
  it('reads a closure from the city while the sync is turned off', async () => {
    const report = await createSubmittedReport(user);
    const ticket = fakeCity.closeTicket(report.cityToken, 'resolved');

    const items = await refreshReports();

    const status = { cityStatus: 'closed', statusNote: CLOSURE_NOTES.resolved };
    expect(items).toMatchObject([{ cityRequestId: ticket.id, ...status, statusEvents: [status] }]);
  });

  it('reads the city at the first refresh after a sync', async () => {
    await createSubmittedReport(user);
    await syncCity(server);

    await refreshReports();

    expect(countCalls('/requests/')).toBe(1);
  });

  it.each([
    [270, 0],
    [300, 1],
  ])('makes, %i s after the last refresh, %i city calls', async (ageSeconds, callCount) => {
    const report = await createSubmittedReport(user);
    await updateReportRow(server, report, { lastRefreshedAt: subSeconds(new Date(), ageSeconds) });

    await refreshReports();

    expect(countCalls('/requests/')).toBe(callCount);
  });

  it('reads a report once for concurrent refreshes', async () => {
    await createSubmittedReport(user);

    await Promise.all([1, 2, 3, 4, 5].map(() => refreshReports()));

    expect(countCalls('/requests/')).toBe(1);
  });

  it('reads only the report that the body names', async () => {
    const { id } = await createSubmittedReport(user);
    await createSubmittedReport(user);

    const items = await refreshReports({ id });

    expect(items).toMatchObject([{ id, cityStatus: 'open' }]);
    expect(countCalls('/requests/')).toBe(1);
  });

  it('skips closed and failed reports', async () => {
    const report = await createSubmittedReport(user);
    fakeCity.closeTicket(report.cityToken, 'resolved');
    await syncCity(server);
    await createFailedReport(fixture);

    const items = await refreshReports();

    expect(items).toEqual([]);
  });

  it.each(['hang', 'html_200', 'refuse_connections'] as const)(
    'returns the stored status during the city fault %s',
    async (fault) => {
      const report = await createSubmittedReport(user);
      await fakeCity.setFault(fault);

      const items = await refreshReports();

      expect(items).toEqual([report]);
    },
  );

  it('keeps a closure when the city answers with an undated open record', async () => {
    const report = await createSubmittedReport(user);
    const { id } = fakeCity.closeTicket(report.cityToken, 'resolved');
    await syncCity(server);
    fakeCity.setFaultSelector(() => ({
      status: 200,
      body: [{ service_request_id: id, status: 'open' }],
    }));

    const items = await refreshReports({ id: report.id });

    expect(items).toMatchObject([{ cityStatus: 'closed' }]);
  });
});

describe('GET /tokens/:token', () => {
  it('stores the request id', async () => {
    const report = await createSubmittedReport(user);

    const { cityRequestId } = await lookUpToken(report);

    expect(cityRequestId).toBe(fakeCity.getTickets()[0].id);
  });

  it.each([null, 'pending_token_404'] as const)(
    'keeps a pending token with fault %s',
    async (fault) => {
      await fakeCity.setFault('slow_token');
      const report = await createSubmittedReport(user);
      fakeCity.setFaultSelector(() => fault);

      const result = await lookUpToken(report);

      expect(result).toMatchObject({
        status: 'submitted',
        cityToken: report.cityToken,
        cityRequestId: null,
      });
    },
  );

  it.each([
    [90, 0],
    [120, 1],
  ])('makes, %i s after the last lookup, %i city calls', async (ageSeconds, callCount) => {
    const report = await createSubmittedReport(user);
    await updateReportRow(server, report, {
      lastTokenLookupAt: subSeconds(new Date(), ageSeconds),
    });

    await lookUpToken(report);

    expect(countCalls('/tokens/')).toBe(callCount);
  });

  it('makes no city call once the request id is known', async () => {
    const report = await createSubmittedReport(user);
    await syncCity(server);

    await lookUpToken(report);

    expect(countCalls('/tokens/')).toBe(0);
  });
});
