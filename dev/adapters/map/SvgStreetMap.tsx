import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import type { StreetMapProps } from '@/adapters/types';
import { isSamePosition } from '@/domain/location';

import { MarkerView } from './MarkerView';
import { createProjection, type Size } from './projection';
import { StreetLayer } from './StreetLayer';
import { NO_OFFSET, useDrag } from './useDrag';

function MapCanvas({
  region,
  markers,
  isInteractive,
  bottomInset = 0,
  onPress,
  size,
}: StreetMapProps & { size: Size }): ReactNode {
  // A pan applies to the region that it was made in, so a new region is centered again.
  const [lastPan, setLastPan] = useState({ region, ...NO_OFFSET });
  const pan = isSamePosition(lastPan.region, region) ? lastPan : NO_OFFSET;
  const visibleSize = { width: size.width, height: Math.max(size.height - bottomInset, 1) };

  const [offset, dragHandlers] = useDrag({
    onTap: (point) =>
      onPress?.(createProjection(region, visibleSize, pan).convertToPosition(point)),
    onDragEnd: (drag) => setLastPan({ region, x: pan.x + drag.x, y: pan.y + drag.y }),
  });
  const projection = createProjection(region, visibleSize, {
    x: pan.x + offset.x,
    y: pan.y + offset.y,
  });

  return (
    <>
      <View role="img" aria-label="Street map" {...(isInteractive && dragHandlers)}>
        <View pointerEvents="none">
          <StreetLayer projection={projection} size={size} />
        </View>
      </View>
      {markers.map((marker) => (
        <MarkerView key={marker.id} marker={marker} projection={projection} />
      ))}
    </>
  );
}

/** Stands in for Google Maps, drawing the streets that the dev server geocodes with. */
export function SvgStreetMap(props: StreetMapProps): ReactNode {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });

  return (
    <View
      className="absolute inset-0 select-none overflow-hidden bg-mapLand"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
    >
      {size.width > 0 && <MapCanvas {...props} size={size} />}
    </View>
  );
}
