import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Text } from '@/components/ui/Text';

interface TextButtonProps {
  label: string;
  variant?: 'body' | 'caption';
  onPress: () => void;
}

/** An action inside a line of text. The negative margin keeps its 48-point target out of the layout. */
export function TextButton({ label, variant = 'body', onPress }: TextButtonProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className="-mx-2 -my-3 min-h-12 shrink justify-center px-2 active:opacity-60"
      onPress={() => onPress()}
    >
      <Text variant={variant} weight="semibold" color="link">
        {label}
      </Text>
    </Pressable>
  );
}
