import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from '@/components/reports/status-styles';
import { Notice } from '@/components/ui/Notice';
import { getPendingStatus } from '@/domain/report-progress';
import type { ReportView } from '@/domain/report-view';

export function PendingNotice({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const status = getPendingStatus(report);

  return <Notice {...STATUS_STYLES[status]} message={t(`detail.pending.${status}`)} />;
}
