import type { PropsWithChildren, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePreferredColorScheme } from '@/hooks/usePreferences';
import { createPaperTheme } from '@/theme/library-themes';

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = usePreferredColorScheme();

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
      <PaperProvider theme={createPaperTheme(colorScheme)}>{children}</PaperProvider>
    </ThemeScope>
  );
}
