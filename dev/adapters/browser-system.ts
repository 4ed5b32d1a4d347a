import type { SystemAdapter } from '@/adapters/types';

import { getDeviceCondition } from './device-conditions';

export function createBrowserSystem(): SystemAdapter {
  return {
    watchConnection(onChange): void {
      function reportConnection(): void {
        onChange(navigator.onLine && getDeviceCondition('network') !== 'offline');
      }
      window.addEventListener('online', reportConnection);
      window.addEventListener('offline', reportConnection);
      reportConnection();
    },
    openSettings: async () => window.alert('A phone opens its system settings here.'),
    setColorScheme(colorScheme): void {
      document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
    },
  };
}
