import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@/shared/services/network';

export function createNetwork(): NetworkService {
  // Online until the system reports otherwise, so that an unknown state blocks no request.
  const store = createStore(() => true);
  // Android reports a transport that expo-network does not list, such as USB, as not connected.
  const applyState = ({ isConnected, isInternetReachable }: NetworkState) =>
    store.setState(isConnected !== false || isInternetReachable === true);
  const refreshState = () => void getNetworkStateAsync().then(applyState, () => undefined);

  addNetworkStateListener(applyState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', refreshState);
  refreshState();

  return { isOnline: store.getState, subscribe: store.subscribe };
}
