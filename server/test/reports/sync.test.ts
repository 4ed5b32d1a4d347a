import { subMinutes } from 'date-fns/subMinutes';
import { expect, it } from 'vitest';
import { CLOSURE_NOTES } from '../../dev/fake-city/ticket-store.js';
import { formatTicket } from '../../dev/fake-city/wire-format.js';
import {
  claimSync,
  getCityState,
  updateCityState,
} from '../../src/modules/city/city-state-repository.js';
import { CLOSURE_REASONS } from '../../src/modules/reports/closure-reason.js';
import { startReportFixture } from '../support/report-fixture.js';
import { addOtherTickets, createSubmittedReport, getReport, syncCity } from '../support/reports.js';

const { server, fakeCity, user } = await startReportFixture();

it('turns a token into a request id', async () => {
  const report = await createSubmittedReport(user);

  await syncCity(server);

  const [ticket] = fakeCity.getTickets();
  expect(await getReport(user, report)).toMatchObject({
    cityRequestId: ticket.id,
    cityStatus: 'open',
  });
});

it.each(CLOSURE_REASONS)('adds a status event for a closure with reason %s', async (reason) => {
  const report = await createSubmittedReport(user);
  await syncCity(server);
  const { updatedAt } = fakeCity.closeTicket(report.cityToken, reason);

  await syncCity(server);

  const status = { cityStatus: 'closed', statusNote: CLOSURE_NOTES[reason], closureReason: reason };
  expect(await getReport(user, report)).toMatchObject({
    ...status,
    statusEvents: [
      { cityStatus: 'open', closureReason: null },
      { ...status, at: updatedAt.toISOString() },
    ],
  });
});

it('adds one status event for repeated and concurrent reads of the same status', async () => {
  const report = await createSubmittedReport(user);

  await Promise.all([syncCity(server), syncCity(server), user.api.post('/requests/refresh')]);
  await syncCity(server);

  expect((await getReport(user, report)).statusEvents).toHaveLength(1);
});

it('ignores a record that is older than the stored one', async () => {
  const report = await createSubmittedReport(user);
  const oldRecord = formatTicket(fakeCity.getTickets()[0], fakeCity.url);
  await syncCity(server);
  fakeCity.closeTicket(report.cityToken, 'resolved');
  await syncCity(server);
  fakeCity.setFaultSelector(() => ({ status: 200, body: [oldRecord] }));

  await syncCity(server);

  expect((await getReport(user, report)).cityStatus).toBe('closed');
});

it('applies the records that follow malformed ones', async () => {
  const report = await createSubmittedReport(user);
  const record = formatTicket(fakeCity.closeTicket(report.cityToken, 'resolved'), fakeCity.url);
  const malformedRecords = [
    null,
    { service_request_id: {}, status: 7, lat: 'north', updated_datetime: [] },
    { ...record, token: 't', status: 'open', service_request_id: '1', address: 'NUL \0' },
  ];
  fakeCity.setFaultSelector(() => ({ status: 200, body: [...malformedRecords, record] }));

  await syncCity(server);

  expect((await getReport(user, report)).cityStatus).toBe('closed');
});

it('keeps the submitted category when the city changes the service code', async () => {
  await fakeCity.setFault('changed_service_code');
  const report = await createSubmittedReport(user);

  await syncCity(server);

  expect(await getReport(user, report)).toMatchObject({
    serviceCode: report.serviceCode,
    cityStatus: 'open',
  });
});

it.each([null, 'ignored_page_size'] as const)(
  'reads an update on a later page with fault %s',
  async (fault) => {
    await fakeCity.setFault(fault);
    const report = await createSubmittedReport(user);
    fakeCity.closeTicket(report.cityToken, 'resolved');
    addOtherTickets(fakeCity, 250);

    await syncCity(server);

    expect((await getReport(user, report)).cityStatus).toBe('closed');
  },
);

it('continues past a page that ends with an old request whose update time is malformed', async () => {
  const report = await createSubmittedReport(user);
  fakeCity.closeTicket(report.cityToken, 'resolved');
  const records = addOtherTickets(fakeCity, 200).map((ticket) =>
    formatTicket(ticket, fakeCity.url),
  );
  const malformedRecord = { requested_datetime: '2020-01-01T00:00:00Z', updated_datetime: 'today' };
  fakeCity.setFaultSelector(({ query }) =>
    query.page === '1' ? { status: 200, body: records.with(-1, malformedRecord) } : null,
  );

  await syncCity(server);

  expect((await getReport(user, report)).cityStatus).toBe('closed');
});

it('stops paging at the cursor', async () => {
  addOtherTickets(fakeCity, 500, { requestedAt: subMinutes(new Date(), 30) });

  await syncCity(server);

  expect(fakeCity.getCalls()).toHaveLength(1);
});

it('keeps the cursor when a later page is unreadable', async () => {
  const { syncCursor } = await getCityState(server.db);
  addOtherTickets(fakeCity, 250);
  fakeCity.setFaultSelector(({ query }) => (query.page === '2' ? 'unavailable_503' : null));

  await syncCity(server);

  expect(await getCityState(server.db)).toMatchObject({ syncCursor });
});

it('repeats a read that failed once', async () => {
  const report = await createSubmittedReport(user);
  const faults = ['html_200' as const];
  fakeCity.setFaultSelector(() => faults.shift());

  await syncCity(server);

  expect((await getReport(user, report)).cityStatus).toBe('open');
});

it('grants one of several concurrent claims of a due sync', async () => {
  await updateCityState(server.db, { syncClaimedAt: subMinutes(new Date(), 3) });

  const claims = await Promise.all([1, 2, 3].map(() => claimSync(server.db, 120_000)));

  expect(claims.filter(Boolean)).toHaveLength(1);
});
