import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { STATUS_STYLES } from '@/components/reports/status-styles';
import { Badge } from '@/components/ui/Badge';
import type { DisplayStatus } from '@/domain/report-progress';

export function StatusChip({ status }: { status: DisplayStatus }): ReactNode {
  const { t } = useTranslation();

  return <Badge label={t(`status.${status}`)} {...STATUS_STYLES[status]} />;
}
