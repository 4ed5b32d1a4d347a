import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';

import { FONT_FAMILIES, PALETTES, RADII, TEXT_SIZES } from './src/theme/tokens';

function mapTokens<Value, Result>(
  tokens: Record<string, Value>,
  convert: (value: Value, name: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(tokens).map(([name, value]) => [name, convert(value, name)]),
  );
}

export default {
  content: ['./src/**/*.{ts,tsx}', './dev/adapters/**/*.tsx'],
  presets: [nativewindPreset],
  darkMode: 'class',
  theme: {
    colors: {
      ...mapTokens(PALETTES.dark, (_color, name) => `var(--${name})`),
      transparent: 'transparent',
    },
    fontFamily: mapTokens(FONT_FAMILIES, (family) => [family]),
    // Each weight is a font file of its own, so `font-bold` selects a family.
    fontWeight: {},
    fontSize: mapTokens(TEXT_SIZES, ({ fontSize, lineHeight }): [string, string] => [
      `${fontSize}px`,
      `${lineHeight}px`,
    ]),
    extend: {
      borderRadius: mapTokens(RADII, (radius) => `${radius}px`),
      maxWidth: { content: '560px' },
    },
  },
} satisfies Config;
