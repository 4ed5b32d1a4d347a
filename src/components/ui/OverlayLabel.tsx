import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';

interface OverlayLabelProps {
  label: string;
  isLoading?: boolean;
}

/** Text that stays legible over a photo or a map. */
export function OverlayLabel({ label, isLoading = false }: OverlayLabelProps): ReactNode {
  return (
    <View className="min-h-9 max-w-full shrink flex-row items-center gap-2.5 rounded-card bg-scrim px-4 py-1.5">
      {isLoading && <Spinner size={16} />}
      <Text weight="semibold" color="white" className="shrink text-center">
        {label}
      </Text>
    </View>
  );
}
