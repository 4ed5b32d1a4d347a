import NetInfo from '@react-native-community/netinfo';
import { openSettings } from 'expo-linking';
import { Appearance } from 'react-native';

import type { SystemAdapter } from '@/adapters/types';

export const nativeSystem: SystemAdapter = {
  watchConnection(onChange) {
    // The default reachability check polls a Google host; `isConnected` needs no request.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
  openSettings,
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme ?? 'unspecified'),
};
