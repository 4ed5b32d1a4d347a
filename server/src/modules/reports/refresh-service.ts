import { subMinutes } from 'date-fns/subMinutes';
import { and, eq, inArray, isNull, lte, or } from 'drizzle-orm';
import { runWithTimeout } from '../../clients/open311/run-with-timeout.js';
import { type ReportRow, reports } from '../../db/schema/reports.js';
import type { Dependencies } from '../../dependencies.js';
import { applyCityRequests } from './sync/apply-city-requests.js';

// Well under the app's 10 s request timeout.
const DIRECT_READ_TIMEOUT_MS = 4000;

/** The minimum time between two direct reads of a report, by the column that records them. */
const READ_INTERVAL_MINUTES = { lastRefreshedAt: 5, lastTokenLookupAt: 2 };

type ReadTimeColumn = keyof typeof READ_INTERVAL_MINUTES;

type TicketReader = (
  dependencies: Dependencies,
  report: ReportRow,
  signal: AbortSignal,
) => Promise<unknown>;

/** Reads the status of each report from the city, in order, while the rate limit allows. */
export function refreshReports(dependencies: Dependencies, reportIds: string[]): Promise<void> {
  return readDueTickets(dependencies, reportIds, 'lastRefreshedAt', readTicketStatus);
}

/** Asks the city for the request id of a report that has only a token. */
export function lookUpToken(dependencies: Dependencies, reportId: string): Promise<void> {
  return readDueTickets(dependencies, [reportId], 'lastTokenLookupAt', readTicketId);
}

/** A report that is not due, is past the rate limit or cannot be read keeps its stored status. */
async function readDueTickets(
  dependencies: Dependencies,
  reportIds: string[],
  column: ReadTimeColumn,
  readTicket: TicketReader,
): Promise<void> {
  const claimedReports = await claimDueReports(dependencies, reportIds, column);
  const reads = claimedReports.map(async (report) => {
    try {
      await runWithTimeout(DIRECT_READ_TIMEOUT_MS, (signal) =>
        readTicket(dependencies, report, signal),
      );
    } catch (error) {
      dependencies.logger.warn({ err: error, reportId: report.id }, 'Direct city read failed');
    }
  });
  await Promise.all(reads);
}

/** Takes a permit for each due report and records its read time, until a permit is denied. */
async function claimDueReports(
  { db, cityRateLimiter }: Dependencies,
  reportIds: string[],
  column: ReadTimeColumn,
): Promise<ReportRow[]> {
  const dueBefore = subMinutes(new Date(), READ_INTERVAL_MINUTES[column]);
  const isDue = and(
    eq(reports.deliveryState, 'submitted'),
    or(isNull(reports[column]), lte(reports[column], dueBefore)),
  );
  const dueRows = await db
    .select({ id: reports.id })
    .from(reports)
    .where(and(inArray(reports.id, reportIds), isDue));
  const dueIds = new Set(dueRows.map(({ id }) => id));
  const claimedReports: ReportRow[] = [];

  for (const reportId of reportIds.filter((id) => dueIds.has(id))) {
    if (!(await cityRateLimiter.requestPermit('directRead')).isGranted) break;
    // Only one of several concurrent requests gets the row.
    const rows = await db
      .update(reports)
      .set({ [column]: new Date() })
      .where(and(eq(reports.id, reportId), isDue))
      .returning();
    claimedReports.push(...rows);
  }
  return claimedReports;
}

async function readTicketId(
  { db, open311 }: Dependencies,
  report: ReportRow,
  signal: AbortSignal,
): Promise<string | null> {
  const cityRequestId = report.cityToken && (await open311.resolveToken(report.cityToken, signal));
  await db
    .update(reports)
    .set({ cityRequestId, lastSyncedAt: new Date() })
    .where(and(eq(reports.id, report.id), isNull(reports.cityRequestId)));
  return cityRequestId;
}

async function readTicketStatus(
  dependencies: Dependencies,
  report: ReportRow,
  signal: AbortSignal,
): Promise<void> {
  const { db, open311, cityRateLimiter } = dependencies;
  let { cityRequestId } = report;
  if (!cityRequestId) {
    cityRequestId = await readTicketId(dependencies, report, signal);
    if (!cityRequestId || !(await cityRateLimiter.requestPermit('directRead')).isGranted) return;
  }
  const record = await open311.getRequest(cityRequestId, signal);
  if (record) await applyCityRequests(db, [record]);
}
