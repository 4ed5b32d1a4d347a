import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { inArray, min } from 'drizzle-orm';
import type { Queryable } from '../../../db/database.js';
import { reports } from '../../../db/schema/reports.js';
import { getCityState } from '../../city/city-state-repository.js';

interface DeliveryHealth {
  /** Null when every report is submitted or failed. */
  oldestQueuedReportAgeSeconds: number | null;
  /** Null before the first complete sync. */
  lastSyncAgeSeconds: number | null;
  isCityAccessRefused: boolean;
}

export async function getDeliveryHealth(db: Queryable): Promise<DeliveryHealth> {
  const [state, [oldest]] = await Promise.all([
    getCityState(db),
    db
      .select({ queuedAt: min(reports.queuedAt) })
      .from(reports)
      .where(inArray(reports.deliveryState, ['queued', 'posting', 'unconfirmed'])),
  ]);
  return {
    oldestQueuedReportAgeSeconds: getAgeSeconds(oldest?.queuedAt),
    lastSyncAgeSeconds: getAgeSeconds(state.syncCompletedAt),
    isCityAccessRefused: state.isAccessRefused,
  };
}

function getAgeSeconds(time?: Date | null): number | null {
  return time ? differenceInSeconds(new Date(), time) : null;
}
