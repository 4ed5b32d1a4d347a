import * as Location from 'expo-location';

import { createPermissionAdapter } from '@/adapters/native/permission';
import type { LocationAdapter } from '@/adapters/types';
import type { LocationFix } from '@/domain/location';

/** Above the warning threshold, so that the user checks a fix that states no accuracy. */
const UNKNOWN_ACCURACY_METERS = 100;

const LOCATION_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
};

function convertToFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy ?? UNKNOWN_ACCURACY_METERS,
    timestampMs: timestamp,
  };
}

export const nativeLocation: LocationAdapter = {
  ...createPermissionAdapter(
    Location.getForegroundPermissionsAsync,
    Location.requestForegroundPermissionsAsync,
  ),
  async getCurrentFix() {
    return convertToFix(await Location.getCurrentPositionAsync(LOCATION_OPTIONS));
  },
  async watchFixes(onFix) {
    const subscription = await Location.watchPositionAsync(LOCATION_OPTIONS, (location) =>
      onFix(convertToFix(location)),
    );
    return () => subscription.remove();
  },
};
