import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashFallback } from '@/components/providers/CrashFallback';
import { StartupGate } from '@/components/providers/StartupGate';
import { ThemeProvider } from '@/components/providers/ThemeProvider';
import { ToastHost } from '@/components/ui/ToastHost';
import { RootNavigator } from '@/navigation/RootNavigator';
import { recordUnexpectedError } from '@/services/error-reporting';
import { queryClient } from '@/services/queries/query-client';

export function App(): ReactNode {
  return (
    <SafeAreaProvider>
      <KeyboardProvider>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <ErrorBoundary FallbackComponent={CrashFallback} onError={recordUnexpectedError}>
              <StartupGate>
                <RootNavigator />
              </StartupGate>
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </QueryClientProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
