import { skipToken, useQuery } from '@tanstack/react-query';

import { getErrorCode } from '@/api/api-error';
import { fetchReport } from '@/api/reports';
import { createStoredView, createUnsentView, type ReportView } from '@/domain/report-view';
import { useCurrentUserId } from '@/hooks/useCurrentUser';
import { useIsOnline } from '@/hooks/useDeviceState';
import { useReportPolling } from '@/hooks/useReportPolling';
import { useDeletedReportIds, useUnsentReport } from '@/hooks/useUnsentReports';
import {
  findListedReport,
  getDetailKey,
  updateCachedReport,
} from '@/services/queries/report-cache';

type ReportLookup =
  | { state: 'found'; report: ReportView }
  | { state: 'loading' | 'not_found' | 'unavailable'; report?: undefined; reload: () => void };

/** One report, from the phone while it is unsent and from the server afterwards. */
export function useReport(id: string | undefined): ReportLookup {
  const userId = useCurrentUserId();
  const isOnline = useIsOnline();
  const unsentReport = useUnsentReport(id);
  const deletedIds = useDeletedReportIds();
  const mayBeStored =
    id !== undefined && userId !== null && !unsentReport && !deletedIds.includes(id);

  const { data, error, isFetching, refetch } = useQuery({
    queryKey: getDetailKey(userId, id ?? ''),
    queryFn: mayBeStored ? () => fetchReport(id).then(updateCachedReport) : skipToken,
  });
  const storedReport = mayBeStored ? (data ?? findListedReport(userId, id)) : undefined;
  useReportPolling(storedReport ? [storedReport] : []);

  const reload = (): void => void refetch();
  const isMissing =
    error !== null && ['not_found', 'invalid_request'].includes(getErrorCode(error));
  if (unsentReport) return { state: 'found', report: createUnsentView(unsentReport, isOnline) };
  if (!mayBeStored || isMissing) return { state: 'not_found', reload };
  if (storedReport) return { state: 'found', report: createStoredView(storedReport) };
  return { state: isFetching ? 'loading' : 'unavailable', reload };
}
