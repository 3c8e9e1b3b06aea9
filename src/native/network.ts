import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

import type { NetworkService } from '@/shared/services/network';

export function createNetwork(): NetworkService {
  // Online until the system reports otherwise, so that an unknown state blocks no request.
  const store = createStore(() => true);
  const applyState = (state: NetworkState) => store.setState(state.isConnected !== false);

  addNetworkStateListener(applyState);
  getNetworkStateAsync().then(applyState, () => undefined);

  return { isOnline: store.getState, subscribe: store.subscribe };
}
