import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ReportCardSkeletons } from '@/components/reports/ReportCardSkeletons';
import { EmptyState } from '@/components/ui/EmptyState';
import { Camera, CloudOff, ListFilter, RefreshCw } from '@/components/ui/icons';
import type { ReportFilter } from '@/domain/api-types';
import { useIsGuest } from '@/hooks/useCurrentUser';
import type { ReportList } from '@/hooks/useReportList';
import { getErrorMessage } from '@/services/error-message';

interface EmptyReportListProps {
  list: ReportList;
  filter: ReportFilter;
  onShowAll: () => void;
}

export function EmptyReportList({ list, filter, onShowAll }: EmptyReportListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isGuest = useIsGuest();

  if (list.isLoading) return <ReportCardSkeletons count={5} />;
  if (isGuest) {
    return (
      <EmptyState
        title={t('reports.guestTitle')}
        action={{ label: t('common.signIn'), onPress: () => navigation.navigate('Welcome') }}
      />
    );
  }
  if (list.error) {
    return (
      <EmptyState
        icon={CloudOff}
        title={t('reports.errorTitle')}
        message={getErrorMessage(list.error)}
        action={{ label: t('common.tryAgain'), icon: RefreshCw, onPress: list.reload }}
      />
    );
  }
  if (filter !== 'all') {
    return (
      <EmptyState
        icon={ListFilter}
        title={t(`reports.empty.${filter}`)}
        action={{ label: t('reports.showAll'), onPress: onShowAll }}
      />
    );
  }
  return (
    <EmptyState
      title={t('reports.empty.all')}
      action={{
        label: t('common.takePhoto'),
        icon: Camera,
        onPress: () => navigation.navigate('Camera'),
      }}
    />
  );
}
