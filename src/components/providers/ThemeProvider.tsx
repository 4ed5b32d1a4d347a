import type { PropsWithChildren, ReactNode } from 'react';
import { PaperProvider } from 'react-native-paper';

import { ThemeScope } from '@/components/ui/ThemeScope';
import { usePreferredColorScheme } from '@/hooks/usePreferences';

// Paper's components get their colors as props: importing its themes would bundle all of Paper.
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const colorScheme = usePreferredColorScheme();

  return (
    <ThemeScope colorScheme={colorScheme} className="flex-1 bg-background">
      <PaperProvider theme={{ dark: colorScheme === 'dark' }}>{children}</PaperProvider>
    </ThemeScope>
  );
}
