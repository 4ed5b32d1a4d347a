import { max } from 'date-fns/max';
import type { Dependencies } from '../../dependencies.js';
import { HttpError } from '../../http/http-error.js';
import { getCityState } from '../city/city-state-repository.js';
import { formatReport } from './format-report.js';
import { encodeReportCursor } from './report-cursor.js';
import {
  findStoredReports,
  getReportTotals,
  listStoredReports,
  type ReportListQuery,
  type ReportSelector,
} from './report-repository.js';
import type { Report, ReportPage, ReportSummary } from './report-schemas.js';

type HistoryDependencies = Pick<Dependencies, 'db' | 'config'>;

export async function getReportPage(
  { db, config }: HistoryDependencies,
  userId: string,
  query: ReportListQuery,
): Promise<ReportPage> {
  // One extra row shows whether another page exists.
  const rows = await listStoredReports(db, userId, { ...query, limit: query.limit + 1 });
  const items = rows.slice(0, query.limit).map((row) => formatReport(row, config.PUBLIC_URL));
  const lastItem = rows.length > query.limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem && encodeReportCursor(lastItem) };
}

export async function findOwnReports(
  { db, config }: HistoryDependencies,
  userId: string,
  selector: ReportSelector,
): Promise<Report[]> {
  const rows = await findStoredReports(db, userId, selector);
  return rows.map((row) => formatReport(row, config.PUBLIC_URL));
}

/** Throws the same 404 HttpError for an unknown report and for another user's. */
export async function getOwnReport(
  dependencies: HistoryDependencies,
  userId: string,
  selector: ReportSelector,
): Promise<Report> {
  const [report] = await findOwnReports(dependencies, userId, selector);
  if (!report) {
    const message = `No report of this user matches ${JSON.stringify(selector)}`;
    throw new HttpError(404, 'not_found', message);
  }
  return report;
}

export async function getReportSummary(
  { db }: HistoryDependencies,
  userId: string,
): Promise<ReportSummary> {
  const [{ counts, lastSyncedAt }, { syncCompletedAt }] = await Promise.all([
    getReportTotals(db, userId),
    getCityState(db),
  ]);
  const checkTimes = [lastSyncedAt, syncCompletedAt].filter((time) => time !== null);
  return { counts, lastCheckedAt: checkTimes.length > 0 ? max(checkTimes) : null };
}
