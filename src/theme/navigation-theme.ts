import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';

import { PALETTES, type ColorScheme } from '@/theme/tokens';

export function createNavigationTheme(colorScheme: ColorScheme): Theme {
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const { primary, background, surface, text, border, error } = PALETTES[colorScheme];
  return {
    ...baseTheme,
    colors: { primary, background, card: surface, text, border, notification: error },
  };
}
