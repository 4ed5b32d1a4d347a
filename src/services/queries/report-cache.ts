import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import type { Report, ReportFilter, ReportPage } from '@/domain/api-types';
import { queryClient } from '@/services/queries/query-client';
import { getCurrentUserId } from '@/stores/authStore';

export type ReportPages = InfiniteData<ReportPage, string | null>;
type UserId = string | null;

export const REPORTS_KEY = ['reports'];

function getListsKey(userId: UserId): QueryKey {
  return [...REPORTS_KEY, userId, 'list'];
}

export function getListKey(userId: UserId, filter: ReportFilter): QueryKey {
  return [...getListsKey(userId), filter];
}

export function getDetailKey(userId: UserId, id: string): QueryKey {
  return [...REPORTS_KEY, userId, 'detail', id];
}

export function getSummaryKey(userId: UserId): QueryKey {
  return [...REPORTS_KEY, userId, 'summary'];
}

function updateLists(
  queryKey: QueryKey,
  updateItems: (items: Report[], pageIndex: number) => Report[],
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    queryClient.setQueryData<ReportPages>(
      query.queryKey,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page, index) => ({
            ...page,
            items: updateItems(page.items, index),
          })),
        },
      // One changed report does not make the rest of the list fresh.
      { updatedAt: query.state.dataUpdatedAt },
    );
  }
}

function invalidateSummary(userId: UserId): void {
  void queryClient.invalidateQueries({ queryKey: getSummaryKey(userId) });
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
  const { id, userId } = report;
  if (userId === getCurrentUserId()) {
    queryClient.setQueryData(getDetailKey(userId, id), report);
    updateLists(getListsKey(userId), (items) =>
      items.map((item) => (item.id === id ? report : item)),
    );
    invalidateSummary(userId);
  }
  return report;
}

/** Applies `change` so that no response to an earlier request can undo it. */
async function changeLists(userId: UserId, change: () => void): Promise<void> {
  const queryKey = getListsKey(userId);
  await queryClient.cancelQueries({ queryKey });
  change();
  void queryClient.invalidateQueries({ queryKey });
}

export function addCachedReport(report: Report): Promise<void> {
  return changeLists(report.userId, () => {
    updateLists(getListKey(report.userId, 'all'), (items, pageIndex) => {
      const otherItems = items.filter((item) => item.id !== report.id);
      return pageIndex === 0 ? [report, ...otherItems] : otherItems;
    });
    updateCachedReport(report);
  });
}

export function removeCachedReport(userId: UserId, id: string): Promise<void> {
  return changeLists(userId, () => {
    updateLists(getListsKey(userId), (items) => items.filter((item) => item.id !== id));
    queryClient.removeQueries({ queryKey: getDetailKey(userId, id) });
    invalidateSummary(userId);
  });
}

/** Refetches the lists, the summary and open details. Polls keep their own schedule. */
export async function refetchReports(): Promise<void> {
  const userKey = [...REPORTS_KEY, getCurrentUserId()];
  await Promise.all(
    ['list', 'summary', 'detail'].map((kind) =>
      queryClient.invalidateQueries({ queryKey: [...userKey, kind] }),
    ),
  );
}
