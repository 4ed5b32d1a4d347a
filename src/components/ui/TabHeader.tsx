import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TabHeaderProps {
  title: string;
  subtitle?: ReactNode;
  accessory?: ReactNode;
}

export function TabHeader({ title, subtitle, accessory }: TabHeaderProps): ReactNode {
  return (
    <View className="flex-row items-center gap-2 pt-4">
      <View className="flex-1">
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle}
      </View>
      {accessory}
    </View>
  );
}
