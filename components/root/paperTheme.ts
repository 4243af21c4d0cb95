import { MD3DarkTheme, type MD3Theme } from 'react-native-paper';

import { colors, fonts } from '../../constants/theme';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: {
    ...MD3DarkTheme.fonts,
    labelLarge: {
      ...MD3DarkTheme.fonts.labelLarge,
      fontFamily: fonts.semibold,
      fontWeight: 'normal',
    },
  },
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    background: colors.background,
    surface: colors.surface,
    onSurface: colors.text,
    error: colors.danger,
  },
};
