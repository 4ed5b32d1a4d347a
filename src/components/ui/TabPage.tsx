import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Column } from '@/components/ui/Column';
import { Screen } from '@/components/ui/Screen';
import { useTabBarLayout } from '@/hooks/useTabBarLayout';

/** A tab whose content scrolls as a whole and ends above the tab bar. */
export function TabPage({ children }: PropsWithChildren): ReactNode {
  const { contentInset } = useTabBarLayout();

  return (
    <Screen>
      <ScrollView>
        <Column className="gap-3" style={{ paddingBottom: contentInset }}>
          {children}
        </Column>
      </ScrollView>
    </Screen>
  );
}
