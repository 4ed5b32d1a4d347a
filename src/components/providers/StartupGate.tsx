import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { Logo } from '@/components/ui/Logo';
import { useStartup } from '@/hooks/useStartup';

/** Continues the splash screen until the stored state and the fonts are loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const isReady = useStartup();

  if (isReady) return children;
  return (
    <View className="flex-1 items-center justify-center">
      <Logo size={120} />
    </View>
  );
}
