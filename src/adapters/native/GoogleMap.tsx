import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps';

import { createMapStyle } from '@/adapters/native/google-map-style';
import type { StreetMapProps } from '@/adapters/types';
import type { Position } from '@/domain/location';
import { usePalette } from '@/theme/color-scheme-context';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

export function GoogleMap({
  region: { lat, lng, latSpan, lngSpan },
  markers,
  isInteractive,
  bottomInset = 0,
  onPress,
}: StreetMapProps): ReactNode {
  const palette = usePalette();
  const mapRef = useRef<MapView>(null);
  const appliedLngSpan = useRef(lngSpan);
  const [isReady, setIsReady] = useState(false);
  const region = useMemo(
    (): Region => ({
      latitude: lat,
      longitude: lng,
      latitudeDelta: latSpan,
      longitudeDelta: lngSpan,
    }),
    [lat, lng, latSpan, lngSpan],
  );

  useEffect(() => {
    if (!isReady) return;
    const { latitude, longitude, longitudeDelta } = region;
    if (longitudeDelta === appliedLngSpan.current) {
      // Only the center changed, so the zoom that the user chose is kept.
      mapRef.current?.animateCamera({ center: { latitude, longitude } });
    } else {
      mapRef.current?.animateToRegion(region);
    }
    appliedLngSpan.current = longitudeDelta;
  }, [isReady, region]);

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={createMapStyle(palette)}
      initialRegion={region}
      mapPadding={isReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(convertToPosition(nativeEvent.coordinate));
      }}
      onPoiClick={({ nativeEvent }) => onPress?.(convertToPosition(nativeEvent.coordinate))}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          accessibilityLabel={marker.label}
          coordinate={{ latitude: marker.position.lat, longitude: marker.position.lng }}
          anchor={CENTER_ANCHOR}
          draggable={marker.onDragEnd !== undefined}
          onPress={marker.onPress}
          onDragStart={marker.onDragStart}
          onDragEnd={({ nativeEvent }) =>
            marker.onDragEnd?.(convertToPosition(nativeEvent.coordinate))
          }
        >
          {marker.icon}
        </Marker>
      ))}
    </MapView>
  );
}
