import { isDeepStrictEqual } from 'node:util';
import { Open311Error } from '../../../clients/open311/open311-error.js';
import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Queryable } from '../../../db/database.js';
import type { Dependencies } from '../../../dependencies.js';
import { readWithRetries } from '../../city/read-with-retries.js';
import { adoptTickets } from '../delivery/adopt-tickets.js';
import { storeOpenCityRequests } from '../nearby/open-request-repository.js';
import { applyCityRequests } from './apply-city-requests.js';

// The city may cap or ignore `page_size`, so only a page below its default size is the last one.
const CITY_DEFAULT_PAGE_SIZE = 50;

interface ListingRange {
  updatedAfter: Date;
  requestedAfter?: Date;
}

/** Yields the pages of the city's list back to `updatedAfter`, and throws if one is unreadable. */
export async function* readCityPages(
  { open311, cityRateLimiter }: Dependencies,
  { updatedAfter, requestedAfter }: ListingRange,
  signal: AbortSignal,
): AsyncGenerator<CityRequest[]> {
  let previousRecords: CityRequest[] | undefined;
  for (let page = 1; ; page += 1) {
    const records = await readWithRetries({ cityRateLimiter, share: 'sync', signal }, () =>
      open311.listRequests({ page, requestedAfter }, signal),
    );
    if (isDeepStrictEqual(records, previousRecords)) {
      throw new Open311Error('repeated_page', `Page ${page} repeats page ${page - 1}`);
    }
    yield records;

    const oldestUpdate = getUpdateTimes(records).at(-1);
    if (records.length < CITY_DEFAULT_PAGE_SIZE) return;
    if (oldestUpdate && oldestUpdate <= updatedAfter) return;
    previousRecords = records;
  }
}

/**
 * Yields pages that hold every request created since `requestedAfter`. A record that is updated
 * during a pass of several pages moves to page 1, so another pass then reads the updates.
 */
export async function* readCompleteListing(
  dependencies: Dependencies,
  requestedAfter: Date,
  signal: AbortSignal,
): AsyncGenerator<CityRequest[]> {
  let updatedAfter = requestedAfter;
  for (;;) {
    let pageCount = 0;
    let latestUpdate: Date | undefined;
    const range = { requestedAfter, updatedAfter };
    for await (const records of readCityPages(dependencies, range, signal)) {
      pageCount += 1;
      latestUpdate ??= getUpdateTimes(records)[0];
      yield records;
    }
    if (pageCount === 1 || !latestUpdate) return;
    updatedAfter = latestUpdate;
  }
}

function getUpdateTimes(records: CityRequest[]): Date[] {
  return records.flatMap(({ updatedAt }) => updatedAt ?? []);
}

export async function applyCityPage(db: Queryable, records: CityRequest[]): Promise<void> {
  // Adoption comes first: a ticket can be listed before the worker has stored its token.
  await adoptTickets(db, records);
  await applyCityRequests(db, records);
  await storeOpenCityRequests(db, records);
}
