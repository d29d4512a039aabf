import { createTheme } from '@shopify/restyle';

const palette = {
  black: '#000000',
  white: '#ffffff',
  gray50: '#fafafa',
  gray100: '#f4f4f5',
  gray200: '#e4e4e7',
  gray300: '#d4d4d8',
  gray400: '#a1a1aa',
  gray500: '#71717a',
  gray600: '#52525b',
  gray700: '#3f3f46',
  gray800: '#27272a',
  gray900: '#18181b',
  gray950: '#09090b',
  slate100: '#e6edf5',
  slate900: '#0f172a',
  brandBlue: '#0028ff',
  blue50: '#eff6ff',
  blue100: '#dbeafe',
  blue200: '#bfdbfe',
  blue300: '#93c5fd',
  blue600: '#2563eb',
  blue700: '#1d4ed8',
  blue950: '#172554',
  amber50: '#fffbeb',
  amber200: '#fde68a',
  amber500: '#f59e0b',
  amber600: '#d97706',
  amber700: '#b45309',
  amber900: '#78350f',
  amber950: '#2e1a05',
  red50: '#fef2f2',
  red300: '#fca5a5',
  red700: '#b91c1c',
  red800: '#991b1b',
  red950: '#330b0b',
  green50: '#f0fdf4',
  green300: '#86efac',
  green800: '#166534',
  green950: '#052e16',
};

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

export const lightTheme = createTheme({
  colors: {
    transparent: 'transparent',
    backdrop: 'rgba(0, 0, 0, 0.55)',
    pageBackground: palette.gray50,
    cardBackground: palette.white,
    subtleBackground: palette.gray100,
    accentBackground: palette.blue50,
    border: palette.gray200,
    text: palette.gray900,
    textSecondary: palette.gray600,
    textMuted: palette.gray500,
    textOnFill: palette.white,
    accent: palette.blue700,
    accentFill: palette.blue700,
    accentBorder: palette.blue200,
    primaryFill: palette.black,
    textOnPrimary: palette.white,
    destructive: palette.red700,
    destructiveFill: palette.red700,
    headerStart: palette.black,
    headerEnd: palette.brandBlue,
    headerSubtitle: palette.blue100,
    scoreBarStart: palette.black,
    scoreBarEnd: palette.brandBlue,
    ticketFill: palette.gray900,
    ticketText: palette.white,
    mutedFill: palette.gray500,
    goldFill: palette.amber700,
    favorite: palette.amber600,
    mapBackground: palette.slate100,
    cameraBackground: palette.gray900,
    cameraFrame: palette.green300,
    warningBackground: palette.amber50,
    warningBorder: palette.amber200,
    warningText: palette.amber900,
    errorBackground: palette.red50,
    errorBorder: palette.red300,
    errorText: palette.red800,
    successBackground: palette.green50,
    successBorder: palette.green300,
    successText: palette.green800,
  },
  spacing: { none: 0, xxs: 2, xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32 },
  borderRadii: { none: 0, s: 4, m: 8, l: 16, full: 999 },
  textVariants: {
    defaults: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20, color: 'text' },
    display: { fontFamily: FONT_FAMILIES.bold, fontSize: 30, lineHeight: 38 },
    title: { fontFamily: FONT_FAMILIES.bold, fontSize: 20, lineHeight: 26 },
    heading: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
    figure: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
    bodyLarge: { fontSize: 16, lineHeight: 23 },
    label: { fontFamily: FONT_FAMILIES.semibold },
    secondary: { color: 'textSecondary' },
    caption: { fontSize: 12, lineHeight: 17, color: 'textMuted' },
    captionStrong: {
      fontFamily: FONT_FAMILIES.semibold,
      fontSize: 12,
      lineHeight: 17,
      color: 'textSecondary',
    },
  },
});

export type Theme = typeof lightTheme;
export type ThemeColor = keyof Theme['colors'];

export const darkTheme: Theme = {
  ...lightTheme,
  colors: {
    ...lightTheme.colors,
    pageBackground: palette.gray950,
    cardBackground: palette.gray900,
    subtleBackground: palette.gray800,
    accentBackground: palette.blue950,
    border: palette.gray700,
    text: palette.gray50,
    textSecondary: palette.gray300,
    textMuted: palette.gray400,
    accent: palette.blue300,
    accentFill: palette.blue600,
    accentBorder: palette.blue700,
    primaryFill: palette.gray50,
    textOnPrimary: palette.gray950,
    destructive: palette.red300,
    scoreBarStart: palette.blue600,
    scoreBarEnd: palette.blue300,
    ticketFill: palette.gray200,
    ticketText: palette.gray950,
    mutedFill: palette.gray600,
    favorite: palette.amber500,
    mapBackground: palette.slate900,
    warningBackground: palette.amber950,
    warningBorder: palette.amber900,
    warningText: palette.amber200,
    errorBackground: palette.red950,
    errorBorder: palette.red800,
    errorText: palette.red300,
    successBackground: palette.green950,
    successBorder: palette.green800,
    successText: palette.green300,
  },
};

export interface SurfaceColors {
  background: ThemeColor;
  border: ThemeColor;
  text: ThemeColor;
}

/** The colors of notices and badges. */
export const TONES = {
  neutral: { background: 'subtleBackground', border: 'border', text: 'textSecondary' },
  info: { background: 'accentBackground', border: 'accentBorder', text: 'accent' },
  warning: { background: 'warningBackground', border: 'warningBorder', text: 'warningText' },
  error: { background: 'errorBackground', border: 'errorBorder', text: 'errorText' },
  success: { background: 'successBackground', border: 'successBorder', text: 'successText' },
} as const satisfies Record<string, SurfaceColors>;
export type Tone = keyof typeof TONES;

export const BUTTON_VARIANTS = {
  primary: { background: 'primaryFill', border: 'primaryFill', text: 'textOnPrimary' },
  secondary: { background: 'cardBackground', border: 'accentBorder', text: 'accent' },
  destructive: { background: 'destructiveFill', border: 'destructiveFill', text: 'textOnFill' },
  link: { background: 'transparent', border: 'transparent', text: 'accent' },
} as const satisfies Record<string, SurfaceColors>;
export type ButtonVariant = keyof typeof BUTTON_VARIANTS;
