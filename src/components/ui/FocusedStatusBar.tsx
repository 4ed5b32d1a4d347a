import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import type { ColorScheme } from '@/theme/tokens';

/** Screens below the current one stay mounted, so only the focused one styles the status bar. */
export function FocusedStatusBar({ background }: { background: ColorScheme }): ReactNode {
  const isFocused = useIsFocused();

  return isFocused && <StatusBar style={background === 'dark' ? 'light' : 'dark'} />;
}
