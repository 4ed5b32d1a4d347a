import { useQueries, type UseQueryOptions } from '@tanstack/react-query';

import { fetchReport, fetchReportByToken } from '@/api/reports';
import type { Report } from '@/domain/api-types';
import { getPollableToken, isAwaitingTrackingNumber } from '@/domain/report-progress';
import { REPORTS_KEY, updateCachedReport } from '@/services/queries/report-cache';

const FIRST_POLL_DELAY_MS = 1000;
const MAX_POLL_DELAY_MS = 60_000;
const BACKOFF_FACTOR = 1.4;
const TOKEN_POLL_INTERVAL_MS = 2 * 60_000;

type PollQuery = UseQueryOptions<Report>;

/** Discarded when no screen uses it, so that the backoff starts again after a Retry. */
function createPollQuery(
  name: string,
  report: Report,
  fetchLatest: () => Promise<Report>,
): PollQuery {
  return {
    queryKey: [...REPORTS_KEY, report.userId, name, report.id],
    queryFn: async () => updateCachedReport(await fetchLatest()),
    initialData: report,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  };
}

/** Reads our server's copy, which costs no call to the city. */
function createServerPoll(report: Report): PollQuery {
  return {
    ...createPollQuery('server-poll', report, () => fetchReport(report.id)),
    refetchInterval: ({ state }): number => {
      const pollCount = state.dataUpdateCount + state.errorUpdateCount;
      return Math.min(FIRST_POLL_DELAY_MS * BACKOFF_FACTOR ** pollCount, MAX_POLL_DELAY_MS);
    },
  };
}

function createTokenPolls(report: Report): PollQuery[] {
  const token = getPollableToken(report);
  if (!token) return [];
  return [
    {
      ...createPollQuery('token-poll', report, () => fetchReportByToken(token)),
      refetchInterval: () => getPollableToken(report) !== null && TOKEN_POLL_INTERVAL_MS,
    },
  ];
}

/** Keeps fetching each of `reports` that has no tracking number yet, and caches the result. */
export function useReportPolling(reports: Report[]): void {
  const pendingReports = reports.filter(isAwaitingTrackingNumber);
  useQueries({
    queries: [...pendingReports.map(createServerPoll), ...pendingReports.flatMap(createTokenPolls)],
  });
}
