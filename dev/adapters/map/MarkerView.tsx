import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { MapMarker } from '@/adapters/types';

import type { Projection } from './projection';
import { useDrag } from './useDrag';

export function MarkerView({
  marker,
  projection,
}: {
  marker: MapMarker;
  projection: Projection;
}): ReactNode {
  const { x, y } = projection.convertToPoint(marker.position);
  const [offset, dragHandlers] = useDrag({
    onDragEnd: (drag) =>
      marker.onDragEnd?.(projection.convertToPosition({ x: x + drag.x, y: y + drag.y })),
  });

  return (
    <View
      style={{
        position: 'absolute',
        left: x + offset.x,
        top: y + offset.y,
        transform: [{ translateX: '-50%' }, { translateY: '-50%' }],
      }}
    >
      {marker.onPress ? (
        <Pressable role="button" aria-label={marker.label} onPress={marker.onPress}>
          {marker.icon}
        </Pressable>
      ) : (
        <View role="img" aria-label={marker.label} {...(marker.onDragEnd && dragHandlers)}>
          {marker.icon}
        </View>
      )}
    </View>
  );
}
