import { createContext, use, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
  /** The system's text size setting, where 1 is the default. */
  fontScale: number;
  /** True when text is too large for side-by-side columns, which then stack. */
  isLargeText: boolean;
  /** True when a row holds little text, because the phone is narrow or its text is large. */
  isCompact: boolean;
}

const LARGE_TEXT_SCALE = 1.3;
const COMPACT_WIDTH = 370;

const ThemeContext = createContext<Theme>({
  colors: LIGHT_COLORS,
  isDark: false,
  fontScale: 1,
  isLargeText: false,
  isCompact: false,
});

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { fontScale, width } = useWindowDimensions();
  const colors = isDark ? DARK_COLORS : LIGHT_COLORS;
  const isLargeText = fontScale >= LARGE_TEXT_SCALE;
  const isCompact = width / fontScale < COMPACT_WIDTH;
  return (
    <ThemeContext value={{ colors, isDark, fontScale, isLargeText, isCompact }}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Builds one style sheet per colour scheme and returns the hook that selects between them. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
