import { subHours } from 'date-fns/subHours';
import { describe, expect, it } from 'vitest';
import { deliveryAttempts } from '../../src/db/schema/reports.js';
import { reconcileReports } from '../../src/modules/reports/delivery/reconcile-reports.js';
import { waitForEmptyQueue } from '../support/delivery-jobs.js';
import { startReportFixture } from '../support/report-fixture.js';
import {
  addOtherTickets,
  createSubmittedReport,
  createUnconfirmedReport,
  expireDeadline,
  getReport,
  getReportTickets,
  queuePostFaults,
  REPORT_FIELDS,
  resubmitReport,
  syncCity,
  updateReportRow,
  waitForReport,
} from '../support/reports.js';
import { waitUntil } from '../support/wait-until.js';

const fixture = await startReportFixture();
const { server, fakeCity, user } = fixture;

/** Runs the reconciliation without the status sync, and any POST that it causes. */
async function reconcileReport(report) {
  await reconcileReports(server.dependencies, new AbortController().signal);
  await waitForEmptyQueue(server);
  return getReport(user, report);
}

async function reconcileAfterWindow(report) {
  await expireDeadline(server, report);
  return reconcileReport(report);
}

it.each(['accept_then_drop', 'accept_then_500', 'accept_then_html'] as const)(
  'adopts the ticket after %s without a second POST',
  async (fault) => {
    const report = await createUnconfirmedReport(fixture, fault);

    const result = await reconcileAfterWindow(report);

    expect(result).toMatchObject({
      status: 'submitted',
      cityRequestId: fakeCity.getTickets()[0].id,
    });
    expect(fakeCity.getReceivedRequests()).toHaveLength(1);
  },
);

it.each(['unavailable_503', 'html_200'] as const)(
  'posts again after %s once the window has ended',
  async (fault) => {
    const report = await createUnconfirmedReport(fixture, fault);

    const result = await reconcileAfterWindow(report);

    expect(fakeCity.getTickets()).toMatchObject([{ token: result.cityToken }]);
  },
);

it('does not post again within the window', async () => {
  const report = await createUnconfirmedReport(fixture, 'unavailable_503');

  const result = await reconcileReport(report);

  expect(result).toEqual(report);
});

it('does not post again when the window ends during the listing', async () => {
  const report = await createUnconfirmedReport(fixture, 'unavailable_503');
  const faults = ['hang' as const];
  fakeCity.setFaultSelector(() => faults.shift());
  const result = reconcileReport(report);
  await waitUntil(() => faults.length === 0);

  await updateReportRow(server, report, { dueAt: new Date() });
  fakeCity.releaseHangingCalls();

  expect(await result).toEqual(report);
});

describe('after three attempts without a ticket', () => {
  async function exhaustAttempts() {
    const report = await createUnconfirmedReport(fixture, 'unavailable_503');
    queuePostFaults(fakeCity, 'unavailable_503', 'unavailable_503');
    await reconcileAfterWindow(report);
    await reconcileAfterWindow(report);
    return reconcileAfterWindow(report);
  }

  it('fails the report and keeps its content', async () => {
    const report = await exhaustAttempts();

    expect(report).toMatchObject({
      ...REPORT_FIELDS,
      status: 'failed',
      errorCode: 'delivery_unconfirmed',
    });
    expect(fakeCity.getReceivedRequests()).toHaveLength(3);
  });

  it('delivers the report at the first listing after Retry', async () => {
    const report = await resubmitReport(user, await exhaustAttempts());

    const result = await reconcileReport(report);

    expect(fakeCity.getTickets()).toMatchObject([{ token: result.cityToken }]);
  });

  it('delivers the report without a listing when Retry is over 24 hours later', async () => {
    const report = await exhaustAttempts();
    await server.db.update(deliveryAttempts).set({ startedAt: subHours(new Date(), 25) });

    await resubmitReport(user, report);

    const { cityToken } = await waitForReport(user, report, { status: 'submitted' });
    expect(fakeCity.getTickets()).toMatchObject([{ token: cityToken }]);
  });
});

describe('the listing', () => {
  it.each([
    ['an error list with status 200', [{ code: 500, description: 'Error.' }]],
    ['an unknown error format with status 200', [{ error: 'Search is unavailable.' }]],
    ['the same full page for every page number', Array(50).fill({ token: 'other' })],
  ])('causes no POST when it returns %s', async (_name, body) => {
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop');
    fakeCity.setFaultSelector(() => ({ status: 200, body }));

    await expect(reconcileAfterWindow(report)).rejects.toThrow();

    expect(await getReport(user, report)).toEqual(report);
  });

  it('causes no POST while it shows the ticket with neither id nor token', async () => {
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop');
    const [{ description }] = fakeCity.getTickets();
    fakeCity.setFaultSelector(() => ({ status: 200, body: [{ description }] }));

    await reconcileAfterWindow(report);

    expect(fakeCity.getReceivedRequests()).toHaveLength(1);
  });

  it('finds a ticket that moves to page 1 while later pages are read', async () => {
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop');
    const [ticket] = fakeCity.getTickets();
    addOtherTickets(fakeCity, 120);
    fakeCity.setFaultSelector(({ query }) => {
      if (query.page === '2' && ticket.status === 'open') {
        fakeCity.closeTicket(ticket.token, 'duplicate');
      }
      return 'ignored_page_size';
    });

    const result = await reconcileAfterWindow(report);

    expect(result.cityToken).toBe(ticket.token);
  });

  it('is read once for several reports', async () => {
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop');
    await createUnconfirmedReport(fixture, 'accept_then_500');

    await reconcileReport(report);

    expect(fakeCity.getCalls().filter(({ method }) => method === 'GET')).toHaveLength(1);
  });
});

describe.each([
  ['with a correlation id', REPORT_FIELDS.description],
  ['that is too long for a correlation id', 'Graffiti. '.repeat(400)],
])('a description %s', (_name, description) => {
  it("does not match an earlier report's ticket", async () => {
    await createSubmittedReport(user, { description });
    const report = await createUnconfirmedReport(fixture, 'unavailable_503', { description });

    const result = await reconcileAfterWindow(report);

    expect(getReportTickets(fakeCity, report)).toMatchObject([{ token: result.cityToken }]);
  });

  it("does not match another resident's older ticket", async () => {
    addOtherTickets(fakeCity, 1, {
      description,
      requestedAt: subHours(new Date(), 1),
      updatedAt: new Date(),
    });
    const report = await createUnconfirmedReport(fixture, 'unavailable_503', { description });

    await syncCity(server);

    expect(await getReport(user, report)).toEqual(report);
  });

  it('matches its ticket after the city changed the whitespace', async () => {
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop', { description });
    await fakeCity.setFault('changed_whitespace');

    const result = await reconcileReport(report);

    expect(result.status).toBe('submitted');
  });

  it('matches the right one of two unconfirmed reports', async () => {
    await createUnconfirmedReport(fixture, 'unavailable_503', { description });
    const report = await createUnconfirmedReport(fixture, 'accept_then_drop', {
      description,
      lat: 37.77,
    });

    const result = await reconcileReport(report);

    expect(fakeCity.getTickets()).toMatchObject([{ token: result.cityToken }]);
  });
});

describe('a ticket that the city lists after it rejected the repeated POST', () => {
  async function createFailedReportWithTicket() {
    const report = await createUnconfirmedReport(fixture, 'unavailable_503');
    queuePostFaults(fakeCity, 'reject_400');
    await reconcileAfterWindow(report);
    const description = String(fakeCity.getReceivedRequests()[0].description);
    const [ticket] = addOtherTickets(fakeCity, 1, { description });
    return { report, ticket };
  }

  it('is adopted by the status sync', async () => {
    const { report, ticket } = await createFailedReportWithTicket();

    await syncCity(server);

    expect(await getReport(user, report)).toMatchObject({
      status: 'submitted',
      cityToken: ticket.token,
      errorCode: null,
    });
  });

  it('is adopted after Edit and Retry', async () => {
    const { report, ticket } = await createFailedReportWithTicket();
    await resubmitReport(user, report, { description: 'The corrected description.' });
    await waitForEmptyQueue(server);

    const result = await reconcileReport(report);

    expect(result.cityToken).toBe(ticket.token);
    expect(fakeCity.getTickets()).toHaveLength(1);
  });
});
