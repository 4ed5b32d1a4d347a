import type { LocationAdapter, PermissionStatus } from '@/adapters/types';
import type { LocationFix } from '@/domain/location';

import { waitForDuration } from './delay';
import { getDeviceCondition } from './device-conditions';

const MISSION_POSITION = { lat: 37.7604, lng: -122.4216 };
const OAKLAND_POSITION = { lat: 37.8044, lng: -122.2712 };
const SLOW_FIX_DELAY_MS = 8000;
const WATCH_INTERVAL_MS = 5000;

export function createFakeLocation(): LocationAdapter {
  const condition = getDeviceCondition('location');

  async function getPermission(): Promise<PermissionStatus> {
    return condition === 'denied' ? 'denied' : 'granted';
  }

  async function getCurrentFix(): Promise<LocationFix> {
    if (condition === 'slow') await waitForDuration(SLOW_FIX_DELAY_MS);
    return {
      ...(condition === 'outside' ? OAKLAND_POSITION : MISSION_POSITION),
      accuracyMeters: condition === 'inaccurate' ? 80 : 6,
      timestampMs: Date.now(),
    };
  }

  async function watchFixes(onFix: (fix: LocationFix) => void): Promise<() => void> {
    void getCurrentFix().then(onFix);
    const timer = setInterval(() => void getCurrentFix().then(onFix), WATCH_INTERVAL_MS);
    return () => clearInterval(timer);
  }

  return { getPermission, requestPermission: getPermission, getCurrentFix, watchFixes };
}
