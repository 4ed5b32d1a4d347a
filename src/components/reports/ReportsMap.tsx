import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import type { MapMarker } from '@/adapters/types';
import { MapPin } from '@/components/map/MapPin';
import { ReportCard } from '@/components/reports/ReportCard';
import { getStatusColor } from '@/components/reports/status-styles';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Column';
import { OverlayLabel } from '@/components/ui/OverlayLabel';
import { getEnclosingRegion } from '@/domain/map-region';
import { getDisplayStatus } from '@/domain/report-progress';
import { joinDetails } from '@/domain/text';
import type { ReportList } from '@/hooks/useReportList';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';
import { formatAddress } from '@/i18n/format-address';

export function ReportsMap({ list }: { list: ReportList }): ReactNode {
  const { t } = useTranslation();
  const adapters = getAdapters();
  const { contentInset } = useTabBarLayout();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedReport = list.reports.find(({ id }) => id === selectedId);

  const markers = list.reports.flatMap((report): MapMarker | [] => {
    const { id, position, address } = report;
    if (!position) return [];
    const status = getDisplayStatus(report);
    return {
      id,
      position,
      label: joinDetails([formatAddress(address), t(`status.${status}`)]),
      icon: <MapPin color={getStatusColor(status)} hasHalo={id === selectedId} />,
      onPress: () => setSelectedId(id),
    };
  });

  return (
    <View className="mt-2 flex-1 justify-end overflow-hidden rounded-t-hero bg-mapLand">
      <adapters.StreetMap
        region={getEnclosingRegion(markers.map(({ position }) => position))}
        markers={markers}
        isInteractive
        bottomInset={contentInset}
        onPress={() => setSelectedId(null)}
      />
      <Column
        pointerEvents="box-none"
        className="shrink gap-2"
        style={{ paddingBottom: contentInset + 28 }}
      >
        {selectedReport ? (
          <ScrollView className="grow-0">
            <ReportCard report={selectedReport} />
          </ScrollView>
        ) : (
          <View pointerEvents="none" className="items-center">
            <OverlayLabel label={t('reports.mapHint')} />
          </View>
        )}
        {list.hasMore && (
          <Button
            label={t('reports.loadOlder')}
            variant="secondary"
            isLoading={list.isLoadingMore}
            onPress={list.loadMore}
          />
        )}
      </Column>
    </View>
  );
}
