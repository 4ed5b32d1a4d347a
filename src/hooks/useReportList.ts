import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { fetchReportPage } from '@/api/reports';
import type { ReportFilter } from '@/domain/api-types';
import {
  createStoredView,
  createUnsentView,
  matchesFilter,
  mergeReports,
  type ReportView,
} from '@/domain/report-view';
import { useCurrentUserId } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useReportPolling } from '@/hooks/useReportPolling';
import { useDeletedReportIds, useUnsentReports } from '@/hooks/useUnsentReports';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queries/query-client';
import { getListKey, type ReportPages } from '@/services/queries/report-cache';

export interface ReportList {
  reports: ReportView[];
  isLoading: boolean;
  isLoadingMore: boolean;
  hasMore: boolean;
  error: Error | null;
  /** True from a failed fetch until one succeeds. Any write to the cache clears `error`. */
  isOutdated: boolean;
  loadMore: () => void;
  reload: () => void;
}

/** The phone's unsent reports and the server's history as one list, newest first. */
export function useReportList(filter: ReportFilter): ReportList {
  const queryClient = useQueryClient();
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const unsentReports = useUnsentReports();
  const deletedIds = useDeletedReportIds();

  const query = useInfiniteQuery({
    ...(filter === 'all' && PERSISTED_QUERY_OPTIONS),
    queryKey: getListKey(userId, filter),
    queryFn: ({ pageParam }) => fetchReportPage(filter, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // A filter applies to the cached history at once, and offline, until its own pages arrive.
    placeholderData: () => queryClient.getQueryData<ReportPages>(getListKey(userId, 'all')),
    enabled: userId !== null,
  });

  const storedReports = useMemo(
    () =>
      (query.data?.pages ?? [])
        .flatMap((page) => page.items)
        .filter(({ id }) => !deletedIds.includes(id)),
    [query.data, deletedIds],
  );
  useReportPolling(storedReports);

  const reports = useMemo(() => {
    const unsentViews = unsentReports.map((report) => createUnsentView(report, isOnline));
    const allViews = mergeReports(unsentViews, storedReports.map(createStoredView));
    return allViews.filter((report) => matchesFilter(report, filter));
  }, [unsentReports, storedReports, isOnline, filter]);

  return {
    reports,
    isLoading: query.isLoading || (query.isPlaceholderData && query.isFetching),
    isLoadingMore: query.isFetchingNextPage,
    hasMore: query.hasNextPage,
    error: query.error,
    isOutdated: query.errorUpdatedAt > query.dataUpdatedAt,
    loadMore: (): void => {
      if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
    },
    reload: () => void query.refetch(),
  };
}
