import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import type { ClosureReason, Report } from '@/domain/api-types';
import { isEditableStatus } from '@/domain/report-status';
import type { ReportView } from '@/domain/report-view';

const TOKEN_POLLING_MINUTES = 30;
const OVERDUE_HOURS = 14 * 24;

type PendingStatus =
  'submitting' | 'waiting_for_connection' | 'waiting_for_limit' | 'waiting_for_city';

/** Delivery status, city status and closure reason as the one value that a status chip shows. */
export type DisplayStatus =
  'draft' | PendingStatus | 'failed' | 'submitted' | 'open' | `closed_${ClosureReason}`;

export function getCityDisplayStatus(
  record: Pick<Report, 'cityStatus' | 'closureReason'>,
): DisplayStatus {
  if (record.cityStatus === 'closed') return `closed_${record.closureReason ?? 'other'}`;
  return record.cityStatus === 'open' ? 'open' : 'submitted';
}

export function getDisplayStatus(report: ReportView): DisplayStatus {
  if (isEditableStatus(report.status)) return 'draft';
  if (report.status === 'failed') return 'failed';
  if (report.stored?.status === 'submitted') return getCityDisplayStatus(report.stored);
  return getPendingStatus(report);
}

export function getPendingStatus(report: ReportView): PendingStatus {
  if (report.sendErrorCode === 'rate_limited') return 'waiting_for_limit';
  if (report.pendingReason === 'offline') return 'waiting_for_connection';
  return report.pendingReason ? 'waiting_for_city' : 'submitting';
}

export function isAwaitingTrackingNumber(report: Report): boolean {
  return report.status !== 'failed' && report.cityRequestId === null;
}

/** The city's token while it is worth polling: unresolved, and at most 30 minutes old. */
export function getPollableToken(report: Report): string | null {
  if (report.cityRequestId !== null || report.submittedAt === null) return null;
  const ageMinutes = differenceInMinutes(Date.now(), report.submittedAt);
  return ageMinutes < TOKEN_POLLING_MINUTES ? report.cityToken : null;
}

export function isOverdue({ cityStatus, submittedAt }: Report): boolean {
  if (cityStatus !== 'open' || submittedAt === null) return false;
  return differenceInHours(Date.now(), submittedAt) >= OVERDUE_HOURS;
}
