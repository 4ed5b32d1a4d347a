import { replaceEqualDeep, type InfiniteData, type QueryKey } from '@tanstack/react-query';

import type { Report, ReportFilter, ReportPage } from '@/domain/api-types';
import { REPORT_FILTERS } from '@/domain/report-view';
import { queryClient } from '@/services/queries/query-client';
import { keepNewestPages } from '@/services/queries/query-persistence';
import { getCurrentUserId } from '@/stores/authStore';

export type ReportPages = InfiniteData<ReportPage, string | null>;
type UserId = string | null;

export const REPORTS_KEY = ['reports'];

const STATUS_FILTERS = REPORT_FILTERS.filter((filter) => filter !== 'all');

function getListsKey(userId: UserId): QueryKey {
  return [...REPORTS_KEY, userId, 'list'];
}

export function getListKey(userId: UserId, filter: ReportFilter): QueryKey {
  return [...getListsKey(userId), filter];
}

function getDetailsKey(userId: UserId): QueryKey {
  return [...REPORTS_KEY, userId, 'detail'];
}

export function getDetailKey(userId: UserId, id: string): QueryKey {
  return [...getDetailsKey(userId), id];
}

export function getSummaryKey(userId: UserId): QueryKey {
  return [...REPORTS_KEY, userId, 'summary'];
}

function updateLists(queryKey: QueryKey, updateList: (list: ReportPages) => unknown): void {
  for (const [listKey, list] of queryClient.getQueriesData<ReportPages>({ queryKey })) {
    const updatedList = list && replaceEqualDeep(list, updateList(list));
    // Setting the data also clears the query's error, so an unchanged list is not set.
    if (updatedList === list) continue;
    // One changed report does not make the rest of the list fresh.
    const updatedAt = queryClient.getQueryState(listKey)?.dataUpdatedAt;
    queryClient.setQueryData(listKey, updatedList, { updatedAt });
  }
}

function updateListItems(
  queryKey: QueryKey,
  updateItems: (items: Report[], pageIndex: number) => Report[],
): void {
  updateLists(queryKey, (list) => ({
    ...list,
    pages: list.pages.map((page, index) => ({ ...page, items: updateItems(page.items, index) })),
  }));
}

/** A refetch requests each loaded page in turn, so older pages are dropped first. */
function invalidateLists(queryKey: QueryKey): Promise<void> {
  updateLists(queryKey, keepNewestPages);
  return queryClient.invalidateQueries({ queryKey });
}

function invalidateSummary(userId: UserId): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: getSummaryKey(userId) });
}

export function findListedReport(userId: UserId, id: string): Report | undefined {
  return queryClient
    .getQueriesData<ReportPages>({ queryKey: getListsKey(userId) })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((report) => report.id === id);
}

/** Replaces every cached copy of `report`, unless its owner has signed out. */
export function updateCachedReport(report: Report): Report {
  const { id, userId, status, cityStatus } = report;
  if (userId !== getCurrentUserId()) return report;

  const listedReport = findListedReport(userId, id);
  queryClient.setQueryData(getDetailKey(userId, id), report);
  updateListItems(getListsKey(userId), (items) =>
    items.map((item) => (item.id === id ? report : item)),
  );

  // A new status can move the report from one filter to another.
  if (listedReport && (listedReport.status !== status || listedReport.cityStatus !== cityStatus)) {
    for (const filter of STATUS_FILTERS) void invalidateLists(getListKey(userId, filter));
  }
  void invalidateSummary(userId);
  return report;
}

export async function addCachedReport(report: Report): Promise<void> {
  const { id, userId } = report;
  // A response to an earlier request would lack the report.
  await queryClient.cancelQueries({ queryKey: getListsKey(userId) });
  updateListItems(getListKey(userId, 'all'), (items, pageIndex) => {
    const otherItems = items.filter((item) => item.id !== id);
    return pageIndex === 0 ? [report, ...otherItems] : otherItems;
  });
  updateCachedReport(report);
  void invalidateLists(getListsKey(userId));
}

/** Keeps the loaded pages, and so the scroll position, unless a request has to be repeated. */
export async function removeCachedReport(userId: UserId, id: string): Promise<void> {
  const queryKey = getListsKey(userId);
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  // A response to an earlier request would restore the report.
  await queryClient.cancelQueries({ queryKey });
  updateListItems(queryKey, (items) => items.filter((item) => item.id !== id));
  queryClient.removeQueries({ queryKey: getDetailKey(userId, id) });
  if (wasFetching) void invalidateLists(queryKey);
  void invalidateSummary(userId);
}

/** Refetches the lists, the summary and open details. Polls keep their own schedule. */
export async function refetchReports(): Promise<void> {
  const userId = getCurrentUserId();
  await Promise.all([
    invalidateLists(getListsKey(userId)),
    invalidateSummary(userId),
    queryClient.invalidateQueries({ queryKey: getDetailsKey(userId) }),
  ]);
}
