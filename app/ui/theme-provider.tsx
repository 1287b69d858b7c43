import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  DefaultTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';
import { FONT_FAMILY } from './font';
import { type Colors, useColors } from './theme';

/**
 * Replaces every colour that the Paper components in use read. Importing
 * `MD3DarkTheme` would bundle all of Paper, whose Babel plugin does not map it.
 */
function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY, letterSpacing: 0 },
    }),
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primarySoft,
      onPrimaryContainer: colors.primary,
      background: colors.page,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      outline: colors.inputBorder,
      error: colors.danger,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.primarySoft,
    },
  };
}

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => createPaperTheme(colors, isDark),
    [colors, isDark],
  );
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
