import { useState, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider, useTheme } from 'react-native-paper';

import { colors, fonts } from '../../constants/theme';

export function PaperThemeProvider({ children }: { children: ReactNode }): ReactElement {
  // The default theme is the base, because importing MD3DarkTheme bundles all of Paper.
  const baseTheme = useTheme();
  const [theme] = useState({
    ...baseTheme,
    dark: true,
    fonts: {
      ...baseTheme.fonts,
      labelLarge: {
        ...baseTheme.fonts.labelLarge,
        fontFamily: fonts.semibold,
        fontWeight: 'normal',
      },
    },
    colors: { ...baseTheme.colors, primary: colors.primary },
  });
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
