import { LinearGradient } from 'expo-linear-gradient';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { ColorSchemeContext, usePalette } from '@/theme/color-scheme-context';
import type { ColorScheme } from '@/theme/tokens';

interface ScreenProps {
  /** Lets a photo or a map extend under the status bar. */
  isFullBleed?: boolean;
  statusBarBackground?: ColorScheme;
  children: ReactNode;
}

export function Screen({
  isFullBleed = false,
  statusBarBackground,
  children,
}: ScreenProps): ReactNode {
  const colorScheme = useContext(ColorSchemeContext);
  const palette = usePalette();
  const insets = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingTop: isFullBleed ? 0 : insets.top }}>
      <FocusedStatusBar background={statusBarBackground ?? colorScheme} />
      <LinearGradient
        colors={[palette.backgroundTop, palette.background]}
        style={{ position: 'absolute', top: 0, left: 0, right: 0, height: 300 }}
      />
      {children}
    </View>
  );
}
