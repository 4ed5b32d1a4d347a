import { createContext, useContext } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '@/theme/tokens';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function usePalette(): Palette {
  return PALETTES[useContext(ColorSchemeContext)];
}
