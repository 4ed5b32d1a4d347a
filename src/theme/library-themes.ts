import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { PALETTES, type ColorScheme } from '@/theme/tokens';

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border, error } = PALETTES[colorScheme];
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}

export function createPaperTheme(colorScheme: ColorScheme): MD3Theme {
  const baseTheme = colorScheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { primary, onPrimary, background, surface, backdrop, error } = PALETTES[colorScheme];
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary, onPrimary, background, surface, backdrop, error },
  };
}
