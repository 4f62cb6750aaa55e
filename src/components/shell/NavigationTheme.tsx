import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useMemo } from 'react';

import { useColors, useIsDark } from '@/theme';

export function NavigationTheme({ children }: { children: ReactNode }): ReactNode {
  const dark = useIsDark();
  const colors = useColors();
  const theme = useMemo(() => {
    const { primary, card, text, page, hairline, accent } = colors;
    return {
      ...DefaultTheme,
      dark,
      colors: { primary, card, text, background: page, border: hairline, notification: accent },
    };
  }, [colors, dark]);

  return (
    <ThemeProvider value={theme}>
      <StatusBar style="auto" />
      {children}
    </ThemeProvider>
  );
}
