import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface SectionProps {
  title: string;
  variant?: 'label' | 'heading';
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  variant = 'label',
  accessory,
  children,
}: SectionProps): ReactNode {
  return (
    <View className="gap-1.5">
      <View className="min-h-[26px] flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text
          role="heading"
          variant={variant}
          color={variant === 'label' ? 'textSecondary' : 'text'}
          className="shrink"
        >
          {title}
        </Text>
        {accessory}
      </View>
      {children}
    </View>
  );
}
