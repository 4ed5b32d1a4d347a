import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HowItWorks } from '@/components/home/HowItWorks';
import { ReportCard } from '@/components/reports/ReportCard';
import { ReportCardSkeletons } from '@/components/reports/ReportCardSkeletons';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Section } from '@/components/ui/Section';
import { TextButton } from '@/components/ui/TextButton';
import { useReportList } from '@/hooks/useReportList';

const RECENT_REPORT_COUNT = 3;

export function RecentReports(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { reports, isLoading, error, reload } = useReportList('all');
  const isEmpty = reports.length === 0;

  if (isEmpty && error) return <RetryNotice message={t('reports.errorTitle')} onRetry={reload} />;
  if (isEmpty && !isLoading) return <HowItWorks />;
  return (
    <Section
      title={t('home.recentReports')}
      variant="heading"
      accessory={
        <TextButton
          label={t('home.seeAll')}
          onPress={() => navigation.navigate('Tabs', { screen: 'MyReports' })}
        />
      }
    >
      <View className="gap-2">
        {isEmpty && <ReportCardSkeletons count={RECENT_REPORT_COUNT} />}
        {reports.slice(0, RECENT_REPORT_COUNT).map((report) => (
          <ReportCard key={report.id} report={report} />
        ))}
      </View>
    </Section>
  );
}
