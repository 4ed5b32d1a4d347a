import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { usePalette } from '@/theme/color-scheme-context';

interface SwitchRowProps {
  label: string;
  icon: IconGlyph;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactNode {
  const palette = usePalette();
  const trackColor = { true: palette.primary, false: palette.switchTrack };

  return (
    <View className="min-h-[52px] flex-row items-center gap-3 px-4 py-2">
      <Icon glyph={icon} color="link" />
      <Text aria-hidden weight="medium" className="flex-1">
        {label}
      </Text>
      {/* Android's track is thinner than its thumb, which would vanish on a white card. */}
      <View
        className="min-h-[30px] min-w-[50px] items-center justify-center rounded-full"
        style={{ backgroundColor: trackColor[`${value}`] }}
      >
        <Switch
          accessibilityLabel={label}
          hitSlop={10}
          color={palette.white}
          thumbColor={palette.white}
          trackColor={trackColor}
          value={value}
          onValueChange={onChange}
        />
      </View>
    </View>
  );
}
