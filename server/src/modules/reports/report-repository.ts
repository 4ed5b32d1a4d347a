import { and, desc, eq, max, type SQL, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database.js';
import { reports } from '../../db/schema/reports.js';
import type { ReportCursor } from './report-cursor.js';
import { REPORT_JSON, type StoredReport } from './report-json.js';
import type { ReportFilter } from './report-schemas.js';

const FILTER_CONDITIONS: Record<ReportFilter, SQL> = {
  all: sql`true`,
  not_sent: sql`${reports.deliveryState} <> 'submitted'`,
  open: sql`${reports.deliveryState} = 'submitted' and ${reports.cityStatus} <> 'closed'`,
  closed: sql`${reports.cityStatus} = 'closed'`,
};

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

type GetReportQuery = (db: Queryable) => {
  execute(placeholders: Record<string, unknown>): Promise<{ report: StoredReport }[]>;
};

/** Selects up to `limit` reports of `userId` that meet `conditions`, newest first. */
function defineReportQuery(name: string, ...conditions: SQL[]): GetReportQuery {
  return definePreparedQuery((db) =>
    db
      .select({ report: REPORT_JSON })
      .from(reports)
      .where(and(eq(reports.userId, sql.placeholder('userId')), ...conditions))
      .orderBy(desc(reports.createdAt), desc(reports.id))
      .limit(sql.placeholder('limit'))
      .prepare(name),
  );
}

function definePageQuery(filter: ReportFilter): GetReportQuery {
  const cursor = sql`(${sql.placeholder('createdAt')}::timestamptz, ${sql.placeholder('id')}::uuid)`;
  const isAfterCursor = sql`(${reports.createdAt}, ${reports.id}) < ${cursor}`;
  return defineReportQuery(`list_reports_${filter}`, isAfterCursor, FILTER_CONDITIONS[filter]);
}

const PAGE_QUERIES = {
  all: definePageQuery('all'),
  not_sent: definePageQuery('not_sent'),
  open: definePageQuery('open'),
  closed: definePageQuery('closed'),
};

export interface ReportListQuery {
  filter: ReportFilter;
  cursor?: ReportCursor;
  limit: number;
}

/** Lists a user's reports, newest first. */
export async function listStoredReports(
  db: Queryable,
  userId: string,
  { filter, cursor, limit }: ReportListQuery,
): Promise<StoredReport[]> {
  const sortKey = cursor ?? { createdAt: 'infinity', id: MAX_UUID };
  const rows = await PAGE_QUERIES[filter](db).execute({ userId, limit, ...sortKey });
  return rows.map(({ report }) => report);
}

const getQueryByIds = defineReportQuery(
  'find_reports_by_ids',
  sql`${reports.id} = any(${sql.placeholder('ids')})`,
);
const getQueryByToken = defineReportQuery(
  'find_reports_by_token',
  eq(reports.cityToken, sql.placeholder('token')),
);

export type ReportSelector = { id: string | string[] } | { token: string };

export async function findStoredReports(
  db: Queryable,
  userId: string,
  selector: ReportSelector,
): Promise<StoredReport[]> {
  // LIMIT NULL is no limit.
  const placeholders = { userId, limit: null };
  const rows =
    'token' in selector
      ? await getQueryByToken(db).execute({ ...placeholders, token: selector.token })
      : await getQueryByIds(db).execute({ ...placeholders, ids: [selector.id].flat() });
  return rows.map(({ report }) => report);
}

/** Lists a user's open reports, least recently refreshed first. */
export async function listOpenReportIds(
  db: Queryable,
  userId: string,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ id: reports.id })
    .from(reports)
    .where(and(eq(reports.userId, userId), FILTER_CONDITIONS.open))
    .orderBy(sql`${reports.lastRefreshedAt} nulls first`, desc(reports.createdAt))
    .limit(limit);
  return rows.map(({ id }) => id);
}

interface ReportTotals {
  counts: Record<ReportFilter, number>;
  lastSyncedAt: Date | null;
}

export async function getReportTotals(db: Queryable, userId: string): Promise<ReportTotals> {
  const countReports = (filter: ReportFilter): SQL<number> =>
    sql`count(*) filter (where ${FILTER_CONDITIONS[filter]})`.mapWith(Number);
  const [totals] = await db
    .select({
      counts: {
        all: countReports('all'),
        not_sent: countReports('not_sent'),
        open: countReports('open'),
        closed: countReports('closed'),
      },
      lastSyncedAt: max(reports.lastSyncedAt),
    })
    .from(reports)
    .where(eq(reports.userId, userId));
  if (!totals) throw new Error('The report totals query returned no row');
  return totals;
}
