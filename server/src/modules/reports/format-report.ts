import type { deliveryStateEnum } from '../../db/schema/reports.js';
import { getPhotoUrl } from '../photos/photo-service.js';
import type { StoredReport } from './report-json.js';
import type { Report } from './report-schemas.js';

type DeliveryState = (typeof deliveryStateEnum.enumValues)[number];

const STATUS_BY_DELIVERY_STATE: Record<DeliveryState, Report['status']> = {
  queued: 'submitting',
  posting: 'submitting',
  unconfirmed: 'submitting',
  submitted: 'submitted',
  failed: 'failed',
};

function getPendingReason({ deliveryState, deferralCount }: StoredReport): Report['pendingReason'] {
  if (deliveryState === 'unconfirmed') return 'unconfirmed';
  const isPending = STATUS_BY_DELIVERY_STATE[deliveryState] === 'submitting';
  return isPending && deferralCount > 0 ? 'city_unavailable' : null;
}

/** Extends `report` in place, because copying its fields takes as long as reading them. */
export function formatReport(report: StoredReport, publicUrl: string): Report {
  return Object.assign(report, {
    status: STATUS_BY_DELIVERY_STATE[report.deliveryState],
    pendingReason: getPendingReason(report),
    photoUrl: getPhotoUrl(publicUrl, report.photoId),
  });
}
