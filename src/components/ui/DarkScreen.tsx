import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FocusedStatusBar } from '@/components/ui/FocusedStatusBar';
import { ThemeScope } from '@/components/ui/ThemeScope';

/** A black screen for the camera and for photos, in either theme. */
export function DarkScreen({ children }: PropsWithChildren): ReactNode {
  return (
    <ThemeScope colorScheme="dark" className="flex-1 bg-black">
      <FocusedStatusBar background="dark" />
      <SafeAreaView style={{ flex: 1 }}>{children}</SafeAreaView>
    </ThemeScope>
  );
}
