import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { usePalette } from '@/theme/color-scheme-context';
import { TEXT_SIZES } from '@/theme/tokens';

export interface TextInputProps extends NativeTextInputProps {
  label: string;
}

/** A themed input without a frame of its own. */
export function TextInput({ label, className, ...props }: TextInputProps): ReactNode {
  const palette = usePalette();

  return (
    <NativeTextInput
      aria-label={label}
      className={clsx('min-w-0 font-regular text-body text-text outline-none', className)}
      placeholderTextColor={palette.textSecondary}
      selectionColor={palette.primary}
      maxFontSizeMultiplier={TEXT_SIZES.body.maxScale}
      {...props}
    />
  );
}
