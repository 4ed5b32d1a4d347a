import type { Adapters } from '@/adapters/types';

import { SvgStreetMap } from './map/SvgStreetMap';

const DEFAULT_API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '4000';

/** What the browser and Expo Go both replace: the server's address, Google Maps and Crashlytics. */
export function createSharedAdapters(
  hostname: string,
  apiPort: string = DEFAULT_API_PORT,
): Pick<Adapters, 'apiUrl' | 'StreetMap' | 'crashReporter'> {
  return {
    apiUrl: `http://${hostname}:${apiPort}`,
    StreetMap: SvgStreetMap,
    crashReporter: { recordError: (error) => console.warn('Crash report:', error) },
  };
}
