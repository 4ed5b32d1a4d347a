import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { UnsentReport } from '@/domain/unsent-report';
import { useCurrentUserId } from '@/hooks/useCurrentUser';
import { useUnsentReportsStore } from '@/stores/unsentReportsStore';

export function useUnsentReport(id: string | undefined): UnsentReport | undefined {
  const userId = useCurrentUserId();
  return useUnsentReportsStore(({ reports }) =>
    reports.find((report) => report.id === id && report.userId === userId),
  );
}

/**
 * The current user's unsent reports. A screen that is not focused keeps its last value, so that
 * typing in Review does not render the lists below it.
 */
export function useUnsentReports(): UnsentReport[] {
  const userId = useCurrentUserId();
  const isFocused = useIsFocused();
  const subscribe = useCallback(
    (onChange: () => void) => useUnsentReportsStore.subscribe(() => isFocused && onChange()),
    [isFocused],
  );
  const reports = useSyncExternalStore(subscribe, () => useUnsentReportsStore.getState().reports);
  return useMemo(() => reports.filter((report) => report.userId === userId), [reports, userId]);
}

export function useDeletedReportIds(): string[] {
  return useUnsentReportsStore(useShallow((state) => state.pendingDeletions.map(({ id }) => id)));
}
