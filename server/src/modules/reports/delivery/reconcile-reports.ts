import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { eq, lte } from 'drizzle-orm';
import { reports } from '../../../db/schema/reports.js';
import type { Dependencies } from '../../../dependencies.js';
import { applyCityPage } from '../sync/apply-city-page.js';
import { readCompleteListing } from '../sync/city-pages.js';
import { CLOCK_SKEW_TOLERANCE_MS, hasIdOrToken } from './adopt-tickets.js';
import { listUnconfirmedReports } from './attempt-repository.js';
import { getMatchKeys } from './city-description.js';
import { type Conditions, markReportFailed, requeueReport } from './transitions.js';

const MAX_UNCONFIRMED_ATTEMPT_COUNT = 3;

/**
 * Searches one listing for the tickets of all unconfirmed reports. A report is posted again only
 * if the listing began after its reconcile window, was read to its end, and had no match.
 */
export async function reconcileReports(
  dependencies: Dependencies,
  signal: AbortSignal,
): Promise<void> {
  const { db } = dependencies;
  const listingStartedAt = new Date();
  const unconfirmedReports = await listUnconfirmedReports(db);
  if (unconfirmedReports.length === 0) return;

  const earliestStart = min(unconfirmedReports.map(({ firstAttemptAt }) => firstAttemptAt));
  const unidentifiedKeys = await searchTickets(dependencies, earliestStart, signal);

  for (const { id, dueAt, matchKeys, attemptCount } of unconfirmedReports) {
    if (dueAt && dueAt > listingStartedAt) continue;
    if (matchKeys.some((key) => unidentifiedKeys.includes(key))) continue;

    // False if the search adopted a ticket, or if another instance has posted the report again.
    const conditions: Conditions = [
      eq(reports.id, id),
      eq(reports.deliveryState, 'unconfirmed'),
      lte(reports.dueAt, listingStartedAt),
    ];
    if (attemptCount < MAX_UNCONFIRMED_ATTEMPT_COUNT) {
      await requeueReport(dependencies, conditions);
    } else {
      await markReportFailed(db, conditions, {
        errorCode: 'delivery_unconfirmed',
        errorMessage: null,
      });
    }
  }
}

/**
 * Applies every request created since `earliestStart`, which adopts the matching tickets. Returns
 * the match keys of the records that the city lists with neither id nor token so far.
 */
async function searchTickets(
  dependencies: Dependencies,
  earliestStart: Date,
  signal: AbortSignal,
): Promise<string[]> {
  const requestedAfter = subMilliseconds(earliestStart, CLOCK_SKEW_TOLERANCE_MS);
  const unidentifiedKeys: string[] = [];

  for await (const records of readCompleteListing(dependencies, requestedAfter, signal)) {
    await applyCityPage(dependencies.db, records);
    for (const record of records) {
      if (!hasIdOrToken(record)) unidentifiedKeys.push(...getMatchKeys(record.description));
    }
  }
  return unidentifiedKeys;
}
