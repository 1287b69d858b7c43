import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  PaperProvider,
} from 'react-native-paper';
import { FONT_FAMILY } from './font';
import { type Colors, useColors } from './theme';

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILY, letterSpacing: 0 },
    }),
    colors: {
      ...base.colors,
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
  const base = useColorScheme() === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const theme = useMemo(() => createPaperTheme(base, colors), [base, colors]);
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
