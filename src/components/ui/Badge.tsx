import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/color-scheme-context';
import { TONES, type Tone } from '@/theme/tokens';

export interface BadgeStyle {
  icon: IconGlyph;
  tone: Tone;
}

export function Badge({ label, icon, tone }: BadgeStyle & { label: string }): ReactNode {
  const palette = usePalette();
  const { foreground, container } = TONES[tone];

  return (
    <View
      className="min-h-[26px] max-w-full shrink flex-row items-center gap-1.5 rounded-input px-2.5 py-1"
      style={{ backgroundColor: palette[container] }}
    >
      <Icon glyph={icon} color={foreground} size={14} />
      <Text variant="badge" color={foreground} className="shrink">
        {label}
      </Text>
    </View>
  );
}
