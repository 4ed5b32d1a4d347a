import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { memo, type ReactNode } from 'react';

import type { ColorScheme } from '@/theme/tokens';

/**
 * Screens below the current one stay mounted, so only the focused one styles the status bar.
 * Memoized: each render reads the system's color scheme, which makes Chromium skip a change event.
 */
export const FocusedStatusBar = memo(function FocusedStatusBar({
  background,
}: {
  background: ColorScheme;
}): ReactNode {
  const isFocused = useIsFocused();

  return isFocused && <StatusBar style={background === 'dark' ? 'light' : 'dark'} />;
});
