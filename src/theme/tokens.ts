export const lightColorTokens = {
  background: '#f8fafc',
  surface: '#ffffff',
  surfaceMuted: '#f1f5f9',
  border: '#e2e8f0',
  inputBorder: '#8492a8',
  text: '#0f172a',
  textMuted: '#586780',
  primary: '#4f46e5',
  onPrimary: '#ffffff',
  primarySoft: '#eef2ff',
  primaryMuted: '#a5b4fc',
  success: '#047857',
  successSoft: '#d1fae5',
  warning: '#92400e',
  warningSoft: '#fef3c7',
  warningFill: '#d97706',
  danger: '#b91c1c',
  dangerSoft: '#fee2e2',
  brand: '#1e1b4b',
  brandMark: '#4f46e5',
  onBrand: '#ffffff',
  onBrandMuted: '#c7d2fe',
  scrim: '#020617a6',
  media: '#020617',
};

export type ColorName = keyof typeof lightColorTokens;
export type ColorTokens = Record<ColorName, string>;

export const darkColorTokens: ColorTokens = {
  ...lightColorTokens,
  background: '#0f172a',
  surface: '#1e293b',
  surfaceMuted: '#273449',
  border: '#334155',
  inputBorder: '#6b7b94',
  text: '#f8fafc',
  textMuted: '#a3b1c6',
  primary: '#a5b4fc',
  onPrimary: '#0f172a',
  primarySoft: '#2e2f6b',
  primaryMuted: '#5b5fc7',
  success: '#34d399',
  successSoft: '#064e3b',
  warning: '#fbbf24',
  warningSoft: '#45300a',
  danger: '#fca5a5',
  dangerSoft: '#531a1a',
  brand: '#312e81',
};

export const radii = { badge: 8, chip: 10, control: 12, card: 16, hero: 20, sheet: 24 };

export const GUTTER = 16;
export const MAX_CONTENT_WIDTH = 720;

export const fontFamilies = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
};

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1 },
  figure: { fontFamily: fontFamilies.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.5 },
  title: { fontFamily: fontFamilies.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  reading: { fontFamily: fontFamilies.regular, fontSize: 17, lineHeight: 25 },
  button: { fontFamily: fontFamilies.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semibold, fontSize: 13, lineHeight: 18 },
  overline: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  small: { fontFamily: fontFamilies.semibold, fontSize: 12, lineHeight: 16 },
  micro: { fontFamily: fontFamilies.semibold, fontSize: 11, lineHeight: 14 },
} as const;

export function toKebabCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`);
}

export function getColorVariableName(name: string): string {
  return `--color-${toKebabCase(name)}`;
}
