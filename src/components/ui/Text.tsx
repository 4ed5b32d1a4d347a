import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/theme/color-scheme-context';
import { TEXT_SIZES, type ColorName } from '@/theme/tokens';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

type Weight = keyof typeof WEIGHT_CLASSES;

interface VariantStyle {
  size: keyof typeof TEXT_SIZES;
  classes: string;
  defaultWeight: Weight;
}

const VARIANTS = {
  display: { size: 'display', classes: 'text-display tracking-[-1px]', defaultWeight: 'bold' },
  title: { size: 'title', classes: 'text-title tracking-[-0.9px]', defaultWeight: 'bold' },
  subtitle: { size: 'subtitle', classes: 'text-subtitle tracking-[-0.6px]', defaultWeight: 'bold' },
  heading: {
    size: 'heading',
    classes: 'text-heading tracking-[-0.2px]',
    defaultWeight: 'semibold',
  },
  callout: { size: 'callout', classes: 'text-callout', defaultWeight: 'semibold' },
  body: { size: 'body', classes: 'text-body', defaultWeight: 'regular' },
  caption: { size: 'caption', classes: 'text-caption', defaultWeight: 'regular' },
  badge: { size: 'label', classes: 'text-label', defaultWeight: 'semibold' },
  label: {
    size: 'label',
    classes: 'text-label uppercase tracking-[0.7px]',
    defaultWeight: 'semibold',
  },
  footnote: { size: 'footnote', classes: 'text-footnote', defaultWeight: 'regular' },
  tab: { size: 'tab', classes: 'text-tab', defaultWeight: 'semibold' },
} satisfies Record<string, VariantStyle>;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS;
  weight?: Weight;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  className,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const { size, classes, defaultWeight } = VARIANTS[variant];

  return (
    <NativeText
      className={clsx('min-w-0', classes, WEIGHT_CLASSES[weight ?? defaultWeight], className)}
      style={{ color: palette[color] }}
      maxFontSizeMultiplier={TEXT_SIZES[size].maxScale}
      {...props}
    />
  );
}
