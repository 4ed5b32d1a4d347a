import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PinMap } from '@/components/map/PinMap';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { Position } from '@/domain/location';
import { joinDetails } from '@/domain/text';
import type { UnsentReport } from '@/domain/unsent-report';
import { formatAddress } from '@/i18n/format-address';
import { placeDraftPin } from '@/services/drafts/locate-draft';

interface LocationCardProps extends Pick<UnsentReport, 'location' | 'address' | 'isLocating'> {
  draftId: string;
  onAdjust: () => void;
  onDraggingChange: (isDragging: boolean) => void;
}

export const LocationCard = memo(function LocationCard({
  draftId,
  location,
  address,
  isLocating,
  onAdjust,
  onDraggingChange,
}: LocationCardProps): ReactNode {
  const { t } = useTranslation();
  const emptyTitle = t(isLocating ? 'location.searching' : 'location.noPin');

  function movePin(position: Position): void {
    onDraggingChange(false);
    placeDraftPin(draftId, position);
  }

  return (
    <Card>
      <View className="h-24 bg-mapLand">
        {/* Without a pin the map is zoomed too far out to aim at, so a tap opens the large one. */}
        <PinMap
          position={location}
          onMove={location ? movePin : onAdjust}
          onDragStart={() => onDraggingChange(true)}
        />
      </View>
      <View className="min-h-14 flex-row flex-wrap items-center gap-x-3 gap-y-2 px-4 py-2">
        <View accessible className="min-w-[60%] flex-1">
          <Text weight="semibold">{location ? formatAddress(address) : emptyTitle}</Text>
          {location && (
            <Text variant="caption" color="textSecondary">
              {joinDetails([address?.neighborhood, t(`location.sources.${location.source}`)])}
            </Text>
          )}
        </View>
        <TextButton label={t('location.adjust')} onPress={onAdjust} />
      </View>
    </Card>
  );
});
