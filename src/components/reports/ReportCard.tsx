import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ReportPhoto } from '@/components/reports/ReportPhoto';
import { StatusChip } from '@/components/reports/StatusChip';
import { Text } from '@/components/ui/Text';
import { getDisplayStatus } from '@/domain/report-progress';
import type { ReportView } from '@/domain/report-view';
import { joinDetails } from '@/domain/text';
import { useReportTitle } from '@/hooks/useServiceTypes';
import { formatDateTime } from '@/i18n/format-date';

export function ReportCard({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = useReportTitle(report);
  const status = getDisplayStatus(report);
  const address = report.address?.address;
  const date = formatDateTime(report.createdAt);

  function openReport(): void {
    if (status === 'draft') navigation.navigate('Review', { draftIds: [report.id] });
    else navigation.navigate('ReportDetail', { reportId: report.id });
  }

  return (
    <Pressable
      role="button"
      aria-label={[title, joinDetails([address, date]), t(`status.${status}`)].join(', ')}
      className="flex-row items-center gap-3 rounded-card border border-border bg-surface p-2 active:opacity-70"
      onPress={openReport}
    >
      <View className="h-[76px] w-[76px] overflow-hidden rounded-thumbnail bg-surfaceRaised">
        <ReportPhoto reportId={report.id} photo={report.photo} size="thumbnail" />
      </View>
      <View className="flex-1">
        <Text variant="callout">{title}</Text>
        <View className="flex-row flex-wrap gap-x-1">
          {address && (
            <Text variant="caption" color="textSecondary" className="shrink">
              {address} ·
            </Text>
          )}
          <Text variant="caption" color="textSecondary" className="shrink">
            {date}
          </Text>
        </View>
        <View className="mt-1.5 flex-row">
          <StatusChip status={status} />
        </View>
      </View>
    </Pressable>
  );
}
