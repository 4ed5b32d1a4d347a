import { and, eq, inArray, lte, or } from 'drizzle-orm';
import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Queryable } from '../../../db/database.js';
import { deliveryAttempts, reports } from '../../../db/schema/reports.js';
import { getDistanceMeters } from '../../geocoding/coordinates.js';
import { buildTicketCondition } from '../sync/apply-city-requests.js';
import { getMatchKeys } from './city-description.js';
import { markReportSubmitted } from './transitions.js';

/** How far the city's clock may be behind ours. */
export const CLOCK_SKEW_TOLERANCE_MS = 600_000;

export function hasIdOrToken(record: CityRequest): boolean {
  return record.id !== null || record.token !== null;
}

/** Marks a report submitted when one of `records` is the ticket that an attempt of it created. */
export async function adoptTickets(db: Queryable, records: CityRequest[]): Promise<void> {
  const tickets = records
    .filter(hasIdOrToken)
    .map((record) => ({ record, matchKeys: getMatchKeys(record.description) }));
  const listedKeys = tickets.flatMap(({ matchKeys }) => matchKeys);
  const attempts = await db
    .select({ matchKey: deliveryAttempts.matchKey })
    .from(deliveryAttempts)
    .where(inArray(deliveryAttempts.matchKey, listedKeys));
  const attemptedKeys = new Set(attempts.map(({ matchKey }) => matchKey));

  for (const { record, matchKeys } of tickets) {
    if (!matchKeys.some((key) => attemptedKeys.has(key))) continue;
    const reportId = await findAttemptedReportId(db, record, matchKeys);
    const isAssigned = (await db.$count(reports, buildTicketCondition([record]))) > 0;
    if (reportId && !isAssigned) await markReportSubmitted(db, reportId, record);
  }
}

/**
 * A correlation id belongs to one report, but several can share a whole description. The ticket
 * then goes to the nearest report that was posted before the ticket was created.
 */
async function findAttemptedReportId(
  db: Queryable,
  { requestedAt, lat, lng }: CityRequest,
  matchKeys: string[],
): Promise<string | undefined> {
  const latestStart = new Date((requestedAt ?? new Date()).getTime() + CLOCK_SKEW_TOLERANCE_MS);
  const candidates = await db
    .select({ id: reports.id, lat: reports.lat, lng: reports.lng })
    .from(deliveryAttempts)
    .innerJoin(reports, eq(reports.id, deliveryAttempts.reportId))
    .where(
      and(
        inArray(deliveryAttempts.matchKey, matchKeys),
        or(
          eq(deliveryAttempts.matchKey, reports.correlationId),
          lte(deliveryAttempts.startedAt, latestStart),
        ),
      ),
    );
  if (lat !== null && lng !== null) {
    candidates.sort(
      (a, b) => getDistanceMeters(a, { lat, lng }) - getDistanceMeters(b, { lat, lng }),
    );
  }
  return candidates[0]?.id;
}
