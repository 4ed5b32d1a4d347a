import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollViewProps } from 'react-native';

import { ReportCard } from '@/components/reports/ReportCard';
import { Column } from '@/components/ui/Column';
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
    <>
      {list.error && (
        <Column className="pb-2">
          <RetryNotice message={t('reports.staleError')} onRetry={list.reload} />
        </Column>
      )}
      <FlashList
        data={list.reports}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <Column className="pb-2">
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
    </>
  );
}
