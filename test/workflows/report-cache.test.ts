import { queryClient } from '@/services/queries/query-client';
import {
  addCachedReport,
  findListedReport,
  getListKey,
  refetchReports,
  removeCachedReport,
  updateCachedReport,
} from '@/services/queries/report-cache';
import { createReport, OWNER } from '../support/factories';
import { cacheHistory, launchSignedIn } from '../support/user-actions';

const ALL_KEY = getListKey(OWNER.id, 'all');
const CLOSED_KEY = getListKey(OWNER.id, 'closed');

function getPageCount() {
  return queryClient.getQueryData(ALL_KEY).pages.length;
}

beforeEach(async () => {
  await launchSignedIn();
  await cacheHistory(5);
});

it("keeps a list's error when a poll returns an unchanged report", async () => {
  const error = new Error('Refetch failed');
  await queryClient.prefetchQuery({
    queryKey: ALL_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });

  updateCachedReport({ ...findListedReport(OWNER.id, 'report-1') });

  expect(queryClient.getQueryState(ALL_KEY).error).toBe(error);
});

it.each([
  [{ cityStatus: 'closed' }, true],
  [{ statusNote: 'Crew assigned' }, false],
])('after a change to %j leaves a filtered list with isInvalidated: %s', (changes, expected) => {
  queryClient.setQueryData(CLOSED_KEY, { pages: [{ items: [] }], pageParams: [null] });

  updateCachedReport({ ...findListedReport(OWNER.id, 'report-1'), ...changes });

  expect(queryClient.getQueryState(CLOSED_KEY).isInvalidated).toBe(expected);
});

it.each([
  ['a refresh', refetchReports],
  ['a new report', () => addCachedReport(createReport({ id: 'report-new' }))],
])('leaves only two pages to refetch after %s', async (_name, changeCache) => {
  await changeCache();

  expect(getPageCount()).toBe(2);
});

it('keeps the loaded pages when a report is deleted', async () => {
  await removeCachedReport(OWNER.id, 'report-3');

  expect(findListedReport(OWNER.id, 'report-3')).toBeUndefined();
  expect(getPageCount()).toBe(5);
});
