import { useQuery } from '@tanstack/react-query';

import { fetchReportSummary } from '@/api/reports';
import type { ReportSummary } from '@/domain/api-types';
import { createStoredView, matchesFilter, REPORT_FILTERS } from '@/domain/report-view';
import { useCurrentUserId } from '@/hooks/useCurrentUser';
import { useDeletedReportIds, useUnsentReports } from '@/hooks/useUnsentReports';
import { PERSISTED_QUERY_OPTIONS } from '@/services/queries/query-client';
import { findListedReport, getSummaryKey } from '@/services/queries/report-cache';

const EMPTY_SUMMARY: ReportSummary = {
  counts: { all: 0, not_sent: 0, open: 0, closed: 0 },
  lastCheckedAt: null,
};

/** The server's counts, corrected for what the phone has added, is editing or has deleted. */
export function useReportSummary(): ReportSummary {
  const userId = useCurrentUserId();
  const unsentIds = useUnsentReports().map(({ id }) => id);
  const deletedIds = useDeletedReportIds();
  const { data: summary = EMPTY_SUMMARY } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: getSummaryKey(userId),
    queryFn: fetchReportSummary,
    enabled: userId !== null,
  });

  const supersededReports = [...unsentIds, ...deletedIds]
    .flatMap((id) => findListedReport(userId, id) ?? [])
    .map(createStoredView);
  const counts = { ...summary.counts };
  for (const filter of REPORT_FILTERS) {
    counts[filter] -= supersededReports.filter((report) => matchesFilter(report, filter)).length;
  }
  counts.all += unsentIds.length;
  counts.not_sent += unsentIds.length;
  return { ...summary, counts };
}
