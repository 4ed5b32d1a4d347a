import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { usePalette } from '@/theme/color-scheme-context';
import type { ColorName } from '@/theme/tokens';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

type Weight = keyof typeof WEIGHT_CLASSES;

interface VariantStyle {
  classes: string;
  defaultWeight: Weight;
  /** Large text grows less than body text, as the systems' own text styles do. */
  maxScale: number;
}

const VARIANTS = {
  display: { classes: 'text-display tracking-[-1px]', defaultWeight: 'bold', maxScale: 1.25 },
  title: { classes: 'text-title tracking-[-0.9px]', defaultWeight: 'bold', maxScale: 1.25 },
  subtitle: { classes: 'text-subtitle tracking-[-0.6px]', defaultWeight: 'bold', maxScale: 1.5 },
  heading: { classes: 'text-heading tracking-[-0.2px]', defaultWeight: 'semibold', maxScale: 1.8 },
  callout: { classes: 'text-callout', defaultWeight: 'semibold', maxScale: 2 },
  body: { classes: 'text-body', defaultWeight: 'regular', maxScale: 2 },
  caption: { classes: 'text-caption', defaultWeight: 'regular', maxScale: 2 },
  badge: { classes: 'text-label', defaultWeight: 'semibold', maxScale: 2 },
  label: {
    classes: 'text-label uppercase tracking-[0.7px]',
    defaultWeight: 'semibold',
    maxScale: 2,
  },
  tab: { classes: 'text-tab', defaultWeight: 'semibold', maxScale: 1 },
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
  const { classes, defaultWeight, maxScale } = VARIANTS[variant];

  return (
    <NativeText
      className={clsx(classes, WEIGHT_CLASSES[weight ?? defaultWeight], className)}
      style={{ color: palette[color] }}
      maxFontSizeMultiplier={maxScale}
      {...props}
    />
  );
}
