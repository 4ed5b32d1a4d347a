import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Check } from '@/components/ui/icons';
import { Text } from '@/components/ui/Text';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  icon?: ReactNode;
}

interface OptionRowProps {
  option: Option;
  isSelected: boolean;
}

/** The content of one choice. The enclosing pressable supplies its role and state. */
export function OptionRow({ option, isSelected }: OptionRowProps): ReactNode {
  return (
    <View
      className={clsx(
        'min-h-[52px] flex-row items-center gap-3 rounded-input px-4 py-2',
        isSelected ? 'bg-primaryContainer' : 'bg-surface',
      )}
    >
      {option.icon}
      <Text weight={isSelected ? 'semibold' : 'medium'} className="flex-1">
        {option.label}
      </Text>
      {isSelected && <Icon glyph={Check} color="link" />}
    </View>
  );
}
