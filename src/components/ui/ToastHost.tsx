import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastManager from 'toastify-react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { Icon } from '@/components/ui/Icon';
import { CircleAlert, CircleCheck } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import type { ToastType } from '@/services/toast';

const TOAST_DURATION_MS = 4000;

function renderToast({ type, text1 }: { type: ToastType; text1: string }): ReactNode {
  return (
    <View className="w-full max-w-content px-5">
      <FadeIn>
        <View
          role="status"
          className="min-h-14 flex-row items-center gap-3 rounded-card bg-text px-4 py-3"
        >
          <Icon glyph={type === 'success' ? CircleCheck : CircleAlert} color="background" />
          <Text weight="medium" color="background" className="flex-1">
            {text1}
          </Text>
        </View>
      </FadeIn>
    </View>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <ToastManager
      config={{ success: renderToast, error: renderToast }}
      duration={TOAST_DURATION_MS}
      position="bottom"
      bottomOffset={insets.bottom + 96}
      showProgressBar={false}
      useModal={false}
    />
  );
}
