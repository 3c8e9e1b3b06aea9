import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useMemo, type ReactNode } from 'react';

import { useTheme } from '@/shared/theme';
import { ConfirmProvider } from '@/shared/ui';

import { linking } from './linking';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, scheme],
  );
  return (
    <NavigationContainer theme={navigationTheme} linking={linking} onReady={SplashScreen.hide}>
      <ConfirmProvider>{children}</ConfirmProvider>
    </NavigationContainer>
  );
}
