import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { type ReportRow, reports, statusEvents } from '../../db/schema/reports.js';
import type { Report, StatusEvent } from './report-schemas.js';

/** A report without the fields that `formatReport` derives, and with their sources. */
export type StoredReport = Omit<Report, 'status' | 'pendingReason' | 'photoUrl'> &
  Pick<ReportRow, 'deliveryState' | 'deferralCount'>;

function buildJsonObject<T>(fields: Record<keyof T, SQLWrapper>): SQL<T> {
  const pairs = Object.entries<SQLWrapper>(fields).map(
    ([name, value]) => sql`${sql.raw(`'${name}'`)}, ${value}`,
  );
  return sql`json_build_object(${sql.join(pairs, sql`, `)})`;
}

function formatUtcTime(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const STATUS_EVENT_JSON = buildJsonObject<StatusEvent>({
  id: statusEvents.id,
  reportId: statusEvents.reportId,
  cityStatus: statusEvents.cityStatus,
  statusNote: statusEvents.statusNote,
  closureReason: statusEvents.closureReason,
  at: formatUtcTime(statusEvents.at),
});

/** One JSON value for each report, which Node parses much faster than as many columns. */
export const REPORT_JSON = buildJsonObject<StoredReport>({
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
  deliveryState: reports.deliveryState,
  deferralCount: reports.deferralCount,
  errorCode: reports.errorCode,
  errorMessage: reports.errorMessage,
  cityRequestId: reports.cityRequestId,
  cityToken: reports.cityToken,
  cityStatus: reports.cityStatus,
  statusNote: reports.statusNote,
  closureReason: reports.closureReason,
  capturedAt: formatUtcTime(reports.capturedAt),
  createdAt: formatUtcTime(reports.createdAt),
  submittedAt: formatUtcTime(reports.submittedAt),
  lastSyncedAt: formatUtcTime(reports.lastSyncedAt),
  statusEvents: sql`array(
    select ${STATUS_EVENT_JSON} from ${statusEvents}
    where ${statusEvents.reportId} = ${reports.id} order by ${statusEvents.sequenceNumber}
  )`,
});
