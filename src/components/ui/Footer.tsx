import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/components/ui/Column';

export function Footer({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      className="border-t border-border bg-background pt-3"
      style={{ paddingBottom: Math.max(insets.bottom, 16) }}
    >
      <Column className="gap-2">{children}</Column>
    </View>
  );
}
