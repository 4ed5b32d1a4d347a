import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmptyReportList } from '@/components/reports/EmptyReportList';
import { FilterChips } from '@/components/reports/FilterChips';
import { LastCheckedButton } from '@/components/reports/LastCheckedButton';
import { ReportCardList } from '@/components/reports/ReportCardList';
import { ReportsMap } from '@/components/reports/ReportsMap';
import { Column } from '@/components/ui/Column';
import { IconButton } from '@/components/ui/IconButton';
import { LayoutList, MapIcon } from '@/components/ui/icons';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import type { ReportFilter } from '@/domain/api-types';
import { useIsGuest } from '@/hooks/useCurrentUser';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useReportList } from '@/hooks/useReportList';
import { useReportSummary } from '@/hooks/useReportSummary';
import { useStatusRefresh } from '@/hooks/useStatusRefresh';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

export function MyReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<ReportFilter>('all');
  const [isMapVisible, setIsMapVisible] = useState(false);
  const { contentInset } = useTabBarLayout();
  const isGuest = useIsGuest();
  const list = useReportList(filter);
  const { counts, lastCheckedAt } = useReportSummary();
  const refresh = useStatusRefresh();
  const refreshControl = useRefreshControl(refresh);
  const scrollProps = isGuest ? {} : { refreshControl };
  const hasMatches = list.reports.length > 0;
  const hasHistory = !isGuest && (hasMatches || counts.all > 0);

  return (
    <Screen>
      <Column className="gap-2">
        <TabHeader
          title={t('reports.title')}
          subtitle={
            hasHistory && <LastCheckedButton lastCheckedAt={lastCheckedAt} refresh={refresh} />
          }
          accessory={
            hasHistory && (
              <IconButton
                label={t(isMapVisible ? 'reports.showList' : 'reports.showMap')}
                icon={isMapVisible ? LayoutList : MapIcon}
                onPress={() => setIsMapVisible(!isMapVisible)}
              />
            )
          }
        />
        {hasHistory && <FilterChips value={filter} counts={counts} onChange={setFilter} />}
      </Column>
      {hasMatches && isMapVisible && <ReportsMap list={list} />}
      {hasMatches && !isMapVisible && <ReportCardList key={filter} list={list} {...scrollProps} />}
      {!hasMatches && (
        <ScrollView contentContainerClassName="grow" {...scrollProps}>
          <Column className="grow gap-2 pt-3" style={{ paddingBottom: contentInset }}>
            <OfflineNotice />
            <EmptyReportList list={list} filter={filter} onShowAll={() => setFilter('all')} />
          </Column>
        </ScrollView>
      )}
    </Screen>
  );
}
