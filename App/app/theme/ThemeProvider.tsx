import { type ReactElement, type ReactNode, useMemo } from 'react';
import { StatusBar } from 'react-native';
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
} from 'react-native-paper';

import { useIsDark, useThemeColors } from './colors';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isDark = useIsDark();
  const colors = useThemeColors();
  const paperTheme = useMemo(() => {
    const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
    return {
      ...baseTheme,
      colors: {
        ...baseTheme.colors,
        primary: colors.tint,
        surface: colors.page,
        surfaceVariant: colors.separator,
        onSurface: colors.text,
      },
    };
  }, [colors, isDark]);

  return (
    <PaperThemeProvider theme={paperTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperThemeProvider>
  );
}
