import { eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Queryable } from '../../../db/database.js';
import { type ReportRow, reports, statusEvents } from '../../../db/schema/reports.js';
import { getClosureReason } from '../closure-reason.js';

const TICKET_COLUMNS = {
  id: reports.id,
  cityRequestId: reports.cityRequestId,
  cityToken: reports.cityToken,
  cityStatus: reports.cityStatus,
  statusNote: reports.statusNote,
  cityUpdatedAt: reports.cityUpdatedAt,
};

interface Match {
  report: Pick<ReportRow, keyof typeof TICKET_COLUMNS>;
  record: CityRequest;
}

/** The SQL condition that a report's ticket is one of `records`. */
export function buildTicketCondition(records: CityRequest[]): SQL | undefined {
  const ids = records.flatMap(({ id }) => id ?? []);
  const tokens = records.flatMap(({ token }) => token ?? []);
  return or(inArray(reports.cityRequestId, ids), inArray(reports.cityToken, tokens));
}

/**
 * Copies each record's id and status to the report that has its id or token, and adds a status
 * event where the status or the note changed. The statement count does not depend on `records`.
 */
export async function applyCityRequests(db: Queryable, records: CityRequest[]): Promise<void> {
  await db.transaction(async (transaction) => {
    const lockedReports = await transaction
      .select(TICKET_COLUMNS)
      .from(reports)
      .where(buildTicketCondition(records))
      .orderBy(reports.id)
      .for('no key update');
    const matches = lockedReports.flatMap((report): Match[] => {
      const record = records.find((candidate) => isTicketOf({ report, record: candidate }));
      return record && !isOutdated({ report, record }) ? [{ report, record }] : [];
    });
    if (matches.length > 0) await updateReports(transaction, matches);

    const events = matches.filter(hasStatusChanged).map(({ report, record }) => ({
      reportId: report.id,
      ...getStatusFields(record),
      at: record.updatedAt ?? new Date(),
    }));
    if (events.length > 0) await transaction.insert(statusEvents).values(events);
  });
}

function isTicketOf({ report, record }: Match): boolean {
  if (report.cityRequestId && record.id) return report.cityRequestId === record.id;
  return report.cityToken !== null && report.cityToken === record.token;
}

/** A page of the sync and a direct read of the same ticket can arrive in either order. */
function isOutdated({ report, record }: Match): boolean {
  return (record.updatedAt?.getTime() ?? 0) < (report.cityUpdatedAt?.getTime() ?? 0);
}

function hasStatusChanged({ report, record }: Match): boolean {
  return report.cityStatus !== record.status || report.statusNote !== record.statusNote;
}

function getStatusFields({
  status,
  statusNote,
}: CityRequest): Pick<ReportRow, 'cityStatus' | 'statusNote' | 'closureReason'> {
  const closureReason = status === 'closed' ? getClosureReason(statusNote) : null;
  return { cityStatus: status, statusNote, closureReason };
}

async function updateReports(transaction: Queryable, matches: Match[]): Promise<void> {
  const rows = matches.map(({ report, record }) => ({
    id: report.id,
    cityRequestId: report.cityRequestId ?? record.id,
    cityUpdatedAt: record.updatedAt,
    ...getStatusFields(record),
  }));
  await transaction
    .update(reports)
    .set({
      cityRequestId: sql`source."cityRequestId"`,
      cityUpdatedAt: sql`source."cityUpdatedAt"`,
      cityStatus: sql`source."cityStatus"`,
      statusNote: sql`source."statusNote"`,
      closureReason: sql`source."closureReason"`,
      lastSyncedAt: new Date(),
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)}) as source(
        id uuid, "cityRequestId" text, "cityUpdatedAt" timestamptz,
        "cityStatus" city_status, "statusNote" text, "closureReason" closure_reason
      )`,
    )
    .where(eq(reports.id, sql`source.id`));
}
