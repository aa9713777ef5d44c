export type ColorScheme = 'light' | 'dark';

const lightPalette = {
  primary: '#0B7568',
  primaryTint: '#E1F3EF',
  onPrimary: '#FFFFFF',
  text: '#17211F',
  textSecondary: '#586562',
  background: '#F7F9F8',
  surface: '#FFFFFF',
  inset: '#F0F4F3',
  border: '#DAE1DF',
  borderStrong: '#86928F',
  danger: '#B92535',
  dangerTint: '#FCE9EA',
  onDanger: '#FFFFFF',
  warning: '#7A5200',
  warningTint: '#FDF1CF',
  accent: '#A8440B',
  accentTint: '#FDEBDD',
  scrim: '#0A100F8C',
};

export type Palette = typeof lightPalette;
export type ColorName = keyof Palette;

const darkPalette: Palette = {
  primary: '#5FD4BF',
  primaryTint: '#143833',
  onPrimary: '#06241F',
  text: '#EAF0EE',
  textSecondary: '#A5B3B0',
  background: '#131B1A',
  surface: '#1E2826',
  inset: '#2B3735',
  border: '#3B4846',
  borderStrong: '#71807D',
  danger: '#F48F86',
  dangerTint: '#42201F',
  onDanger: '#2E0B08',
  warning: '#F2C14E',
  warningTint: '#3A3015',
  accent: '#F5A46B',
  accentTint: '#3F2818',
  scrim: '#000000A3',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: lightPalette, dark: darkPalette };

/** Pairs of a content colour and the tint behind it. */
export const TONES = {
  primary: { content: 'primary', fill: 'primaryTint' },
  neutral: { content: 'textSecondary', fill: 'inset' },
  warning: { content: 'warning', fill: 'warningTint' },
  accent: { content: 'accent', fill: 'accentTint' },
  danger: { content: 'danger', fill: 'dangerTint' },
} satisfies Record<string, { content: ColorName; fill: ColorName }>;

export type Tone = keyof typeof TONES;

/** Indexed by risk band, and the same in both schemes. */
export const RISK_COLORS = ['#0F8A78', '#74BF8E', '#F2C14E', '#EE7B30', '#C62F3E'] as const;
