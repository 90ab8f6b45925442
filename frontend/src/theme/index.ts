import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Appearance, StyleSheet, type TextStyle } from 'react-native';
import { type MD3Theme } from 'react-native-paper';
// Paper's Babel plugin does not know these two, and would bring in the whole library for them.
import {
  MD3DarkTheme,
  MD3LightTheme,
} from 'react-native-paper/lib/module/styles/themes';

const LIGHT = {
  page: '#FFFFFF',
  card: '#FFFFFF',
  panel: '#F5F5F5',
  tabBar: '#F5F5F5',
  /** Fields, chips and the segmented switch. */
  bar: '#F5F5F5',
  /** Sheets, dialogs and menus. */
  overlay: '#FFFFFF',
  text: '#1B1B1B',
  muted: '#5F6368',
  /** Shapes only: the pill, checkboxes, bars. */
  accent: '#448AFF',
  accentText: '#2158F0',
  /** A wash behind `accentText`. */
  accentWash: '#E8F0FF',
  fill: '#2962FF',
  dangerFill: '#C62828',
  onFill: '#FFFFFF',
  positive: '#1B7038',
  negative: '#C62828',
  line: '#E0E0E0',
  outline: '#80868B',
  toast: '#303030',
  onToast: '#FFFFFF',
  toastAction: '#9CC0FF',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.16)',
};
export type Colors = typeof LIGHT;

const DARK: Colors = {
  ...LIGHT,
  page: '#212121',
  card: '#2C2C2C',
  panel: '#181818',
  tabBar: '#303030',
  bar: '#383838',
  overlay: '#262626',
  text: '#FFFFFF',
  muted: '#BDBDBD',
  accentText: '#6EA3FF',
  accentWash: '#263654',
  positive: '#7BD88F',
  negative: '#FF8A80',
  line: '#4A4A4A',
  outline: '#9E9E9E',
  toast: '#EEEEEE',
  onToast: '#1B1B1B',
  toastAction: '#1A4BD1',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.55)',
};

/** One for each of a full flat's members. The page's colour is readable on all of them. */
// prettier-ignore
const MEMBER_COLORS = {
  light: ['#2962FF', '#B4500A', '#00796B', '#8E24AA', '#C2185B', '#5D6B00', '#6D4C41', '#00708F', '#4527A0', '#8A6500', '#546E7A', '#1B1B3A'],
  dark: ['#8AB4FF', '#FFB074', '#5FD4C4', '#DDA0F0', '#FF9EC1', '#C5D65C', '#CDB0A4', '#6FD0F0', '#B3A0FF', '#F2CF5B', '#B0C4CE', '#ECECFF'],
};

export function useMemberColors(): string[] {
  return MEMBER_COLORS[use(IsDarkContext) ? 'dark' : 'light'];
}

export const SPACE = {
  tight: 4,
  page: 10,
  inset: 15,
  gap: 20,
  form: 30,
} as const;
export const RADIUS = {
  panel: 8,
  switch: 10,
  button: 12,
  card: 13,
  sheet: 24,
} as const;
export const SIZE = {
  target: 44,
  appBar: 56,
  tabBar: 66,
  addButton: 48,
  dock: 60,
} as const;

export const TYPE = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '500' },
  heading: { fontSize: 20, lineHeight: 26 },
  title: { fontSize: 16, lineHeight: 22 },
  body: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

/** The box of any input inside a field's frame. */
export const FIELD_INPUT = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingLeft: 12,
  paddingRight: 12,
  fontSize: TYPE.title.fontSize,
} as const;

export function raised(colors: Colors): { boxShadow: string } {
  return { boxShadow: `0 1px 4px ${colors.shadow}` };
}

/** Every text and icon asks, and Paper's `useTheme` would cost each of them a memo. */
export const IsDarkContext = createContext(false);

export function useColors(): Colors {
  return use(IsDarkContext) ? DARK : LIGHT;
}

/** Returns the hook that gives the theme's styles. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  let light: Styles | undefined;
  let dark: Styles | undefined;
  const stylesFor = (isDark: boolean): Styles =>
    isDark
      ? (dark ??= StyleSheet.create(build(DARK)))
      : (light ??= StyleSheet.create(build(LIGHT)));
  // Now, because a browser restyles the whole page for each style that is new to it.
  stylesFor(Appearance.getColorScheme() === 'dark');
  return function useStyles() {
    return stylesFor(use(IsDarkContext));
  };
}

/** Each colour as a text style. */
export const useInk: () => Record<keyof Colors, TextStyle> = makeStyles(
  (colors) =>
    Object.fromEntries(
      Object.entries(colors).map(([name, color]) => [name, { color }]),
    ) as Record<keyof Colors, TextStyle>,
);

/** For a size that takes few values. A style written inline would be worked out again for every element. */
export function styleFor<Style extends TextStyle>(
  build: (size: number) => Style,
): (size: number) => Style {
  const known: Record<number, Style> = {};
  return (size) =>
    (known[size] ??= StyleSheet.create({ style: build(size) }).style);
}

export const spaced: (gap: number) => { gap: number } = styleFor((gap) => ({
  gap,
}));

function libraryThemes(
  colors: Colors,
  paper: MD3Theme,
  navigation: Theme,
): { paper: MD3Theme; navigation: Theme } {
  const shared = { primary: colors.accentText, background: colors.page };
  return {
    paper: {
      ...paper,
      colors: {
        ...paper.colors,
        ...shared,
        surface: colors.card,
        onSurface: colors.text,
        surfaceVariant: colors.line,
        onSurfaceVariant: colors.muted,
        outline: colors.outline,
        outlineVariant: colors.line,
        error: colors.negative,
      },
    },
    navigation: {
      ...navigation,
      colors: {
        ...navigation.colors,
        ...shared,
        card: colors.page,
        text: colors.text,
      },
    },
  };
}

export const THEMES = {
  light: libraryThemes(LIGHT, MD3LightTheme, DefaultTheme),
  dark: libraryThemes(DARK, MD3DarkTheme, DarkTheme),
};
