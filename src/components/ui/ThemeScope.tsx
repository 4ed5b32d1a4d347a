import { vars } from 'nativewind';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';

import { ColorSchemeContext } from '@/theme/color-scheme-context';
import { PALETTES, type ColorScheme } from '@/theme/tokens';

const COLOR_VARIABLES = { dark: vars(PALETTES.dark), light: vars(PALETTES.light) };

interface ThemeScopeProps {
  /** Defaults to the enclosing scheme, which a modal must apply again to its own view tree. */
  colorScheme?: ColorScheme;
  className?: string;
  children: ReactNode;
}

/** Supplies a palette to both Tailwind's color classes and `usePalette`. */
export function ThemeScope({ colorScheme, className, children }: ThemeScopeProps): ReactNode {
  const enclosingScheme = useContext(ColorSchemeContext);
  const appliedScheme = colorScheme ?? enclosingScheme;

  return (
    <ColorSchemeContext value={appliedScheme}>
      <View className={className} style={COLOR_VARIABLES[appliedScheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
