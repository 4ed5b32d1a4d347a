import { isDeepStrictEqual } from 'node:util';
import { Open311Error } from '../../../clients/open311/open311-error.js';
import type { CityRequest } from '../../../clients/open311/response-schemas.js';
import type { Dependencies } from '../../../dependencies.js';
import { readWithRetries } from '../../city/read-with-retries.js';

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

    if (isLastPage(records, updatedAfter)) return;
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
      // An error in an unknown format parses as a short page, which would end the listing early.
      if (records.length > 0 && records.every(isEmptyRecord)) {
        throw new Open311Error('unreadable_body', `Page ${pageCount} has no readable record`);
      }
      latestUpdate ??= getUpdateTimes(records)[0];
      yield records;
    }
    if (pageCount === 1 || !latestUpdate) return;
    updatedAfter = latestUpdate;
  }
}

function isLastPage(records: CityRequest[], updatedAfter: Date): boolean {
  if (records.length < CITY_DEFAULT_PAGE_SIZE) return true;

  // Compares two records, because a malformed update time is replaced by the earlier request time.
  const lastUpdateTimes = getUpdateTimes(records).slice(-2);
  return lastUpdateTimes.length > 0 && lastUpdateTimes.every((time) => time <= updatedAfter);
}

function isEmptyRecord({ id, token, description }: CityRequest): boolean {
  return id === null && token === null && description === '';
}

function getUpdateTimes(records: CityRequest[]): Date[] {
  return records.flatMap(({ updatedAt }) => updatedAt ?? []);
}
