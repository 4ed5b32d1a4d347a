import { and, desc, eq, inArray, max, type SQL, sql } from 'drizzle-orm';
import { definePreparedQuery, type Queryable } from '../../db/database.js';
import { type ReportRow, reports, statusEvents } from '../../db/schema/reports.js';
import type { ReportCursor } from './report-cursor.js';
import type { ReportFilter, StatusEvent } from './report-schemas.js';

type StatusEventJson = Omit<StatusEvent, 'reportId' | 'at'> & { at: string };

const REPORT_COLUMNS = {
  id: reports.id,
  userId: reports.userId,
  photoId: reports.photoId,
  serviceCode: reports.serviceCode,
  serviceName: reports.serviceName,
  description: reports.description,
  englishDescription: reports.englishDescription,
  aiDescription: reports.aiDescription,
  aiConfidence: reports.aiConfidence,
  attributes: reports.attributes,
  lat: reports.lat,
  lng: reports.lng,
  address: reports.address,
  neighborhood: reports.neighborhood,
  district: reports.district,
  anonymous: reports.anonymous,
  previousCityRequestId: reports.previousCityRequestId,
  capturedAt: reports.capturedAt,
  createdAt: reports.createdAt,
  deliveryState: reports.deliveryState,
  deferralCount: reports.deferralCount,
  errorCode: reports.errorCode,
  errorMessage: reports.errorMessage,
  submittedAt: reports.submittedAt,
  cityRequestId: reports.cityRequestId,
  cityToken: reports.cityToken,
  cityStatus: reports.cityStatus,
  statusNote: reports.statusNote,
  closureReason: reports.closureReason,
  lastSyncedAt: reports.lastSyncedAt,
};

const REPORT_SELECTION = {
  ...REPORT_COLUMNS,
  statusEvents: sql<StatusEventJson[]>`(
    select coalesce(json_agg(json_build_object(
      'id', id, 'cityStatus', city_status, 'statusNote', status_note,
      'closureReason', closure_reason, 'at', at
    ) order by sequence_number), '[]')
    from ${statusEvents} where report_id = ${reports}.id
  )`,
};

/** The columns of a report that its owner sees, with its status events. */
export type StoredReport = Pick<ReportRow, keyof typeof REPORT_COLUMNS> & {
  statusEvents: StatusEventJson[];
};

const FILTER_CONDITIONS: Record<ReportFilter, SQL> = {
  all: sql`true`,
  not_sent: sql`${reports.deliveryState} <> 'submitted'`,
  open: sql`${reports.deliveryState} = 'submitted' and ${reports.cityStatus} <> 'closed'`,
  closed: sql`${reports.cityStatus} = 'closed'`,
};

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

interface PageQuery {
  execute(placeholders: Record<string, unknown>): Promise<StoredReport[]>;
}

function definePageQuery(filter: ReportFilter): (db: Queryable) => PageQuery {
  const cursor = sql`(${sql.placeholder('createdAt')}::timestamptz, ${sql.placeholder('id')}::uuid)`;
  return definePreparedQuery((db) =>
    db
      .select(REPORT_SELECTION)
      .from(reports)
      .where(
        and(
          eq(reports.userId, sql.placeholder('userId')),
          sql`(${reports.createdAt}, ${reports.id}) < ${cursor}`,
          FILTER_CONDITIONS[filter],
        ),
      )
      .orderBy(desc(reports.createdAt), desc(reports.id))
      .limit(sql.placeholder('limit'))
      .prepare(`list_reports_${filter}`),
  );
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
export function listStoredReports(
  db: Queryable,
  userId: string,
  { filter, cursor, limit }: ReportListQuery,
): Promise<StoredReport[]> {
  const sortKey = cursor ?? { createdAt: 'infinity', id: MAX_UUID };
  return PAGE_QUERIES[filter](db).execute({ userId, limit, ...sortKey });
}

export type ReportSelector = { id: string | string[] } | { token: string };

export async function findStoredReports(
  db: Queryable,
  userId: string,
  selector: ReportSelector,
): Promise<StoredReport[]> {
  const condition =
    'token' in selector
      ? eq(reports.cityToken, selector.token)
      : inArray(reports.id, [selector.id].flat());
  return db
    .select(REPORT_SELECTION)
    .from(reports)
    .where(and(eq(reports.userId, userId), condition))
    .orderBy(desc(reports.createdAt), desc(reports.id));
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
