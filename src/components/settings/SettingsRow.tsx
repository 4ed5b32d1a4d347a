import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { IconAction } from '@/components/ui/IconButton';
import { ChevronRight } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

interface SettingsRowProps extends IconAction {
  value?: string;
  /** A `link` row opens a screen or a sheet; the others act on the account. */
  variant?: 'link' | 'action' | 'danger';
}

export function SettingsRow({
  label,
  icon,
  value,
  variant = 'link',
  onPress,
}: SettingsRowProps): ReactNode {
  const isDanger = variant === 'danger';

  return (
    <Pressable
      role="button"
      aria-label={value ? `${label}: ${value}` : label}
      className="min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:opacity-60"
      onPress={onPress}
    >
      <Icon glyph={icon} color={isDanger ? 'error' : 'link'} />
      <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
        <Text weight="medium" color={isDanger ? 'error' : 'text'} className="shrink">
          {label}
        </Text>
        {value && (
          <Text color="textSecondary" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {variant === 'link' && <Icon glyph={ChevronRight} color="textSecondary" size={18} />}
    </Pressable>
  );
}
