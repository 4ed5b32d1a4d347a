import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import type { ColorName } from '@/theme/tokens';

const VARIANTS = {
  surface: { classes: 'border border-border bg-surface', color: 'text' },
  accent: { classes: 'border border-border bg-surface', color: 'link' },
  raised: { classes: 'bg-surfaceRaised', color: 'text' },
  overlay: { classes: 'bg-scrim', color: 'white' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface IconAction {
  label: string;
  icon: IconGlyph;
  onPress: () => void;
}

interface IconButtonProps extends IconAction {
  variant?: keyof typeof VARIANTS;
  /** Makes the button a switch. */
  isChecked?: boolean;
  isLoading?: boolean;
}

export function IconButton({
  label,
  icon,
  variant = 'surface',
  isChecked,
  isLoading = false,
  onPress,
}: IconButtonProps): ReactNode {
  const { classes, color } = VARIANTS[variant];

  return (
    <Pressable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      aria-busy={isLoading}
      disabled={isLoading}
      className={clsx(
        'h-12 w-12 items-center justify-center rounded-full active:opacity-70',
        classes,
      )}
      onPress={() => onPress()}
    >
      {isLoading ? <Spinner color={color} /> : <Icon glyph={icon} color={color} size={21} />}
    </Pressable>
  );
}
