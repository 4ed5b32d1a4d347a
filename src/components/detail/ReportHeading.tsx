import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatusChip } from '@/components/reports/StatusChip';
import { Text } from '@/components/ui/Text';
import { getDisplayStatus } from '@/domain/report-progress';
import type { ReportView } from '@/domain/report-view';
import { joinDetails } from '@/domain/text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useReportTitle } from '@/hooks/useServiceTypes';
import { formatAddress, formatDistrict } from '@/i18n/format-address';

export function ReportHeading({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const title = useReportTitle(report);
  const status = getDisplayStatus(report);
  const { address } = report;
  useAnnouncement(`${title}, ${t(`status.${status}`)}`);

  return (
    <View className="gap-1 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" variant="subtitle" className="shrink">
          {title}
        </Text>
        <StatusChip status={status} />
      </View>
      <Text color="textSecondary">
        {joinDetails([
          formatAddress(address),
          address?.neighborhood,
          formatDistrict(address?.district),
        ])}
      </Text>
    </View>
  );
}
