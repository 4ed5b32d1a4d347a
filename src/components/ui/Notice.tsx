import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { usePalette } from '@/theme/color-scheme-context';
import { TONES, type Tone } from '@/theme/tokens';

interface NoticeProps {
  tone: Tone;
  icon: IconGlyph;
  title?: string;
  message: string;
  action?: Action;
}

export function Notice({ tone, icon, title, message, action }: NoticeProps): ReactNode {
  const palette = usePalette();
  const { foreground, container } = TONES[tone];
  const isAlert = tone === 'error' || tone === 'warning';
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);

  return (
    <View
      role={isAlert ? 'alert' : undefined}
      className="flex-row gap-2.5 rounded-input px-3.5 py-3"
      style={{ backgroundColor: palette[container] }}
    >
      <Icon glyph={icon} color={foreground} size={19} />
      <View className="flex-1 justify-center gap-0.5">
        {title && <Text weight="semibold">{title}</Text>}
        <Text variant="caption">{message}</Text>
        {action && (
          <Pressable
            role="button"
            aria-label={action.label}
            hitSlop={6}
            className="mt-2 min-h-9 max-w-full flex-row items-center gap-2 self-start rounded-card px-4 py-1 active:opacity-70"
            style={{ backgroundColor: palette[foreground] }}
            onPress={() => action.onPress()}
          >
            {action.icon && <Icon glyph={action.icon} color="background" size={15} />}
            <Text variant="caption" weight="semibold" color="background" className="shrink">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
