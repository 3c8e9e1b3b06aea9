import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@/shared/services/network';

export function createNetwork(): NetworkService {
  // Online until the system reports otherwise, so that an unknown state blocks no request.
  const store = createStore(() => true);
  const applyState = (state: NetworkState) => store.setState(state.isConnected !== false);
  const refreshState = () => void getNetworkStateAsync().then(applyState, () => undefined);

  addNetworkStateListener(applyState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', refreshState);
  refreshState();

  return { isOnline: store.getState, subscribe: store.subscribe };
}
