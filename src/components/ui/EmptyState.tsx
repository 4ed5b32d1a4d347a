import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button, type Action } from '@/components/ui/Button';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Logo } from '@/components/ui/Logo';
import { Text } from '@/components/ui/Text';

interface EmptyStateProps {
  /** Defaults to the logo. */
  icon?: IconGlyph;
  title: string;
  message?: string;
  action: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  const { height } = useWindowDimensions();
  const diameter = Math.min(160, height * 0.19);

  return (
    <View className="grow items-center justify-center gap-4 px-5 py-2">
      <View
        className="items-center justify-center rounded-full bg-primaryContainer"
        style={{ width: diameter, height: diameter, paddingBottom: diameter * 0.1 }}
      >
        {icon ? (
          <Icon glyph={icon} color="link" size={diameter * 0.36} />
        ) : (
          <Logo size={diameter * 0.58} />
        )}
        <View className="absolute -left-[22%] top-[78%] h-[9%] w-[94%] rounded-full bg-skeleton" />
        <View className="absolute left-[22%] top-[92%] h-[9%] w-full rounded-full bg-skeleton" />
      </View>
      <View className="w-full max-w-[264px] gap-2">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {message && (
          <Text color="textSecondary" className="text-center">
            {message}
          </Text>
        )}
      </View>
      <Button {...action} className="min-w-[184px] max-w-full" />
    </View>
  );
}
