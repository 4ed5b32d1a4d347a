import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getAdapters } from '@/adapters/registry';
import { MapPin } from '@/components/map/MapPin';
import type { Position } from '@/domain/location';
import { getEnclosingRegion } from '@/domain/map-region';
import { playHaptic } from '@/services/haptics';

interface PinMapProps {
  position: Position | null;
  bottomInset?: number;
  /** When set, the user can drag the pin or tap the map to move it. */
  onMove?: (position: Position) => void;
  onDragStart?: () => void;
}

/** A map with one pin, which fills its parent. */
export function PinMap({ position, bottomInset, onMove, onDragStart }: PinMapProps): ReactNode {
  const { t } = useTranslation();
  const adapters = getAdapters();
  const positions = position ? [position] : [];

  function dropPin(nextPosition: Position): void {
    playHaptic('pinDrop');
    onMove?.(nextPosition);
  }

  return (
    <adapters.StreetMap
      region={getEnclosingRegion(positions)}
      markers={positions.map((pinPosition) => ({
        id: 'pin',
        position: pinPosition,
        label: t('location.pin'),
        icon: <MapPin color="primary" hasHalo />,
        onDragStart,
        onDragEnd: onMove && dropPin,
      }))}
      isInteractive={onMove !== undefined}
      bottomInset={bottomInset}
      onPress={onMove && dropPin}
    />
  );
}
