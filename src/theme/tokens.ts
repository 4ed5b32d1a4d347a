/** Colors of the brand artwork and of controls drawn over photos; the same in both themes. */
const FIXED_COLORS = {
  primary: '#FF7A45',
  onPrimary: '#160A04',
  gradientStart: '#FFA368',
  gradientEnd: '#FF5E2B',
  white: '#FFFFFF',
  black: '#000000',
  // Android reads the text color "transparent" as unset, and draws the text in black.
  invisible: '#FFFFFF00',
  scrim: '#0C0B0AB3',
  backdrop: '#00000099',
  shadow: '#1F0E0329',
};

const DARK_PALETTE = {
  ...FIXED_COLORS,
  background: '#0C0B0A',
  backgroundTop: '#2A150B',
  surface: '#171513',
  surfaceRaised: '#24201D',
  skeleton: '#2B2622',
  glass: '#201C19F0',
  border: '#FFFFFF17',
  text: '#F7F3EE',
  textSecondary: '#ABA299',
  link: '#FF9467',
  primaryContainer: '#41251A',
  switchTrack: '#6B635C',
  info: '#7DB8FF',
  infoContainer: '#1C2836',
  success: '#7BDC9A',
  successContainer: '#1B2C21',
  warning: '#F5C451',
  warningContainer: '#33290F',
  error: '#FF8A94',
  errorContainer: '#381B1E',
  mapLand: '#1D1A18',
  mapRoad: '#38322D',
};

export type Palette = typeof DARK_PALETTE;
export type ColorName = keyof Palette;
export type ColorScheme = 'dark' | 'light';

const LIGHT_PALETTE: Palette = {
  ...FIXED_COLORS,
  background: '#FBF6F0',
  backgroundTop: '#FFE6D3',
  surface: '#FFFFFF',
  surfaceRaised: '#F3ECE4',
  skeleton: '#EFE6DB',
  glass: '#FFFFFFF0',
  border: '#3C230F1F',
  text: '#1F1712',
  textSecondary: '#675B51',
  link: '#A8360A',
  primaryContainer: '#FFE0D0',
  switchTrack: '#9A8F85',
  info: '#1559B0',
  infoContainer: '#E1EEFF',
  success: '#14683A',
  successContainer: '#DDF5E4',
  warning: '#7D5200',
  warningContainer: '#FFEFC2',
  error: '#B3172F',
  errorContainer: '#FFE3E5',
  mapLand: '#EFE8DE',
  mapRoad: '#FFFFFF',
};

export const PALETTES: Record<ColorScheme, Palette> = { dark: DARK_PALETTE, light: LIGHT_PALETTE };

/** A foreground color with the container color that it is legible on. */
export const TONES = {
  neutral: { foreground: 'textSecondary', container: 'surfaceRaised' },
  primary: { foreground: 'link', container: 'primaryContainer' },
  info: { foreground: 'info', container: 'infoContainer' },
  success: { foreground: 'success', container: 'successContainer' },
  warning: { foreground: 'warning', container: 'warningContainer' },
  error: { foreground: 'error', container: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

/** With the system's text size at 200%, large text grows less than body text, up to `maxScale`. */
export const TEXT_SIZES = {
  display: { fontSize: 34, lineHeight: 40, maxScale: 1.25 },
  title: { fontSize: 30, lineHeight: 36, maxScale: 1.25 },
  subtitle: { fontSize: 24, lineHeight: 30, maxScale: 1.5 },
  heading: { fontSize: 18, lineHeight: 24, maxScale: 1.8 },
  callout: { fontSize: 16, lineHeight: 22, maxScale: 2 },
  body: { fontSize: 15, lineHeight: 21, maxScale: 2 },
  caption: { fontSize: 13, lineHeight: 18, maxScale: 2 },
  label: { fontSize: 12, lineHeight: 16, maxScale: 2 },
  footnote: { fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  tab: { fontSize: 11, lineHeight: 14, maxScale: 1 },
};

export const RADII = { hero: 28, card: 22, input: 18, thumbnail: 14 };
