import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { requestStatusRefresh } from '@/api/reports';
import { i18n } from '@/i18n';
import { showErrorToast } from '@/services/error-message';
import { refetchReports } from '@/services/queries/report-cache';

export interface StatusRefresh {
  isRefreshing: boolean;
  refreshStatuses: () => void;
}

/** Reads statuses from the city: of one report, or of all when `reportId` is omitted. */
export function useStatusRefresh(reportId?: string): StatusRefresh {
  // RefreshControl needs this in the render that follows the pull; `isPending` arrives later.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { mutate } = useMutation({
    mutationFn: () => requestStatusRefresh(reportId).then(refetchReports),
    onSuccess: () => AccessibilityInfo.announceForAccessibility(i18n.t('reports.checked')),
    onError: showErrorToast,
    onSettled: () => setIsRefreshing(false),
  });

  function refreshStatuses(): void {
    setIsRefreshing(true);
    mutate();
  }

  return { isRefreshing, refreshStatuses };
}
