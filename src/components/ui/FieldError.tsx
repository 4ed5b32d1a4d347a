import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { CircleAlert } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);

  return (
    <View role="alert" className="max-w-full flex-row gap-1.5 px-1">
      <Icon glyph={CircleAlert} color="error" size={17} />
      <Text variant="caption" weight="medium" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
