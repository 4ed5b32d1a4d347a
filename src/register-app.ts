import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setAdapters } from '@/adapters/registry';
import type { Adapters } from '@/adapters/types';
import { App } from '@/App';

export function registerApp(adapters: Adapters): void {
  setAdapters(adapters);
  void preventAutoHideAsync();
  registerRootComponent(App);
}
