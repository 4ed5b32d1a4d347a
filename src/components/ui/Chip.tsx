import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { playHaptic } from '@/services/haptics';

interface ChipProps {
  label: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ label, role = 'radio', isSelected, onPress }: ChipProps): ReactNode {
  function handlePress(): void {
    playHaptic('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      className="min-h-12 justify-center active:opacity-70"
      onPress={handlePress}
    >
      <View
        className={clsx(
          'min-h-[38px] justify-center rounded-full border px-3 py-1',
          isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
        )}
      >
        <Text
          variant="caption"
          weight="semibold"
          color={isSelected ? 'onPrimary' : 'textSecondary'}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}
