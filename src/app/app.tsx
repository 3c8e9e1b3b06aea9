import { useFonts } from 'expo-font';

import type { Services } from '@/shared/services';
import { SessionProvider } from '@/shared/session';

import { AppProviders } from './app-providers';
import { ErrorBoundary } from './error-boundary';
import { fontSources } from './font-sources';
import { SessionRouter } from './session-router';
import { SystemChrome } from './system-chrome';

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  return (
    <AppProviders services={services}>
      <SystemChrome />
      <ErrorBoundary>
        <SessionProvider>{(areFontsLoaded || fontError) && <SessionRouter />}</SessionProvider>
      </ErrorBoundary>
    </AppProviders>
  );
}
