import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import type { IconGlyph } from '@/components/ui/Icon';
import { IconCircle } from '@/components/ui/IconCircle';
import { Text } from '@/components/ui/Text';

interface CameraMessageProps {
  icon: IconGlyph;
  title: string;
  message: string;
  action?: Action;
}

export function CameraMessage({ icon, title, message, action }: CameraMessageProps): ReactNode {
  return (
    <View className="items-center gap-2 p-5">
      <IconCircle glyph={icon} size={58} />
      <Text role="heading" variant="heading" className="mt-1 text-center">
        {title}
      </Text>
      <Text color="textSecondary" className="text-center">
        {message}
      </Text>
      {action && <Button {...action} className="mt-2 self-stretch" />}
    </View>
  );
}
