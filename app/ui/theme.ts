import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

const lightColors = {
  primary: '#0B5D4B',
  onPrimary: '#FFFFFF',
  primarySoft: '#DDF1EA',
  page: '#F5F7F6',
  card: '#FFFFFF',
  /** Tracks, columns and skeletons: one step away from the page. */
  inset: '#E9EEEC',
  border: '#E4E9E7',
  /** The outline of inputs, at 3:1 contrast. */
  inputBorder: '#84928D',
  text: '#14201C',
  muted: '#55635E',
  success: '#15803D',
  successSoft: '#EAFAF0',
  warning: '#A15C07',
  warningSoft: '#FEF3D7',
  danger: '#B42318',
  dangerSoft: '#FDE8E6',
  highlight: '#FDEFA8',
  backdrop: 'rgba(20, 32, 28, 0.5)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  primary: '#6FD3B5',
  onPrimary: '#04261E',
  primarySoft: '#143A30',
  page: '#0E1513',
  card: '#18221F',
  inset: '#222E2A',
  border: '#2A3733',
  inputBorder: '#6C7C76',
  text: '#E8F0ED',
  muted: '#A2B2AC',
  success: '#6BD68F',
  successSoft: '#14321F',
  warning: '#F2B85B',
  warningSoft: '#3A2B0E',
  danger: '#FF9C92',
  dangerSoft: '#431B17',
  highlight: '#54470F',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const COLORS_BY_SCHEME = { light: lightColors, dark: darkColors };

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'muted', background: 'inset' },
  primary: { foreground: 'primary', background: 'primarySoft' },
  success: { foreground: 'success', background: 'successSoft' },
  warning: { foreground: 'warning', background: 'warningSoft' },
  danger: { foreground: 'danger', background: 'dangerSoft' },
};

export const RADIUS = { tag: 8, control: 12, card: 14, sheet: 20 };
export const PAGE_PADDING = 16;
export const MIN_TARGET_SIZE = 44;
export const CONTENT_MAX_WIDTH = 760;
const WIDE_LAYOUT_MIN_WIDTH = 1000;

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
}

/** Builds a style sheet for each colour scheme, and returns the hook that picks one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(build(lightColors));
  const darkStyles = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
