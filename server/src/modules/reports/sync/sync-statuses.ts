import { subMinutes } from 'date-fns/subMinutes';
import type { Dependencies } from '../../../dependencies.js';
import { getCityState, updateCityState } from '../../city/city-state-repository.js';
import { deleteExpiredCityRequests } from '../nearby/open-request-repository.js';
import { applyCityPage } from './apply-city-page.js';
import { readCityPages } from './city-pages.js';

// Covers a difference between the clocks, and the delay before the city lists an update.
const CURSOR_OVERLAP_MINUTES = 2;

/** Applies the city's updates since the cursor, which advances only after the last page. */
export async function syncStatuses(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
  const { db } = dependencies;
  const startedAt = new Date();
  const updatedAfter = subMinutes((await getCityState(db)).syncCursor, CURSOR_OVERLAP_MINUTES);

  await deleteExpiredCityRequests(db);
  for await (const records of readCityPages(dependencies, { updatedAfter }, signal)) {
    await applyCityPage(db, records);
  }
  await updateCityState(db, { syncCursor: startedAt, syncCompletedAt: new Date() });
}
