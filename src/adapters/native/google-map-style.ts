import type { MapStyleElement } from 'react-native-maps';

import type { Palette } from '@/theme/tokens';

export function createMapStyle(palette: Palette): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: palette.mapLand }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: palette.textSecondary }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: palette.mapLand }] },
    { featureType: 'poi.business', stylers: hidden },
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{ color: palette.successContainer }],
    },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: palette.mapRoad }] },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: palette.infoContainer }] },
  ];
}
