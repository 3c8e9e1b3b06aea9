import { useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createI18n } from '@/i18n';
import { ReducedMotionProvider } from '@/shared/lib/reduced-motion';
import { DateFormatterProvider } from '@/shared/lib/use-date-formatter';
import { ServicesProvider, type Services } from '@/shared/services';
import { ThemeProvider } from '@/shared/theme';
import { ToastProvider } from '@/shared/ui';

type AppProvidersProps = { services: Services; children: ReactNode };

/** The providers that do not depend on who is signed in. */
export function AppProviders({ services, children }: AppProvidersProps) {
  const [i18n] = useState(createI18n);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesProvider services={services}>
            <I18nextProvider i18n={i18n}>
              <DateFormatterProvider>
                <ThemeProvider>
                  <ReducedMotionProvider>
                    <ToastProvider>{children}</ToastProvider>
                  </ReducedMotionProvider>
                </ThemeProvider>
              </DateFormatterProvider>
            </I18nextProvider>
          </ServicesProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
