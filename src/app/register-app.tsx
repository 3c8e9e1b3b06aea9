import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import type { Services } from '@/shared/services';

import { App } from './app';

/** Starts the app. The splash screen stays until the first page is ready. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
