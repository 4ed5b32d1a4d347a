import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { IconGlyph } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

interface InfoRowProps {
  icon: IconGlyph;
  title: string;
  message: string;
}

export function InfoRow({ icon, title, message }: InfoRowProps): ReactNode {
  return (
    <View accessible className="flex-row gap-3 p-3.5">
      <IconCircle glyph={icon} />
      <View className="flex-1 justify-center gap-0.5">
        <Text variant="callout">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}
