import { DarkTheme, Stack, ThemeProvider, type Theme } from 'expo-router';
import type { ReactElement } from 'react';

import { colors } from '../../constants/theme';
import { useSettings } from '../../hooks/useSettings';

const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const { isOnboarded } = useSettings();
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={isOnboarded}>
          <Stack.Screen name="(tabs)" />
        </Stack.Protected>
        <Stack.Protected guard={!isOnboarded}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}
