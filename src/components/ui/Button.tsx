import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { Icon, type IconGlyph } from '@/components/ui/Icon';
import { Spinner } from '@/components/ui/Spinner';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme/tokens';

const VARIANTS = {
  primary: { classes: 'bg-primary', color: 'onPrimary' },
  secondary: { classes: 'border border-border bg-surface', color: 'text' },
  danger: { classes: 'bg-errorContainer', color: 'error' },
  plain: { classes: 'bg-transparent', color: 'link' },
  disabled: { classes: 'bg-surfaceRaised', color: 'textSecondary' },
} satisfies Record<string, { classes: string; color: ColorName }>;

export interface Action {
  label: string;
  icon?: IconGlyph;
  onPress: () => void;
}

interface ButtonProps extends Action {
  variant?: Exclude<keyof typeof VARIANTS, 'disabled'>;
  trailingIcon?: IconGlyph;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  className,
  onPress,
}: ButtonProps): ReactNode {
  const { classes, color } = VARIANTS[isDisabled ? 'disabled' : variant];

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={clsx(
        'min-h-14 flex-row items-center justify-center gap-2.5 rounded-hero px-6 py-2 active:opacity-70',
        classes,
        className,
      )}
      onPress={() => onPress()}
    >
      {isLoading && <Spinner color={color} />}
      {icon && !isLoading && <Icon glyph={icon} color={color} />}
      <Text variant="callout" color={color} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && !isLoading && <Icon glyph={trailingIcon} color={color} />}
    </Pressable>
  );
}
