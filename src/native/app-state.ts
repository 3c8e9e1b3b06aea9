import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { AppStateService } from '@/shared/services/app-state';

export function createAppState(): AppStateService {
  // On iOS, `inactive` means a system prompt or the app switcher covers the running app.
  const store = createStore(() => AppState.currentState !== 'background');
  AppState.addEventListener('change', (status) => store.setState(status !== 'background'));

  return { isForeground: store.getState, subscribe: store.subscribe };
}
