import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '@/components/ui/BackButton';
import { Column } from '@/components/ui/Column';
import { FormScrollView } from '@/components/ui/FormScrollView';
import { Screen } from '@/components/ui/Screen';

/** A pushed screen: a back button above scrolling content. */
export function StackPage({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <Screen>
      <Column className="py-3">
        <BackButton />
      </Column>
      <FormScrollView tabIndex={0}>
        <Column className="grow gap-4 pt-2" style={{ paddingBottom: insets.bottom + 24 }}>
          {children}
        </Column>
      </FormScrollView>
    </Screen>
  );
}
