import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportDetail } from '@/components/detail/ReportDetail';
import { ReportCardSkeletons } from '@/components/reports/ReportCardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { CloudOff, RefreshCw, SearchX } from '@/components/ui/icons';
import { StackPage } from '@/components/ui/StackPage';
import { useReport } from '@/hooks/useReport';
import type { ScreenProps } from '@/navigation/types';

export function ReportDetailScreen({ navigation, route }: ScreenProps<'ReportDetail'>): ReactNode {
  const { t } = useTranslation();
  const lookup = useReport(route.params.reportId);
  const [isDeleted, setIsDeleted] = useState(false);

  function closeDeletedReport(): void {
    setIsDeleted(true);
    navigation.goBack();
  }

  // "Not found" must not flash while the screen animates away.
  if (isDeleted) return null;
  if (lookup.state === 'found')
    return <ReportDetail report={lookup.report} onDeleted={closeDeletedReport} />;
  return (
    <StackPage>
      {lookup.state === 'loading' && <ReportCardSkeletons count={1} />}
      {lookup.state === 'not_found' && (
        <EmptyState
          icon={SearchX}
          title={t('detail.notFoundTitle')}
          message={t('detail.notFoundMessage')}
          action={{
            label: t('detail.seeReports'),
            onPress: () => navigation.popTo('Tabs', { screen: 'MyReports' }),
          }}
        />
      )}
      {lookup.state === 'unavailable' && (
        <EmptyState
          icon={CloudOff}
          title={t('detail.errorTitle')}
          message={t('errors.network_error')}
          action={{ label: t('common.tryAgain'), icon: RefreshCw, onPress: lookup.reload }}
        />
      )}
    </StackPage>
  );
}
