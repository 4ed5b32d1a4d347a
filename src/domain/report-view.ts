import type { Address, AttributeValues, ErrorCode, Report, ReportFilter } from '@/domain/api-types';
import type { Position } from '@/domain/location';
import type { ReportStatus } from '@/domain/report-status';
import type { UnsentReport } from '@/domain/unsent-report';

export const REPORT_FILTERS: ReportFilter[] = ['all', 'not_sent', 'open', 'closed'];

export type PhotoSize = 'full' | 'thumbnail';

/** The copies of a report's photo. The first that exists is displayed. */
export type PhotoReference = Pick<
  UnsentReport,
  'photoFileName' | 'sourcePhotoUri' | 'uploadedPhoto'
>;

/** A report as lists and Report Detail display it, whether the phone or the server owns it. */
export interface ReportView {
  id: string;
  status: ReportStatus;
  pendingReason: Report['pendingReason'] | 'offline';
  /** Why the phone's last attempt to reach our server did not succeed. */
  sendErrorCode: ErrorCode | null;
  serviceCode: string | null;
  description: string;
  attributes: AttributeValues;
  position: Position | null;
  address: Address | null;
  photo: PhotoReference;
  anonymous: boolean;
  previousCityRequestId: string | null;
  capturedAt: string | null;
  createdAt: string;
  /** The server's record, with the city's status; null while the phone owns the report. */
  stored: Report | null;
}

export function createStoredView(report: Report): ReportView {
  const { lat, lng, address, neighborhood, district, photoId, photoUrl } = report;
  return {
    ...report,
    sendErrorCode: null,
    position: { lat, lng },
    address: { address, neighborhood, district },
    photo: { photoFileName: null, sourcePhotoUri: null, uploadedPhoto: { id: photoId, photoUrl } },
    stored: report,
  };
}

export function createUnsentView(report: UnsentReport, isOnline: boolean): ReportView {
  const isWaiting = report.status === 'submitting' && (!isOnline || report.errorCode !== null);
  return {
    ...report,
    pendingReason: isWaiting ? 'offline' : null,
    sendErrorCode: report.errorCode,
    position: report.location,
    photo: report,
    stored: null,
  };
}

export function matchesFilter({ status, stored }: ReportView, filter: ReportFilter): boolean {
  if (filter === 'all') return true;
  if (status !== 'submitted') return filter === 'not_sent';
  return filter === (stored?.cityStatus === 'closed' ? 'closed' : 'open');
}

/** Newest first. An unsent report replaces the stored one with its id, which it is an edit of. */
export function mergeReports(unsent: ReportView[], stored: ReportView[]): ReportView[] {
  const reportsById = new Map([...stored, ...unsent].map((report) => [report.id, report]));
  return [...reportsById.values()].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
