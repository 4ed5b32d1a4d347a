import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';

import { ReportCard } from '@/components/reports/ReportCard';
import { Column } from '@/components/ui/Column';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { RetryNotice } from '@/components/ui/RetryNotice';
import { Spinner } from '@/components/ui/Spinner';
import type { ReportList } from '@/hooks/useReportList';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

interface ReportCardListProps extends Pick<ScrollViewProps, 'refreshControl'> {
  list: ReportList;
}

export function ReportCardList({ list, refreshControl }: ReportCardListProps): ReactNode {
  const { t } = useTranslation();
  const { contentInset } = useTabBarLayout();

  return (
    <FlashList
      ListHeaderComponent={
        <Column className="gap-2 pt-1">
          <OfflineNotice />
          {list.isOutdated && (
            <RetryNotice message={t('reports.staleError')} onRetry={list.reload} />
          )}
        </Column>
      }
      data={list.reports}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <Column className="pt-2">
          <ReportCard report={item} />
        </Column>
      )}
      ListFooterComponent={
        <View className="h-8 justify-center">{list.isLoadingMore && <Spinner />}</View>
      }
      // A new report must appear at the top, not above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: contentInset }}
      refreshControl={refreshControl}
      onEndReached={list.loadMore}
    />
  );
}
